import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components';
import {space, themedStyles} from '../../theme';

const LONG_PLATE_CHARS = 12;

/** A number plate. A long one is set smaller, and wraps if it must. */
export function Plate({plate}: {plate: string | null}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const letters = plate ?? t('home.unknownVehicle');
  return (
    <View style={styles.plate}>
      <View style={styles.band} />
      <Text
        variant={letters.length > LONG_PLATE_CHARS ? 'body' : 'button'}
        weight="extraBold"
        style={styles.letters}>
        {letters}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  plate: {
    flexDirection: 'row',
    maxWidth: '100%',
    overflow: 'hidden',
    borderWidth: 1.5,
    borderColor: colors.neutral,
    borderRadius: 6,
  },
  band: {width: space.sm, backgroundColor: colors.accent},
  letters: {
    flexShrink: 1,
    minWidth: 0,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    letterSpacing: 0.5,
  },
}));
