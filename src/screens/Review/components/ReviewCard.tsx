import type {Names, Review} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMarkSeenMutation} from '../../../api/board';
import {Avatar, Button, Card, Text} from '../../../components';
import {useAppSelector} from '../../../hooks/useStore';
import {useTask} from '../../../hooks/useTask';
import {formatDate, formatMoment} from '../../../i18n/format';
import {selectTimezone} from '../../../redux/selectors';
import {space} from '../../../theme';
import {Flagged} from './Flagged';
import {Refused} from './Refused';

interface ReviewCardProps {
  review: Review;
  names: Names;
  now: number;
  /** The list has just moved, so a tap now was meant for another card. */
  deaf: boolean;
  onMarked(): void;
}

export function ReviewCard({
  review,
  names,
  now,
  deaf,
  onMarked,
}: ReviewCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const timezone = useAppSelector(selectTimezone);
  const {id, userId: driverId, fullName} = review;
  const date = review.outcome === 'flagged' && review.date;
  const formatTime = (time: string): string =>
    formatMoment(time, timezone, now);

  // The keys keep a recycled card from showing the state of the one before.
  return (
    <Card
      role="group"
      aria-label={fullName}
      style={[styles.card, deaf && styles.deaf]}>
      <View style={styles.head}>
        <Avatar name={fullName} size={36} />
        <View style={styles.fill}>
          <Text variant="row" weight="bold" numberOfLines={2}>
            {fullName}
          </Text>
          <Text variant="caption" color="muted">
            {t('review.received', {time: formatTime(review.receivedAt)})}
          </Text>
        </View>
        {date && <Text weight="semiBold">{formatDate(date)}</Text>}
      </View>
      {review.outcome === 'flagged' ? (
        <Flagged
          now={now}
          review={review}
          names={names}
          formatTime={formatTime}
        />
      ) : (
        <Refused
          key={id}
          review={review}
          names={names}
          formatTime={formatTime}
        />
      )}
      <View style={styles.actions}>
        {date ? (
          <Button
            small
            variant="secondary"
            label={t('review.openDay')}
            style={styles.action}
            onPress={() =>
              navigation.navigate('DateTimeline', {
                driver: {driverId, fullName},
                date,
              })
            }
          />
        ) : null}
        <SeenButton key={id} id={id} onMarked={onMarked} />
      </View>
    </Card>
  );
}

function SeenButton({
  id,
  onMarked,
}: {
  id: number;
  onMarked(): void;
}): ReactElement {
  const {t} = useTranslation();
  const [markSeen] = useMarkSeenMutation();
  const marking = useTask(async () => {
    await markSeen({ids: [id]}).unwrap();
    onMarked();
  });
  return (
    <Button
      small
      label={t('review.markSeen')}
      busy={marking.busy}
      style={styles.action}
      onPress={marking.run}
    />
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: space.md},
  deaf: {pointerEvents: 'none'},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  fill: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  action: {flexGrow: 1},
});
