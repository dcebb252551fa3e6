import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useDevice} from '../../context/DeviceContext';
import type {Shutter} from '../../device';
import {radius, space, themedStyles, useTheme} from '../../theme';
import {Touchable} from '../Touchable';
import {BlackScreen} from './BlackScreen';
import {TorchButton} from './TorchButton';

interface CaptureViewProps {
  busy: boolean;
  onShutter(shutter: Shutter): void;
  onUnavailable(): void;
  onClose(): void;
}

export function CaptureView({
  busy,
  onShutter,
  onUnavailable,
  onClose,
}: CaptureViewProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {camera} = useDevice();
  const shutter = useRef<Shutter>(null);
  const [torch, setTorch] = useState(false);

  return (
    <BlackScreen
      label={t('photos.useCamera')}
      onClose={onClose}
      corner={<TorchButton lit={torch} onChange={setTorch} />}
      footer={
        <Touchable
          aria-label={t('photos.shutter')}
          aria-busy={busy}
          disabled={busy}
          style={styles.ring}
          onPress={() => shutter.current && onShutter(shutter.current)}>
          <View style={styles.shutter}>
            {busy && <ActivityIndicator aria-hidden color={colors.navy} />}
          </View>
        </Touchable>
      }>
      <camera.Viewfinder
        ref={shutter}
        torch={torch}
        onUnavailable={onUnavailable}
      />
    </BlackScreen>
  );
}

const useStyles = themedStyles(({colors}) => ({
  ring: {
    alignSelf: 'center',
    marginBottom: space.xxxl,
    padding: space.xs,
    borderWidth: 4,
    borderColor: colors.white,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  shutter: {
    width: 64,
    height: 64,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
}));
