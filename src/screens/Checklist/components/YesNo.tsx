import type {TypedAnswer} from '@dayhaul/core';
import {Checkbox} from 'expo-checkbox';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, Touchable} from '../../../components';
import {radius, size, space, themedStyles, useTheme} from '../../../theme';

// The box is too small for a thumb, so the tile around it takes touches, focus and the name.
const PASSIVE = {'aria-hidden': true, focusable: false, inert: true};

interface YesNoProps {
  label: string;
  value: TypedAnswer;
  /** Null when the ticked box is cleared again. */
  onChange(value: boolean | null): void;
}

/** Two boxes, because one could not tell "No" from an item that was never looked at. */
export function YesNo({label, value, onChange}: YesNoProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      {[true, false].map(choice => {
        const ticked = value === choice;
        const answer = t(choice ? 'common.yes' : 'common.no');
        return (
          <Touchable
            key={answer}
            role="checkbox"
            aria-checked={ticked}
            aria-label={t('checklist.choice', {label, answer})}
            style={[styles.tile, ticked && styles.ticked]}
            onPress={() => onChange(ticked ? null : choice)}>
            <Checkbox
              {...PASSIVE}
              value={ticked}
              color={ticked ? colors.primary : colors.outline}
              style={styles.box}
            />
            <Text variant="row" weight="semiBold">
              {answer}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({colors, tints}) => ({
  row: {flexDirection: 'row', gap: space.md},
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.field,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
  },
  ticked: {borderColor: colors.accent, backgroundColor: tints.blue},
  box: {width: 22, height: 22, borderRadius: 6, pointerEvents: 'none'},
}));
