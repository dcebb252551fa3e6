import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {addPasskey} from '../../../api/accounts';
import {ListRow} from '../../../components';
import {useSession} from '../../../context/SessionContext';
import {useToast} from '../../../context/ToastContext';
import {useTask} from '../../../hooks/useTask';

export function PasskeyRow(): ReactElement {
  const {t} = useTranslation();
  const {http, device} = useSession();
  const toast = useToast();
  const {run, busy} = useTask(async () => {
    if (await addPasskey(http, device.passkeys)) {
      toast.success(t('settings.passkeyAdded'));
    }
  });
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
