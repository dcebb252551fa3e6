import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {size, space} from '../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. A screen without one gets a larger title. */
  onBack?(): void;
  right?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  right,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          variant="outlined"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.words}>
        <Text
          role="heading"
          variant={onBack ? 'title' : 'headline'}
          numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target + 2 * space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: {flex: 1},
});
