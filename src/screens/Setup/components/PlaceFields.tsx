import {formatPosition, siteForm, type SiteInput} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {z} from 'zod';
import {FormField} from '../../../components';
import {useDevice} from '../../../context/DeviceContext';
import {radius, themedStyles, useTheme} from '../../../theme';

export const DEFAULT_RADIUS_M = 150;

export type SiteControl = Control<z.input<typeof siteForm>, unknown, SiteInput>;

const typed = siteForm.in.shape;

/** The pin and the typed coordinates are one value: each follows the other. */
export function PlaceFields({
  control,
  id,
}: {
  control: SiteControl;
  id: string;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {SiteMap} = useDevice();
  const {field} = useController({control, name: 'position'});
  const [name, typedRadius] = useWatch({control, name: ['name', 'radiusM']});
  const position = typed.position.safeParse(field.value).data;
  const radiusM = typed.radiusM.safeParse(typedRadius).data ?? DEFAULT_RADIUS_M;

  return (
    <>
      {SiteMap && (
        <View style={styles.map}>
          <SiteMap
            sites={position ? [{id, name, radiusM, ...position}] : []}
            color={colors.primary}
            onPick={picked => field.onChange(formatPosition(picked))}
          />
        </View>
      )}
      <FormField
        control={control}
        name="position"
        label={t('setup.sites.position')}
        placeholder={t('setup.sites.positionExample')}
        hint={t(
          SiteMap
            ? 'setup.sites.positionHintWithMap'
            : 'setup.sites.positionHint',
        )}
        icon="location-outline"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="radiusM"
        label={t('setup.sites.radius')}
        hint={t('setup.sites.radiusHint')}
        icon="radio-outline"
        suffix={t('setup.sites.metres')}
        inputMode="numeric"
      />
    </>
  );
}

const useStyles = themedStyles(({colors, tints}) => ({
  map: {
    height: 220,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: tints.neutral,
  },
}));
