import type {ReactElement} from 'react';
import {toErrorBody, UNREACHABLE} from '../../../api/http';
import {ErrorState, SkeletonRows} from '../../../components';
import {describeError} from '../../../i18n/describeError';

interface PendingQuery {
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

export function PeoplePlaceholder({
  query: {error, isFetching, refetch},
}: {
  query: PendingQuery;
}): ReactElement {
  return error && !isFetching ? (
    <ErrorState
      message={describeError(error)}
      offline={toErrorBody(error).code === UNREACHABLE}
      onRetry={refetch}
    />
  ) : (
    <SkeletonRows />
  );
}
