import type {ReactElement} from 'react';
import {isOffline} from '../api/http';
import {describeError} from '../i18n/describeError';
import {ErrorState} from './ErrorState';
import {SkeletonRows} from './Skeleton';

interface QueryPlaceholderProps {
  error?: unknown;
  isFetching?: boolean;
  refetch(): unknown;
}

/** Stands in for a list that the server has not sent yet, or says why it did not come. */
export function QueryPlaceholder({
  error,
  isFetching,
  refetch,
}: QueryPlaceholderProps): ReactElement {
  return error && !isFetching ? (
    <ErrorState
      message={describeError(error)}
      offline={isOffline(error)}
      onRetry={refetch}
    />
  ) : (
    <SkeletonRows />
  );
}
