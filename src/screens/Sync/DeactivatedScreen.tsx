import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Screen} from '../../components';
import {useRecord} from '../../hooks/useRecord';
import {OutboxList} from './components/OutboxList';

export function DeactivatedScreen(): ReactElement {
  const {t} = useTranslation();
  const record = useRecord();
  return (
    <Screen
      title={t('sync.deactivated.title')}
      footer={
        <Button
          label={t('sync.deactivated.logOut')}
          onPress={() => record({type: 'logout'})}
        />
      }>
      <OutboxList
        intro={<Banner tone="amber" message={t('sync.deactivated.message')} />}
      />
    </Screen>
  );
}
