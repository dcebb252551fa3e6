import type {ReactElement} from 'react';
import type {DatePickerProps} from '../../src/device';

export function DateInput({
  date,
  earliest,
  latest,
  onPick,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <input
      className="date-input"
      type="date"
      aria-label="Date"
      required
      defaultValue={date}
      min={earliest}
      max={latest}
      onChange={({target}) => target.validity.valid && onPick(target.value)}
      onKeyDown={({key}) => key === 'Escape' && onDismiss()}
    />
  );
}
