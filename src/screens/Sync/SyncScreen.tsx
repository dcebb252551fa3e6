import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components';
import type {RootScreenProps} from '../routes';
import {OutboxList} from './components/OutboxList';
import {ShareLogButton} from './components/ShareLogButton';

export function SyncScreen({
  navigation,
}: RootScreenProps<'Sync'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('sync.title')}
      onBack={navigation.goBack}
      right={<ShareLogButton />}>
      <OutboxList
        whenEmpty={
          <EmptyState
            icon="file-tray-outline"
            title={t('sync.emptyTitle')}
            message={t('sync.empty')}
          />
        }
      />
    </Screen>
  );
}
