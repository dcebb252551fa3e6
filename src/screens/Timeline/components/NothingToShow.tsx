import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isOffline} from '../../../api/http';
import {ErrorState, QueryPlaceholder} from '../../../components';
import type {History} from '../../../hooks/useHistory';
import {isUnreadable} from '../../../redux/history';

interface NothingToShowProps extends PropsWithChildren {
  history: History;
  notHeldTitle: string;
}

/** Shows its children, the empty state, only when both the phone and the server have said so. */
export function NothingToShow({
  history: {known, error, retry},
  notHeldTitle,
  children,
}: NothingToShowProps): ReactNode {
  const {t} = useTranslation();
  if (isUnreadable(error)) {
    return <ErrorState message={t('history.unreadable')} onRetry={retry} />;
  }
  if (known) {
    return children;
  }
  return error && isOffline(error) ? (
    <ErrorState
      offline
      title={notHeldTitle}
      message={t('history.timeline.notHeld')}
      onRetry={retry}
    />
  ) : (
    <QueryPlaceholder error={error} refetch={retry} />
  );
}
