import {countCharacters, type Vehicle} from '@dayhaul/core';
import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, {G, Rect, Text} from 'react-native-svg';
import {fonts, radius, space, themedStyles, useTheme} from '../../../theme';

const CODE = 224;
const QUIET_ZONE = 28;
const WIDTH = CODE + 2 * QUIET_ZONE;
const HEIGHT = WIDTH + 52;
const LARGEST_LETTERS = 30;

interface VehicleLabelProps {
  vehicle: Vehicle;
  ref: Ref<Svg>;
}

/** The code and the plate in one drawing, black on white in both themes, so that it prints as shown. */
export function VehicleLabel({
  vehicle: {plate, qrPayload},
  ref,
}: VehicleLabelProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('setup.vehicles.code', {plate})}
      style={styles.paper}>
      <Svg ref={ref} width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.white} />
        <G transform={`translate(${QUIET_ZONE} ${QUIET_ZONE})`}>
          <QRCode value={qrPayload} size={CODE} />
        </G>
        <Text
          x={WIDTH / 2}
          y={HEIGHT - QUIET_ZONE}
          textAnchor="middle"
          fill={colors.black}
          fontFamily={`${fonts.extraBold}, sans-serif`}
          fontSize={Math.min(
            LARGEST_LETTERS,
            (WIDTH - space.lg) / countCharacters(plate),
          )}>
          {plate}
        </Text>
      </Svg>
    </View>
  );
}

const useStyles = themedStyles(({colors, shadows}) => ({
  paper: {
    alignSelf: 'center',
    marginBottom: space.xxl,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    boxShadow: shadows.hero,
  },
}));
