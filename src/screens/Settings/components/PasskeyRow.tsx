import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {addPasskey, PasskeyFailed} from '../../../api/accounts';
import {ListRow} from '../../../components';
import {useSession} from '../../../context/SessionContext';
import {useToast} from '../../../context/ToastContext';
import {useTask} from '../../../hooks/useTask';
import {describeError} from '../../../i18n/describeError';

export function PasskeyRow(): ReactElement {
  const {t} = useTranslation();
  const {http, device} = useSession();
  const toast = useToast();
  const {run, busy} = useTask(
    async () => {
      if (await addPasskey(http, device.passkeys)) {
        toast.success(t('settings.passkeyAdded'));
      }
    },
    error =>
      error instanceof PasskeyFailed
        ? t('settings.passkeyFailed')
        : describeError(error),
  );
  return (
    <ListRow
      icon="finger-print"
      title={t('settings.addPasskey')}
      subtitle={t('settings.passkeyDetail')}
      disabled={busy}
      onPress={run}
    />
  );
}
