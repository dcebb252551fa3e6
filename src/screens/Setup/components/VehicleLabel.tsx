import {countCharacters, type Vehicle} from '@dayhaul/core';
import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {PixelRatio, Platform, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, {G, Rect, Text} from 'react-native-svg';
import {fonts, radius, space, themedStyles, useTheme} from '../../../theme';

const CODE = 224;
const QUIET_ZONE = 28;
const WIDTH = CODE + 2 * QUIET_ZONE;
const HEIGHT = WIDTH + 52;
const LARGEST_LETTERS = 30;

/** 12 cm wide at 300 dots to the inch. */
const PRINT_PIXELS = {width: 5 * WIDTH, height: 5 * HEIGHT};
/** iOS exports a drawing only as large as it is laid out, so it is laid out for print and scaled for the screen. */
const ENLARGED = PRINT_PIXELS.width / WIDTH / PixelRatio.get();

/** In base64. */
export function toPng(label: Svg | null): Promise<string> {
  return new Promise(resolve =>
    label?.toDataURL(resolve, Platform.OS === 'ios' ? undefined : PRINT_PIXELS),
  );
}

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
      <View style={styles.drawing}>
        <Svg
          ref={ref}
          width="100%"
          height="100%"
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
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
    </View>
  );
}

const useStyles = themedStyles(({colors, shadows}) => ({
  paper: {
    alignSelf: 'center',
    width: WIDTH,
    height: HEIGHT,
    marginBottom: space.xxl,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    boxShadow: shadows.hero,
  },
  drawing: {
    position: 'absolute',
    width: WIDTH * ENLARGED,
    height: HEIGHT * ENLARGED,
    transform: [{scale: 1 / ENLARGED}],
    transformOrigin: 'left top',
  },
}));
