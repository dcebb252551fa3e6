import type {CityTimezone} from '@dayhaul/core';
import {useEffect, useState} from 'react';
import {findCities} from '../../api/accounts';
import {useSessionManager} from '../../context/SessionContext';

interface CitySearch {
  cities: CityTimezone[];
  error?: unknown;
}

/** The server's newest answer, which stays while the next is fetched. Null before the first. */
export function useCitySearch(search: string): CitySearch | null {
  const {http} = useSessionManager();
  const [answer, setAnswer] = useState<CitySearch | null>(null);

  useEffect(() => {
    const call = new AbortController();
    findCities(http, search, call.signal).then(
      cities => setAnswer({cities}),
      (error: unknown) => call.signal.aborted || setAnswer({cities: [], error}),
    );
    return () => call.abort();
  }, [http, search]);

  return answer;
}
