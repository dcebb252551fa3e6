import type {Activity, TapOf} from '@dayhaul/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMayWork} from '../../hooks/useMayWork';
import {useRecord} from '../../hooks/useRecord';
import {useAppSelector} from '../../hooks/useStore';
import {selectOpenJourney} from '../../redux/selectors';
import {selectStartReading} from '../../redux/vehicleSelectors';

export type SheetPage = 'menu' | 'note' | 'odometer';

export interface Activities {
  sheet: {page: SheetPage; visible: boolean};
  /** Where the next trip starts; null when the driver has to type it. */
  reading: number | null;
  open(page: SheetPage): void;
  close(): void;
  /** Starts the activity, or opens the form that it needs first. */
  pick(activity: Activity): void;
  /** Resolves with whether it was saved. */
  start(tap: Omit<TapOf<'start_activity'>, 'type'>): Promise<boolean>;
  end(): void;
}

/** Starts and ends activities, with an `ActionSheet` for those that need typing. */
export function useActivities(): Activities {
  const {t} = useTranslation();
  const record = useRecord();
  const mayWork = useMayWork();
  const reading = useAppSelector(selectStartReading);
  const onTrip = useAppSelector(state =>
    Boolean(selectOpenJourney(state)?.openTrip),
  );
  const [page, setPage] = useState<SheetPage>('menu');
  const [visible, setVisible] = useState(false);

  function open(wanted: SheetPage): void {
    if (mayWork()) {
      setPage(wanted);
      setVisible(true);
    }
  }

  async function save(...tap: Parameters<typeof record>): Promise<boolean> {
    // The sheet may have stood open overnight.
    if (!mayWork()) {
      setVisible(false);
      return false;
    }
    const saved = (await record(...tap)) !== null;
    if (saved) {
      setVisible(false);
    }
    return saved;
  }

  const start: Activities['start'] = tap =>
    save(
      {type: 'start_activity', ...tap},
      tap.activity === 'other'
        ? t('actions.otherStarted')
        : t('actions.started', {activity: t(`common.state.${tap.activity}`)}),
    );

  function pick(activity: Activity): void {
    if (activity === 'other') {
      open('note');
    } else if (activity === 'driving' && !onTrip && reading === null) {
      open('odometer');
    } else {
      void start({activity, startOdometer: reading ?? undefined});
    }
  }

  return {
    sheet: {page, visible},
    reading,
    open,
    close: () => setVisible(false),
    pick,
    start,
    end: () => save({type: 'end_activity'}, t('actions.backToWork')),
  };
}
