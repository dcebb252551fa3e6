import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {PhotoAddress} from '../../api/photos';
import {radius, space, themedStyles} from '../../theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {BlackScreen} from './BlackScreen';
import {usePhotoSource} from './usePhotoSource';

interface PhotoProps extends PhotoAddress {
  /** What it shows, for screen readers. */
  label?: string;
  /** A small square, too small for words about a photo that is not there. */
  thumbnail?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ICONS = {
  loading: 'image-outline',
  onItsWay: 'cloud-upload-outline',
  lost: 'close-circle-outline',
  unreachable: 'cloud-offline-outline',
  damaged: 'alert-circle-outline',
} satisfies Record<string, IconName>;

export function Photo(props: PhotoProps): ReactElement {
  // Lists recycle their rows, and nothing of one photo may carry over to the next.
  return <OnePhoto key={`${props.ownerId}/${props.photoId}`} {...props} />;
}

function OnePhoto({
  photoId,
  ownerId,
  label,
  thumbnail = false,
  style,
}: PhotoProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const source = usePhotoSource({photoId, ownerId});
  const [damaged, setDamaged] = useState(false);
  const [open, setOpen] = useState(false);
  const frame = [styles.frame, thumbnail && styles.thumbnail, style];
  const name = label ?? t('photos.photo');

  if (source.state !== 'ready' || damaged) {
    const state = source.state === 'ready' ? 'damaged' : source.state;
    const words = t(`photos.${state}`);
    return (
      <View accessible role="img" aria-label={words} style={frame}>
        <Icon name={ICONS[state]} size={24} color="neutral" />
        {!thumbnail && state !== 'loading' && (
          <Text variant="caption" color="neutral" align="center">
            {words}
          </Text>
        )}
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('photos.open', {label: name})}
        style={frame}
        onPress={() => setOpen(true)}>
        <Image
          source={{uri: source.uri}}
          style={StyleSheet.absoluteFill}
          onError={() => setDamaged(true)}
        />
      </Touchable>
      {open && (
        <BlackScreen label={name} onClose={() => setOpen(false)}>
          <Image
            accessible
            aria-label={name}
            source={{uri: source.uri}}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </BlackScreen>
      )}
    </>
  );
}

const useStyles = themedStyles(({tints}) => ({
  frame: {
    width: 200,
    height: 150,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: tints.neutral,
  },
  thumbnail: {width: 64, height: 64},
}));
