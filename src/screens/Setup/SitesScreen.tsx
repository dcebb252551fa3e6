import {dateIn, formatPosition, MINUTE_MS, type Site} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {selectBoard} from '../../api/board';
import {ListRow, Tag} from '../../components';
import {useNow} from '../../hooks/useNow';
import {useAppSelector, useMe} from '../../hooks/useStore';
import type {RootScreenProps} from '../routes';
import {ListScreen} from './components/ListScreen';

export function SitesScreen({
  navigation,
}: RootScreenProps<'Sites'>): ReactElement {
  const {t} = useTranslation();
  const {sites, company} = useMe();
  const today = dateIn(company.timezone, useNow(MINUTE_MS));
  const deactivated = useAppSelector(
    state =>
      selectBoard(state)
        .data?.filter(({active}) => !active)
        .map(({driverId}) => driverId),
    shallowEqual,
  );

  function renderAudience({forEveryone, assignments}: Site): ReactElement {
    if (forEveryone) {
      return <Tag icon="people" label={t('setup.sites.forEveryone')} />;
    }
    const count = new Set(
      assignments
        .filter(({date}) => (date ?? today) >= today)
        .map(({driverId}) => driverId)
        .filter(driverId => !deactivated?.includes(driverId)),
    ).size;
    return count > 0 ? (
      <Tag icon="people" label={t('setup.sites.assigned', {count})} />
    ) : (
      <Tag icon="people" tone="amber" label={t('setup.sites.forNobody')} />
    );
  }

  return (
    <ListScreen
      subject="sites"
      icon="location"
      things={sites}
      nameOf={site => site.name}
      renderRow={site => (
        <ListRow
          icon="location"
          title={site.name}
          subtitle={t('setup.sites.summary', {
            position: formatPosition(site),
            radius: site.radiusM,
          })}
          onPress={() => navigation.navigate('SiteForm', site)}>
          {renderAudience(site)}
        </ListRow>
      )}
      onAdd={() => navigation.navigate('SiteForm')}
    />
  );
}
