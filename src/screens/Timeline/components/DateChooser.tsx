import {LIMITS, shiftDate} from '@dayhaul/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Stepper} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import {useMe} from '../../../hooks/useStore';
import {formatDate} from '../../../i18n/format';

interface DateChooserProps {
  date: string;
  today: string;
  onChoose(date: string): void;
}

export function DateChooser({
  date,
  today,
  onChoose,
}: DateChooserProps): ReactElement {
  const {t} = useTranslation();
  const {DatePicker} = useDevice();
  const {timezone} = useMe().company;
  const [picking, setPicking] = useState(false);
  const earliest = shiftDate(today, -LIMITS.historyDays);
  const nearby: Record<string, 'today' | 'yesterday' | undefined> = {
    [today]: 'today',
    [shiftDate(today, -1)]: 'yesterday',
  };
  const name = nearby[date];
  const label = name
    ? t(`history.timeline.${name}`, {date: formatDate(date, 'dayAndMonth')})
    : formatDate(date);

  const choose = (picked: string): void => {
    setPicking(false);
    onChoose(picked);
  };

  return (
    <>
      <Stepper
        previousLabel={t('history.timeline.previous')}
        nextLabel={t('history.timeline.next')}
        atFirst={date <= earliest}
        atLast={date >= today}
        onStep={by => choose(shiftDate(date, by))}>
        <Button
          small
          variant="secondary"
          icon="calendar"
          label={label}
          aria-label={t('history.timeline.pickDate', {date: label})}
          onPress={() => setPicking(!picking)}
        />
      </Stepper>
      {picking && (
        <DatePicker
          date={date}
          earliest={earliest}
          latest={today}
          timezone={timezone}
          onPick={choose}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}
