import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import {useSessionManager} from '../../../context/SessionContext';
import type {StorageLoss} from '../../../device';
import {useWaitingOwners} from '../../../hooks/useWaitingOwners';

/** Why the last session ended, and whose records have not left this phone. */
export function SignInNotices(): ReactElement {
  const {t} = useTranslation();
  const {storageLosses, log} = useDevice();
  const sessionState = useSessionManager().getState();
  const owners = useWaitingOwners();
  const [loss, setLoss] = useState<StorageLoss | null>(null);

  useEffect(() => {
    storageLosses
      .unreported()
      .then(setLoss, error => log.warn('storage loss not read', error));
  }, [storageLosses, log]);

  const waiting = owners.map(({count, fullName}) =>
    t('auth.signIn.waiting', {
      count,
      name: fullName ?? t('auth.signIn.unknownOwner'),
    }),
  );

  return (
    <>
      {loss && (
        <Banner
          tone="red"
          title={t('storage.lostTitle')}
          message={t('storage.lost')}
        />
      )}
      {sessionState.phase === 'signed_out' && sessionState.expired && (
        <Banner
          icon="time"
          title={t('auth.signIn.expiredTitle')}
          message={t('auth.signIn.expired')}
        />
      )}
      {waiting.length > 0 && (
        <Banner
          tone="amber"
          icon="cloud-upload"
          title={t('auth.signIn.waitingTitle')}
          message={waiting.join('\n')}
        />
      )}
    </>
  );
}
