import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Screen} from '../../components';
import {useSession} from '../../context/SessionContext';
import {useToast} from '../../context/ToastContext';
import {useAppSelector} from '../../hooks/useStore';
import {describeError} from '../../i18n/describeError';
import {selectOutboxStatus} from '../../redux/selectors';
import {OutboxList} from './components/OutboxList';

export function SigningOutScreen(): ReactElement {
  const {t} = useTranslation();
  const {outbox} = useSession();
  const toast = useToast();
  const {waiting, sendable} = useAppSelector(selectOutboxStatus);
  const noneCanGo =
    waiting > 0 &&
    sendable === 0 &&
    !outbox.entries().some(entry => entry.lastError?.kept);
  const report = (error: unknown): void => toast.error(describeError(error));

  return (
    <Screen
      title={t('sync.signingOut.title')}
      footer={
        <>
          {noneCanGo && (
            <Button
              variant="secondary"
              label={t('sync.signingOut.keep')}
              onPress={() => outbox.signOutLeavingRest().catch(report)}
            />
          )}
          <Button
            label={t('sync.signingOut.stay')}
            onPress={() => outbox.staySignedIn().catch(report)}
          />
        </>
      }>
      <OutboxList
        intro={
          <Banner
            icon="shield-checkmark"
            message={t('sync.signingOut.message')}
          />
        }
      />
    </Screen>
  );
}
