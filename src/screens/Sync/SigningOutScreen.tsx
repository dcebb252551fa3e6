import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Screen} from '../../components';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTask} from '../../hooks/useTask';
import {signOutLeavingRest, staySignedIn} from '../../redux/outboxThunks';
import {selectOutbox} from '../../redux/selectors';
import {OutboxList} from './components/OutboxList';

export function SigningOutScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {status, entries} = useAppSelector(selectOutbox);
  const noneCanGo =
    status.waiting > 0 &&
    status.sendable === 0 &&
    ![...entries.all()].some(entry => entry.lastError?.kept);
  const leaving = useTask(() => dispatch(signOutLeavingRest()));
  const staying = useTask(() => dispatch(staySignedIn()));

  return (
    <Screen
      title={t('sync.signingOut.title')}
      footer={
        <>
          {noneCanGo && (
            <Button
              variant="secondary"
              label={t('sync.signingOut.keep')}
              onPress={leaving.run}
            />
          )}
          <Button label={t('sync.signingOut.stay')} onPress={staying.run} />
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
