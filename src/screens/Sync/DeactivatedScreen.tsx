import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Screen, Text} from '../../components';
import {useRecord} from '../../hooks/useRecord';
import {useAppSelector} from '../../hooks/useStore';
import {OutboxList} from './components/OutboxList';

export function DeactivatedScreen(): ReactElement {
  const {t} = useTranslation();
  const record = useRecord();
  const company =
    useAppSelector(state => state.profile.me?.company.name) ??
    t('sync.deactivated.unknownCompany');
  return (
    <Screen
      title={t('sync.deactivated.title')}
      footer={
        <>
          <Text color="muted" align="center">
            {t('sync.deactivated.joinedAnother')}
          </Text>
          <Button
            label={t('sync.deactivated.logOut')}
            onPress={() => record({type: 'logout'})}
          />
        </>
      }>
      <OutboxList
        intro={
          <Banner
            tone="amber"
            message={t('sync.deactivated.message', {company})}
          />
        }
      />
    </Screen>
  );
}
