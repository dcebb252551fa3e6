import {
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeepToastsBelowContext} from '../context/ToastContext';
import {size, space} from '../theme';
import {useTopOffset} from './ConnectionPill';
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
  const keepToastsBelow = useContext(KeepToastsBelowContext);
  const [height, setHeight] = useState(0);
  const bottom = useTopOffset() + useSafeAreaInsets().top + height;
  useEffect(() => keepToastsBelow?.(bottom), [keepToastsBelow, bottom]);

  return (
    <View
      style={styles.header}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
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
