import {MINUTE_MS, type Names, type Review} from '@dayhaul/core';
import type {ListRenderItem} from '@shopify/flash-list';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMarkSeenMutation, useReviewsInfiniteQuery} from '../../api/board';
import {EmptyState, IconButton, Screen} from '../../components';
import {useDevice} from '../../context/DeviceContext';
import {useConfirm} from '../../context/DialogContext';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {useTask} from '../../hooks/useTask';
import {selectReviewCount} from '../../redux/boardSelectors';
import {useSettled} from '../Actions/useSettled';
import {LiveList} from '../Board/components/LiveList';
import {ReviewCard} from './components/ReviewCard';

interface Row {
  review: Review;
  names: Names;
}

const keyOf = ({review}: Row): string => String(review.id);

export function ReviewScreen(): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const now = useNow(MINUTE_MS);
  const count = useAppSelector(selectReviewCount);
  const {data, error, hasNextPage, fetchNextPage, refetch} =
    useReviewsInfiniteQuery();
  const [markSeen] = useMarkSeenMutation();
  const {clock} = useDevice();
  const [markedAt, setMarkedAt] = useState(0);
  const settled = useSettled(markedAt);
  const rows = useMemo(
    () =>
      data?.pages.flatMap(({reviews, names}) =>
        reviews.map(review => ({review, names})),
      ),
    [data],
  );

  const markAll = useTask(async () => {
    const upTo = rows?.[0].review.id;
    const agreed = await confirm({
      icon: 'checkmark-done',
      title: t('review.markAllTitle', {count}),
      message: t('review.markAllMessage'),
      confirmLabel: t('review.markSeen'),
    });
    if (agreed) {
      await markSeen({upTo}).unwrap();
    }
  });
  const renderReview = useCallback<ListRenderItem<Row>>(
    ({item}) => (
      <ReviewCard
        {...item}
        now={now}
        deaf={!settled}
        onMarked={() => setMarkedAt(clock.now())}
      />
    ),
    [now, settled, clock],
  );

  return (
    <Screen
      title={t('review.title')}
      subtitle={count > 0 ? t('review.count', {count}) : undefined}
      right={
        rows &&
        rows.length > 1 && (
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
        items={rows}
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
