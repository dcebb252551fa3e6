import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isOffline} from '../../../api/http';
import {Banner} from '../../../components';
import type {History} from '../../../hooks/useHistory';
import {isUnreadable} from '../../../redux/history';

/** Says why what is shown may not be everything. */
export function NotUpdatedBanner({
  history: {error, retry},
}: {
  history: History;
}): ReactElement | null {
  const {t} = useTranslation();
  const action = {label: t('common.retry'), onPress: retry};
  if (!error) {
    return null;
  }
  if (isUnreadable(error)) {
    return (
      <Banner tone="red" message={t('history.unreadable')} action={action} />
    );
  }
  return isOffline(error) ? (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      message={t('history.phoneOnly')}
    />
  ) : (
    <Banner
      tone="amber"
      icon="alert-circle"
      message={t('history.serverFailed')}
      action={action}
    />
  );
}
