import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Screen} from '../../components';
import {useToast} from '../../context/ToastContext';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {describeError} from '../../i18n/describeError';
import {signOutLeavingRest, staySignedIn} from '../../redux/outboxThunks';
import {selectOutbox} from '../../redux/selectors';
import {OutboxList} from './components/OutboxList';

export function SigningOutScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const {status, entries} = useAppSelector(selectOutbox);
  const noneCanGo =
    status.waiting > 0 &&
    status.sendable === 0 &&
    ![...entries.all()].some(entry => entry.lastError?.kept);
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
              onPress={() => dispatch(signOutLeavingRest()).catch(report)}
            />
          )}
          <Button
            label={t('sync.signingOut.stay')}
            onPress={() => dispatch(staySignedIn()).catch(report)}
          />
        </>
      }>
      <OutboxList
        intro={
          <Banner
            icon="shield-checkmark"
            message={t(
              status.logoutUnsaved
                ? 'storage.logoutUnsaved'
                : 'sync.signingOut.message',
            )}
          />
        }
      />
    </Screen>
  );
}
