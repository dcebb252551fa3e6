import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {toErrorBody, UNREACHABLE} from '../../../api/http';
import {ErrorState, SkeletonRows} from '../../../components';
import type {Sources} from '../../../hooks/useHistory';
import {describeError} from '../../../i18n/describeError';

interface NothingToShowProps extends PropsWithChildren {
  sources: Sources;
  notHeldTitle: string;
}

/** Shows its children, the empty state, only when both the phone and the server have said so. */
export function NothingToShow({
  sources,
  notHeldTitle,
  children,
}: NothingToShowProps): ReactNode {
  const {t} = useTranslation();
  const {loading, unreadable, error, retry} = sources;
  if (unreadable) {
    return <ErrorState message={t('history.unreadable')} onRetry={retry} />;
  }
  if (loading) {
    return <SkeletonRows />;
  }
  if (!error) {
    return children;
  }
  return toErrorBody(error).code === UNREACHABLE ? (
    <ErrorState
      offline
      title={notHeldTitle}
      message={t('history.timeline.notHeld')}
      onRetry={retry}
    />
  ) : (
    <ErrorState message={describeError(error)} onRetry={retry} />
  );
}
