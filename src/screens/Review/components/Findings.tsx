import {isWorkRecord, type Review} from '@dayhaul/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Tag, Text} from '../../../components';
import {useMe} from '../../../hooks/useStore';
import {describeItem} from '../../../i18n/describeItem';
import {radius, space, themedStyles} from '../../../theme';
import {readReason, readRefused} from '../readRefused';

interface FindingProps<Outcome> {
  review: Extract<Review, {outcome: Outcome}>;
  formatTime(time: string): string;
}

const FACTS_AT_FIRST = 4;
const CHARS_AT_FIRST = 140;

export function Flagged({
  review: {item, flags},
  formatTime,
}: FindingProps<'flagged'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {title, detail} = describeItem(item, useMe());
  const at = formatTime(isWorkRecord(item) ? item.payload.at : item.createdAt);
  const bind = item.kind === 'event' ? item.payload.bind : undefined;
  return (
    <>
      <View style={styles.record}>
        <Text weight="bold">{title}</Text>
        <Text>{detail ? `${at} · ${detail}` : at}</Text>
        {bind?.method === 'manual' && (
          <Text>{t(`review.bindReason.${bind.reason}`)}</Text>
        )}
      </View>
      {flags.map(flag => (
        <View key={flag} style={styles.finding}>
          <Tag tone="amber" icon="flag" label={t(`common.flag.${flag}`)} />
          <Text color="neutral">{t(`review.why.${flag}`)}</Text>
        </View>
      ))}
    </>
  );
}

export function Refused({
  review: {content, message},
  formatTime,
}: FindingProps<'refused'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [opened, setOpened] = useState(false);
  const {title, facts} = readRefused(content, formatTime);
  const cut =
    !opened &&
    (facts.length > FACTS_AT_FIRST ||
      facts.some(({value}) => value.length > CHARS_AT_FIRST));
  return (
    <>
      <View style={[styles.record, cut && styles.cut]}>
        <Text weight="bold">{title}</Text>
        {(cut ? facts.slice(0, FACTS_AT_FIRST) : facts).map((fact, index) => (
          <Text
            key={index}
            selectable={!cut}
            numberOfLines={cut ? 3 : undefined}>
            {t('review.refused.fact', {...fact})}
          </Text>
        ))}
        {cut && (
          <Button
            small
            variant="secondary"
            icon="chevron-down"
            label={t('review.refused.showAll')}
            onPress={() => setOpened(true)}
          />
        )}
      </View>
      <View style={styles.finding}>
        <Tag tone="red" icon="close-circle" label={t('review.refused.tag')} />
        <Text color="neutral">
          {t('review.refused.why', {message: readReason(message)})}
        </Text>
      </View>
    </>
  );
}

const useStyles = themedStyles(({tints}) => ({
  record: {
    gap: 2,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: tints.neutral,
  },
  cut: {paddingBottom: 0},
  finding: {gap: space.xs},
}));
