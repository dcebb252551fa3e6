import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import {useSessionManager} from '../../../context/SessionContext';
import {
  findWaitingOwners,
  type WaitingOwner,
} from '../../../session/waitingOwners';

/** Why the last session ended, and whose records have not left this phone. */
export function SignInNotices(): ReactElement {
  const {t} = useTranslation();
  const {storage} = useDevice();
  const sessionState = useSessionManager().getState();
  const [owners, setOwners] = useState<WaitingOwner[]>([]);

  useEffect(() => {
    // Signing in reads the same storage, and is where its failure is reported.
    findWaitingOwners(storage).then(setOwners, () => setOwners([]));
  }, [storage]);

  const waiting = owners.map(({count, fullName}) =>
    t('auth.signIn.waiting', {
      count,
      name: fullName ?? t('auth.signIn.unknownOwner'),
    }),
  );

  return (
    <>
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
