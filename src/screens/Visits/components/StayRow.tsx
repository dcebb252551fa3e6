import type {Stay} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../../../components';
import {useMe} from '../../../hooks/useStore';
import {space} from '../../../theme';
import {describeSources, describeTimes} from '../describeStay';

export function StayRow({stay}: {stay: Stay}): ReactElement {
  const {t} = useTranslation();
  const {timezone} = useMe().company;
  const {afterEnd} = stay;
  return (
    <View style={styles.row}>
      <View style={styles.times}>
        <Icon name="time-outline" size={16} color="muted" />
        <Text
          weight="semiBold"
          color={afterEnd ? 'muted' : 'text'}
          style={afterEnd && styles.struck}>
          {describeTimes(stay, timezone)}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {afterEnd ? t('history.timeline.afterEnd') : describeSources(stay)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  times: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  struck: {textDecorationLine: 'line-through'},
});
