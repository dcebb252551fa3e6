import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  /** The cause is a missing connection, which is nobody's fault and not shown in red. */
  offline?: boolean;
  onRetry(): void;
}

export function ErrorState({
  title,
  message,
  offline = false,
  onRetry,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={offline ? 'amber' : 'red'}
      title={title ?? t('common.loadFailed')}
      message={message}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
