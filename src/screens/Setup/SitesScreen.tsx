import {formatPosition, type Site} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Tag} from '../../components';
import {useMe} from '../../hooks/useStore';
import type {RootScreenProps} from '../../navigation/routes';
import {ListScreen} from './components/ListScreen';

export function SitesScreen({
  navigation,
}: RootScreenProps<'Sites'>): ReactElement {
  const {t} = useTranslation();
  const {sites} = useMe();

  const audienceOf = ({forEveryone, assignments}: Site): string =>
    forEveryone
      ? t('setup.sites.forEveryone')
      : t('setup.sites.assigned', {
          count: new Set(assignments.map(({driverId}) => driverId)).size,
        });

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
          <Tag icon="people" label={audienceOf(site)} />
        </ListRow>
      )}
      onAdd={() => navigation.navigate('SiteForm')}
    />
  );
}
