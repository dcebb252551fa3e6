import {ENTRY_TYPES, type EntryType, type TimelineEntry} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../../components';
import {space} from '../../../theme';

interface TypeFilterProps {
  entries: TimelineEntry[];
  type: EntryType | null;
  onChange(type: EntryType | null): void;
}

/** Offers the kinds that the day has, and the one already chosen. */
export function TypeFilter({
  entries,
  type,
  onChange,
}: TypeFilterProps): ReactElement {
  const {t} = useTranslation();
  const offered = ENTRY_TYPES.filter(
    each => each === type || entries.some(entry => entry.type === each),
  );
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('history.timeline.filter')}
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.chips}>
      <Chip
        label={t('history.timeline.all')}
        selected={type === null}
        onPress={() => onChange(null)}
      />
      {offered.map(each => (
        <Chip
          key={each}
          label={t(`common.entryType.${each}`)}
          selected={each === type}
          onPress={() => onChange(each)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: {marginHorizontal: -space.lg},
  chips: {gap: space.sm, paddingHorizontal: space.lg},
});
