import {readQrPayload, type Bind} from '@dayhaul/core';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';
import {Banner, Button, IconButton, Text} from '../../../components';
import {TorchButton} from '../../../components/photos';
import {useDevice} from '../../../context/DeviceContext';
import {useMe} from '../../../hooks/useStore';
import {space, themedStyles, useTheme} from '../../../theme';

const WINDOW = 240;
const CORNERS = 'M2 44V2h42M196 2h42v42M238 196v42h-42M44 238H2v-42';
// The camera reports a code many times a second while it stays in view.
const SAME_CODE_MS = 3000;

interface PlateScannerProps {
  onBind(bind: Bind): void;
  onBack(): void;
  onCannotScan(): void;
  onUnavailable(): void;
}

export function PlateScanner({
  onBind,
  onBack,
  onCannotScan,
  onUnavailable,
}: PlateScannerProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {camera, clock, haptics} = useDevice();
  const {company} = useMe();
  const [torch, setTorch] = useState(false);
  const [foreign, setForeign] = useState(false);
  const lastRead = useRef({text: '', at: 0});

  function read(text: string): void {
    const at = clock.now();
    if (
      text === lastRead.current.text &&
      Math.abs(at - lastRead.current.at) < SAME_CODE_MS
    ) {
      return;
    }
    lastRead.current = {text, at};
    const bind = readQrPayload(company.id, text);
    setForeign(bind === null);
    if (bind) {
      onBind(bind);
    } else {
      haptics.play('error');
    }
  }

  return (
    <View style={styles.page}>
      <StatusBar barStyle="light-content" />
      <View style={styles.preview}>
        <camera.Scanner
          torch={torch}
          onCode={read}
          onUnavailable={onUnavailable}
        />
      </View>
      <View style={[styles.above, {paddingTop: insets.top + space.sm}]}>
        <View style={styles.header}>
          <IconButton
            icon="chevron-back"
            variant="overlay"
            label={t('common.back')}
            onPress={onBack}
          />
          <Text
            role="heading"
            variant="title"
            color="white"
            align="center"
            style={styles.title}>
            {t('bind.scanTitle')}
          </Text>
          <TorchButton lit={torch} onChange={setTorch} />
        </View>
      </View>
      <View aria-hidden style={styles.middle}>
        <View style={styles.side} />
        <Svg width={WINDOW} height={WINDOW}>
          <Path
            d={CORNERS}
            fill="none"
            stroke={colors.white}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <View style={styles.side} />
      </View>
      <View style={[styles.below, {paddingBottom: insets.bottom + space.lg}]}>
        {foreign ? (
          <Banner tone="red" message={t('bind.foreignCode')} />
        ) : (
          <Text variant="row" color="white" align="center">
            {t('bind.scanHint')}
          </Text>
        )}
        <Button
          variant="secondary"
          icon="keypad"
          label={t('bind.cannotScan')}
          onPress={onCannotScan}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.black},
  preview: {position: 'absolute', inset: 0},
  above: {flex: 2, paddingHorizontal: space.lg, backgroundColor: colors.scrim},
  header: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  title: {flex: 1},
  middle: {flexDirection: 'row'},
  side: {flex: 1, backgroundColor: colors.scrim},
  below: {
    flex: 3,
    justifyContent: 'space-between',
    paddingTop: space.xxl,
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
}));
