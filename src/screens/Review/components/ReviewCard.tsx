import type {Review} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMarkSeenMutation} from '../../../api/board';
import {Avatar, Button, Card, Text} from '../../../components';
import {useAppSelector} from '../../../hooks/useStore';
import {useTask} from '../../../hooks/useTask';
import {formatMoment} from '../../../i18n/format';
import {selectTimezone} from '../../../redux/selectors';
import {space} from '../../../theme';
import {Flagged, Refused} from './Findings';

interface ReviewCardProps {
  review: Review;
  now: number;
}

export function ReviewCard({review, now}: ReviewCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const timezone = useAppSelector(selectTimezone);
  const {id, userId: driverId, fullName} = review;
  const date = review.outcome === 'flagged' && review.date;
  const formatTime = (time: string): string =>
    formatMoment(time, timezone, now);

  // The keys keep a recycled card from showing the state of the one before.
  return (
    <Card role="group" aria-label={fullName} style={styles.card}>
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
      </View>
      {review.outcome === 'flagged' ? (
        <Flagged review={review} formatTime={formatTime} />
      ) : (
        <Refused key={id} review={review} formatTime={formatTime} />
      )}
      <View style={styles.actions}>
        {date ? (
          <Button
            small
            variant="secondary"
            label={t('review.openDay')}
            style={styles.action}
            onPress={() =>
              navigation.navigate('DayTimeline', {
                driver: {driverId, fullName},
                date,
              })
            }
          />
        ) : null}
        <SeenButton key={id} id={id} />
      </View>
    </Card>
  );
}

function SeenButton({id}: {id: number}): ReactElement {
  const {t} = useTranslation();
  const [markSeen] = useMarkSeenMutation();
  const marking = useTask(async () => {
    await markSeen([id]).unwrap();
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
  head: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  fill: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  action: {flexGrow: 1},
});
