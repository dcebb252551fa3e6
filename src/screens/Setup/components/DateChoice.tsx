import {dateIn, shiftDate} from '@dayhaul/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import {useMe} from '../../../hooks/useStore';
import {formatDate} from '../../../i18n/format';
import {ChipGroup} from './ChipGroup';

const MONTHS_AHEAD = 12;

interface DateChoiceProps {
  /** Null is every day. */
  date: string | null;
  onChange(date: string | null): void;
}

export function DateChoice({date, onChange}: DateChoiceProps): ReactElement {
  const {t} = useTranslation();
  const {clock, DatePicker} = useDevice();
  const {timezone} = useMe().company;
  const [picking, setPicking] = useState(false);
  const today = dateIn(timezone, clock.now());
  const shortcuts = [
    {label: t('setup.sites.everyDay'), value: null},
    {label: t('setup.sites.today'), value: today},
    {label: t('setup.sites.tomorrow'), value: shiftDate(today, 1)},
  ];
  const otherDate = shortcuts.some(({value}) => value === date) ? null : date;

  function choose(chosen: string | null): void {
    setPicking(false);
    onChange(chosen);
  }

  return (
    <>
      <ChipGroup label={t('setup.sites.when')}>
        {shortcuts.map(({label, value}) => (
          <Chip
            key={label}
            label={label}
            selected={value === date}
            onPress={() => choose(value)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={otherDate ? formatDate(otherDate) : t('setup.sites.pickDate')}
          selected={otherDate !== null}
          onPress={() => setPicking(!picking)}
        />
      </ChipGroup>
      {picking && (
        <DatePicker
          date={date ?? today}
          earliest={today}
          latest={shiftDate(today, MONTHS_AHEAD, 'month')}
          timezone={timezone}
          onPick={choose}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}
