import {MINUTE_MS, type Review} from '@dayhaul/core';
import type {ListRenderItem} from '@shopify/flash-list';
import {useCallback, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMarkSeenMutation, useReviewsInfiniteQuery} from '../../api/board';
import {EmptyState, IconButton, Screen} from '../../components';
import {useConfirm} from '../../context/DialogContext';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {useTask} from '../../hooks/useTask';
import {selectReviewCount} from '../../redux/boardSelectors';
import {LiveList} from '../Board/components/LiveList';
import {ReviewCard} from './components/ReviewCard';

/** As many as the server takes in one call. */
const MOST_MARKED = 500;

const keyOf = (review: Review): string => String(review.id);

export function ReviewScreen(): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const now = useNow(MINUTE_MS);
  const count = useAppSelector(selectReviewCount);
  const {data, error, hasNextPage, fetchNextPage, refetch} =
    useReviewsInfiniteQuery();
  const [markSeen] = useMarkSeenMutation();
  const reviews = useMemo(
    () => data?.pages.flatMap(page => page.reviews),
    [data],
  );

  const markAll = useTask(async () => {
    const ids = reviews?.slice(0, MOST_MARKED).map(({id}) => id) ?? [];
    const agreed = await confirm({
      icon: 'checkmark-done',
      title: t('review.markAllTitle', {count: ids.length}),
      message: t('review.markAllMessage'),
      confirmLabel: t('review.markSeen'),
    });
    if (agreed) {
      await markSeen(ids).unwrap();
    }
  });
  const renderReview = useCallback<ListRenderItem<Review>>(
    ({item}) => <ReviewCard review={item} now={now} />,
    [now],
  );

  return (
    <Screen
      title={t('review.title')}
      subtitle={count > 0 ? t('review.count', {count}) : undefined}
      right={
        reviews &&
        reviews.length > 1 && (
          <IconButton
            icon="checkmark-done"
            variant="outlined"
            label={t('review.markAll')}
            disabled={markAll.busy}
            onPress={markAll.run}
          />
        )
      }>
      <LiveList
        items={reviews}
        error={error}
        keyOf={keyOf}
        renderItem={renderReview}
        refetch={refetch}
        loadMore={hasNextPage ? fetchNextPage : undefined}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="green"
            title={t('review.emptyTitle')}
            message={t('review.empty')}
          />
        }
      />
    </Screen>
  );
}
