import type {BoardDriver} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Avatar,
  Button,
  Card,
  LOOKS,
  Tag,
  Text,
  Touchable,
} from '../../../components';
import {useAppSelector} from '../../../hooks/useStore';
import {formatMoment} from '../../../i18n/format';
import {selectTimezone} from '../../../redux/selectors';
import {radius, space, themedStyles} from '../../../theme';
import {describeCompleteness} from '../../Phones/describeCompleteness';

interface DriverCardProps {
  driver: BoardDriver;
  now: number;
}

export function DriverCard({driver: row, now}: DriverCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const timezone = useAppSelector(selectTimezone);
  const {driverId, fullName, state, since, updatedAt, lastUnread} = row;
  const driver = {driverId, fullName};
  const name = {name: fullName};
  const at = (time: string): {time: string} => ({
    time: formatMoment(Date.parse(time), timezone, now),
  });
  const openChat = (): void => navigation.navigate('DriverChat', driver);

  return (
    <Card role="group" aria-label={fullName} style={styles.card}>
      <View style={styles.head}>
        <Avatar name={fullName} dot={LOOKS[state].tone} />
        <View style={styles.fill}>
          <Text variant="button" numberOfLines={2}>
            {fullName}
          </Text>
          <Text variant="caption" color="muted">
            {updatedAt
              ? t('board.updated', at(updatedAt))
              : t('board.noRecords')}
          </Text>
          {row.completeness && (
            <Text
              variant="caption"
              color={row.completeness.waiting > 0 ? 'amber' : 'muted'}>
              {describeCompleteness(row.completeness, timezone, now)}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.tags}>
        <Tag
          {...LOOKS[state]}
          label={
            since
              ? t('board.stateSince', {
                  state: t(`common.state.${state}`),
                  ...at(since),
                })
              : t(`common.state.${state}`)
          }
        />
        {row.plate ? <Tag icon="bus" label={row.plate} /> : null}
        {row.needsReview > 0 && (
          <Tag
            tone="amber"
            icon="flag"
            label={t('board.toReview', {count: row.needsReview})}
          />
        )}
        {!row.active && <Tag tone="red" label={t('board.deactivated')} />}
      </View>
      {lastUnread && (
        <Touchable style={styles.unread} onPress={openChat}>
          <Text variant="caption" weight="bold" color="blue">
            {t('board.unread', {count: row.unread})}
          </Text>
          <Text weight="medium" numberOfLines={2}>
            {lastUnread.body || t('photos.photo')}
          </Text>
        </Touchable>
      )}
      <View style={styles.actions}>
        <Button
          variant="quiet"
          label={t('board.chat')}
          aria-label={t('board.chatWith', name)}
          style={styles.action}
          onPress={openChat}
        />
        <Button
          variant="quiet"
          label={t('board.timeline')}
          aria-label={t('board.timelineOf', name)}
          style={styles.action}
          onPress={() => navigation.navigate('DateTimeline', {driver})}
        />
        <Button
          variant="quiet"
          label={t('board.hours')}
          aria-label={t('board.hoursOf', name)}
          style={styles.action}
          onPress={() => navigation.navigate('Hours', {driver})}
        />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({colors, tints}) => ({
  card: {marginBottom: space.md, paddingBottom: 0},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  fill: {flex: 1},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  unread: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderBottomLeftRadius: space.xs,
    backgroundColor: tints.blue,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: {flexGrow: 1},
}));
