import moment from 'moment-timezone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, ListRow, RowGroup} from '../../../components';
import {describeError} from '../../../i18n/describeError';
import {matchesSearch} from '../../../i18n/matchesSearch';
import {useCitySearch} from '../useCitySearch';

const MOST_BY_NAME = 3;

interface TimezoneSuggestionsProps {
  search: string;
  onPick(timezone: string): void;
}

/** The zones that are named like the search, and then those of the cities that are. */
export function TimezoneSuggestions({
  search,
  onPick,
}: TimezoneSuggestionsProps): ReactElement | null {
  const {t} = useTranslation();
  const answer = useCitySearch(search);
  const cities = answer?.cities ?? [];
  const named = moment.tz
    .names()
    .filter(zone => matchesSearch(zone, search))
    .slice(0, MOST_BY_NAME);
  const zones = [...new Set([...named, ...cities.map(city => city.timezone)])];

  if (zones.length === 0) {
    return (
      answer && (
        <Banner
          tone="neutral"
          message={
            answer.error
              ? describeError(answer.error)
              : t('auth.signUp.noSuchCity')
          }
        />
      )
    );
  }
  return (
    <RowGroup>
      {zones.map(zone => (
        <ListRow
          key={zone}
          title={zone}
          subtitle={cities.find(city => city.timezone === zone)?.city}
          onPress={() => onPick(zone)}
        />
      ))}
    </RowGroup>
  );
}
