import {
  isWorkRecord,
  type FlaggedReview,
  type Item,
  type Names,
} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Tag, Text} from '../../../components';
import {useMe} from '../../../hooks/useStore';
import {describeItem} from '../../../i18n/describeItem';
import {space} from '../../../theme';
import {describeCause} from '../describeCause';
import {RecordBox} from './RecordBox';

interface FlaggedProps {
  review: FlaggedReview;
  names: Names;
  now: number;
  formatTime(time: string): string;
}

export function Flagged({review, now, ...shown}: FlaggedProps): ReactElement {
  const {t} = useTranslation();
  const {label, amount, why} = describeCause(review, useMe().vehicles, now);
  const items = [review.item, ...review.earlier];
  return (
    <>
      <View style={styles.cause}>
        <Tag tone="amber" icon="flag" label={label} />
        {amount && (
          <Text variant="row" weight="bold">
            {amount}
          </Text>
        )}
        <Text color="neutral">{why}</Text>
      </View>
      <RecordBox>
        {items.map(item => (
          <RecordLines key={item.id} item={item} {...shown} />
        ))}
        {review.count > items.length && (
          <Text>{t('review.more', {count: review.count - items.length})}</Text>
        )}
      </RecordBox>
    </>
  );
}

function RecordLines({
  item,
  names,
  formatTime,
}: Omit<FlaggedProps, 'review' | 'now'> & {item: Item}): ReactElement {
  const {t} = useTranslation();
  const {title, detail} = describeItem(item, names);
  const at = formatTime(isWorkRecord(item) ? item.payload.at : item.createdAt);
  const bind = item.kind === 'event' ? item.payload.bind : undefined;
  return (
    <View>
      <Text numberOfLines={3}>
        <Text weight="bold">{title}</Text>
        {detail ? ` · ${at} · ${detail}` : ` · ${at}`}
      </Text>
      {bind?.method === 'manual' && (
        <Text>{t(`review.bindReason.${bind.reason}`)}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cause: {gap: space.xs},
});
