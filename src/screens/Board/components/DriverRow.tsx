import type {BoardDriver} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar, IconButton, LOOKS, Text, Touchable} from '../../../components';
import {useAppSelector} from '../../../hooks/useStore';
import {selectTimezone} from '../../../redux/selectors';
import {radius, space, themedStyles} from '../../../theme';
import {describeDriver} from '../describeDriver';

interface DriverRowProps {
  driver: BoardDriver;
  now: number;
}

/** Opens the driver's chat, as a row of any inbox does. Its button opens their timeline. */
export function DriverRow({driver: row, now}: DriverRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const words = describeDriver(row, useAppSelector(selectTimezone), now);
  const {driverId, fullName, completeness} = row;
  const driver = {driverId, fullName};
  const {tone} = LOOKS[row.state];
  const spoken = [
    t('board.chatWith', {name: fullName}),
    ...Object.values(words),
  ];

  return (
    <View role="group" aria-label={fullName} style={styles.row}>
      <Touchable
        aria-label={spoken.filter(Boolean).join('. ')}
        style={styles.driver}
        onPress={() => navigation.navigate('DriverChat', driver)}>
        <Avatar name={fullName} size={40} dot={tone} />
        <View style={styles.fill}>
          <View style={styles.facts}>
            <Text
              variant="row"
              weight="bold"
              numberOfLines={2}
              style={styles.fact}>
              {fullName}
            </Text>
            {words.deactivated && (
              <Text
                variant="tab"
                color="red"
                style={[styles.badge, styles.deactivated]}>
                {words.deactivated}
              </Text>
            )}
            {words.toReview && (
              <Text
                variant="tab"
                color="amber"
                style={[styles.badge, styles.toReview]}>
                {words.toReview}
              </Text>
            )}
          </View>
          <View style={styles.facts}>
            <Text
              variant="caption"
              weight="bold"
              color={tone}
              style={styles.fact}>
              {words.state}
            </Text>
            {words.plate && (
              <Text variant="caption" style={styles.fact}>
                {words.plate}
              </Text>
            )}
          </View>
          <View style={styles.facts}>
            <Text variant="caption" color="muted" style={styles.fact}>
              {words.updated}
            </Text>
            {completeness && (
              <Text
                variant="caption"
                color={completeness.waiting > 0 ? 'amber' : 'muted'}
                style={styles.fact}>
                {words.completeness}
              </Text>
            )}
          </View>
          {words.unread && (
            <View style={styles.message}>
              <Text
                variant="tab"
                color="white"
                style={[styles.badge, styles.unread]}>
                {words.unread}
              </Text>
              <Text weight="medium" numberOfLines={1} style={styles.fill}>
                {words.lastUnread}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="time-outline"
        variant="outlined"
        label={t('board.timelineOf', {name: fullName})}
        onPress={() => navigation.navigate('DateTimeline', {driver})}
      />
    </View>
  );
}

const useStyles = themedStyles(({colors, tints}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  driver: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  fill: {flex: 1},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  fact: {flexShrink: 1},
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: 2,
  },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  deactivated: {backgroundColor: tints.red},
  toReview: {backgroundColor: tints.amber},
  unread: {backgroundColor: colors.primary},
}));
