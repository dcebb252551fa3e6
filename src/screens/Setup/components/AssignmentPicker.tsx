import type {Assignment} from '@dayhaul/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePeopleQuery} from '../../../api/setup';
import {
  Avatar,
  Banner,
  Icon,
  ListRow,
  QueryPlaceholder,
  RowGroup,
  Text,
} from '../../../components';
import {matchesSearch} from '../../../i18n/matchesSearch';
import {DateChoice} from './DateChoice';
import {nameAndAddress} from './PersonRow';
import {MOST_WITHOUT_SEARCH, SearchField} from './SearchField';

export function AssignmentPicker({
  onPick,
}: {
  onPick(assignment: Assignment): void;
}): ReactElement {
  const {t} = useTranslation();
  const {data: people, ...query} = usePeopleQuery();
  const [date, setDate] = useState<string | null>(null);
  const [search, setSearch] = useState('');

  if (!people) {
    return <QueryPlaceholder {...query} />;
  }
  const drivers = people.users.filter(
    ({role, active}) => role === 'driver' && active,
  );
  if (drivers.length === 0) {
    return <Banner message={t('setup.sites.noDrivers')} />;
  }
  const found = drivers.filter(driver =>
    matchesSearch(nameAndAddress(driver), search),
  );
  const unshown = found.length - MOST_WITHOUT_SEARCH;

  return (
    <>
      <DateChoice date={date} onChange={setDate} />
      {drivers.length > MOST_WITHOUT_SEARCH && (
        <SearchField value={search} onChange={setSearch} />
      )}
      {found.length > 0 ? (
        <RowGroup>
          {found.slice(0, MOST_WITHOUT_SEARCH).map(({id, fullName, email}) => (
            <ListRow
              key={id}
              title={fullName}
              subtitle={email}
              left={<Avatar name={fullName} size={36} />}
              right={<Icon name="add-circle" size={24} color="accent" />}
              onPress={() => onPick({driverId: id, date})}
            />
          ))}
        </RowGroup>
      ) : (
        <Text color="muted" align="center">
          {t('setup.noMatch')}
        </Text>
      )}
      {unshown > 0 && (
        <Text color="muted" align="center">
          {t('setup.sites.moreDrivers', {count: unshown})}
        </Text>
      )}
    </>
  );
}
