import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CompanyList} from '../../api/setup';
import {
  Banner,
  ListRow,
  RowGroup,
  Screen,
  SectionTitle,
} from '../../components';
import {useMe} from '../../hooks/useStore';
import {formatMinutes} from '../../i18n/format';
import {OfflineNotice} from './components/OfflineNotice';

export function SetupScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const me = useMe();

  const countOf = (list: CompanyList): string =>
    me[list].length > 0
      ? t(`setup.${list}.count`, {count: me[list].length})
      : t('setup.none');

  return (
    <Screen scroll title={t('setup.title')} subtitle={me.company.name}>
      <OfflineNotice />
      {me.vehicles.length === 0 && (
        <Banner
          icon="flag"
          title={t('setup.firstSteps')}
          message={t('setup.firstStepsDetail')}
        />
      )}

      <SectionTitle>{t('setup.fleet')}</SectionTitle>
      <RowGroup>
        <ListRow
          icon="bus"
          title={t('setup.vehicles.title')}
          subtitle={countOf('vehicles')}
          onPress={() => navigation.navigate('Vehicles')}
        />
        <ListRow
          icon="people"
          title={t('setup.people.title')}
          subtitle={t('setup.people.detail')}
          onPress={() => navigation.navigate('People')}
        />
        <ListRow
          icon="location"
          title={t('setup.sites.title')}
          subtitle={countOf('sites')}
          onPress={() => navigation.navigate('Sites')}
        />
      </RowGroup>

      <SectionTitle>{t('setup.workday')}</SectionTitle>
      <RowGroup>
        <ListRow
          icon="clipboard"
          title={t('setup.templates.title')}
          subtitle={countOf('templates')}
          onPress={() => navigation.navigate('Templates')}
        />
        <ListRow
          icon="timer"
          title={t('setup.rules.title')}
          subtitle={t('setup.rules.summary', {
            standard: formatMinutes(me.workRule.dailyStandardMin),
            driving: formatMinutes(me.workRule.maxContinuousDriveMin),
          })}
          onPress={() => navigation.navigate('WorkRules')}
        />
      </RowGroup>
    </Screen>
  );
}
