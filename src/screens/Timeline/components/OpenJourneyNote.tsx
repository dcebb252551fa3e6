import type {DateTotals} from '@dayhaul/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Tag} from '../../../components';
import {formatDate} from '../../../i18n/format';

/** Says that hours are not final, for each of these dates whose day is open. */
export function OpenJourneyNote({byDate}: {byDate: DateTotals[]}): ReactNode {
  const {t} = useTranslation();
  return byDate.map(
    ({date, open}) =>
      open && (
        <Tag
          key={date}
          icon={open === 'stopped' ? 'alert-circle' : 'time'}
          tone={open === 'stopped' ? 'amber' : 'blue'}
          label={t(`history.openNote.${open}`, {date: formatDate(date)})}
        />
      ),
  );
}
