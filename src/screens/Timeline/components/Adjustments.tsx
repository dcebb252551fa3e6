import type {Flag} from '@dayhaul/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, IconCircle, LOOKS, Tag, Text} from '../../../components';
import {useAppSelector, useMe} from '../../../hooks/useStore';
import {describeAdjustment} from '../../../i18n/describeAdjustment';
import {formatDateAndTime, formatMinutes} from '../../../i18n/format';
import {selectAdjustmentsOf} from '../../../redux/journeySelectors';
import {space} from '../../../theme';

interface AdjustmentsProps {
  driverId: string;
  date: string;
  flags: Record<string, Flag[] | undefined> | undefined;
}

/** Says why a date's totals are not the sum of its records. */
export function Adjustments({
  driverId,
  date,
  flags,
}: AdjustmentsProps): ReactNode {
  const {t} = useTranslation();
  const {timezone} = useMe().company;
  return useAppSelector(state => selectAdjustmentsOf(state, driverId))
    .filter(({adjustment}) => adjustment.date === date)
    .map(({id, position, adjustment, body, senderName, sentAt}) => (
      <Card
        key={id}
        role="group"
        aria-label={t('adjustment.name')}
        style={styles.card}>
        <IconCircle {...LOOKS.adjustment} />
        <View style={styles.words}>
          <Text variant="row" weight="bold">
            {describeAdjustment(adjustment)}
          </Text>
          <Text>{body}</Text>
          <Text variant="caption" color="muted">
            {`${senderName || t('adjustment.you')} · ${formatDateAndTime(sentAt, timezone)}\n`}
            {t('adjustment.seen', {
              duration: formatMinutes(adjustment.seenWorkedMin),
            })}
          </Text>
          {position === null && (
            <Tag icon="cloud-upload" label={t('history.timeline.notSent')} />
          )}
          {flags?.[id]?.map(flag => (
            <Tag
              key={flag}
              icon="flag"
              tone="amber"
              label={t(`common.flag.${flag}`)}
            />
          ))}
        </View>
      </Card>
    ));
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', padding: space.md},
  words: {flex: 1, gap: 2},
});
