import {
  recordsOf,
  shiftDate,
  startOfDate,
  type WorkRecord,
} from '@dayhaul/core';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useReducer, useState} from 'react';
import {api} from '../api/api';
import {useSession} from '../context/SessionContext';
import {selectOutboxStatus} from '../redux/selectors';
import {watch} from '../services/watch';
import {useAppSelector, useMe} from './useStore';

const NONE: WorkRecord[] = [];

interface HeldRecords {
  /** Undefined while they are being read, and when they could not be. */
  records: WorkRecord[] | undefined;
  unreadable: boolean;
  readAgain(): void;
}

/** What this phone holds of a driver's dates, with the journeys that border on them. */
export function useHeldRecords(
  driverId: string,
  firstDate: string,
  lastDate: string,
): HeldRecords {
  const {outbox, userId} = useSession();
  const {timezone} = useMe().company;
  const recent = useAppSelector(state => state.outbox.journeys);
  const [tries, readAgain] = useReducer((count: number) => count + 1, 0);
  const [read, setRead] = useState<{dates: string; records?: WorkRecord[]}>();
  const dates = `${firstDate}/${lastDate}`;

  useEffect(() => {
    let wanted = driverId === userId;
    const show = (records?: WorkRecord[]): void => {
      if (wanted) {
        setRead({dates, records});
      }
    };
    outbox
      .loadJourneys(
        startOfDate(timezone, firstDate),
        startOfDate(timezone, shiftDate(lastDate, 2)),
      )
      .then(
        () => show(outbox.view().journeys.flatMap(recordsOf)),
        () => show(),
      );
    return () => {
      wanted = false;
    };
  }, [
    outbox,
    userId,
    driverId,
    timezone,
    firstDate,
    lastDate,
    dates,
    recent,
    tries,
  ]);

  const current = read?.dates === dates ? read : undefined;
  return {
    records: driverId === userId ? current?.records : NONE,
    unreadable: current !== undefined && !current.records,
    readAgain,
  };
}

/** Fetches again on focus, and while focused whenever the server has more of this driver. */
export function useRefetchOnNews(driverId: string): void {
  const {socket, store} = useSession();
  useFocusEffect(
    useCallback(() => {
      // Unlike `refetch`, this is not dropped while an older call is still on its way.
      const refetch = (): void => {
        store.dispatch(api.util.invalidateTags(['History']));
      };
      const stops = [
        watch(
          store,
          state => selectOutboxStatus(state).sendable === 0,
          refetch,
        ),
        socket.on(
          'driver:state',
          state => state.driverId === driverId && refetch(),
        ),
      ];
      return () => stops.forEach(stop => stop());
    }, [socket, store, driverId]),
  );
}

/** How the phone and the server have answered, for a screen that draws on both. */
export interface Sources {
  loading: boolean;
  unreadable: boolean;
  /** Why there is no answer from the server. */
  error: unknown;
  retry(): void;
}

interface Query {
  currentData?: unknown;
  error?: unknown;
  refetch(): unknown;
}

export function sourcesOf(
  held: HeldRecords,
  {currentData, error, refetch}: Query,
): Sources {
  return {
    loading: !held.records || (!currentData && !error),
    unreadable: held.unreadable,
    error: currentData ? undefined : error,
    retry() {
      held.readAgain();
      refetch();
    },
  };
}
