import type {Names, RefusedReview} from '@dayhaul/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Tag, Text} from '../../../components';
import {Photo} from '../../../components/photos';
import {space} from '../../../theme';
import {readReason, readRefused} from '../readRefused';
import {RecordBox} from './RecordBox';

interface RefusedProps {
  review: RefusedReview;
  names: Names;
  formatTime(time: string): string;
}

const FACTS_AT_FIRST = 5;
const CHARS_AT_FIRST = 140;

export function Refused({
  review: {userId, content, message},
  names,
  formatTime,
}: RefusedProps): ReactElement {
  const {t} = useTranslation();
  const [opened, setOpened] = useState(false);
  const {title, facts} = readRefused(content, names, formatTime);
  const cut =
    !opened &&
    (facts.length > FACTS_AT_FIRST ||
      facts.some(({value}) => value.length > CHARS_AT_FIRST));
  return (
    <>
      <View style={styles.close}>
        <Tag tone="red" icon="close-circle" label={t('review.refused.tag')} />
        <Text weight="semiBold">{readReason(message)}</Text>
        <Text color="neutral">{t('review.refused.why')}</Text>
      </View>
      <RecordBox style={cut && styles.cut}>
        <Text weight="bold">{title}</Text>
        {(cut ? facts.slice(0, FACTS_AT_FIRST) : facts).map(
          ({label, value, isPhoto}, index) =>
            isPhoto ? (
              <View key={index} style={styles.close}>
                <Text>{label}</Text>
                <Photo photoId={value} ownerId={userId} label={label} />
              </View>
            ) : (
              <Text
                key={index}
                selectable={!cut}
                numberOfLines={cut ? 3 : undefined}>
                {t('review.refused.fact', {label, value})}
              </Text>
            ),
        )}
        {cut && (
          <Button
            small
            variant="secondary"
            icon="chevron-down"
            label={t('review.refused.showAll')}
            onPress={() => setOpened(true)}
          />
        )}
      </RecordBox>
    </>
  );
}

const styles = StyleSheet.create({
  close: {gap: space.xs},
  cut: {paddingBottom: 0},
});
