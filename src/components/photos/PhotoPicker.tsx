import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {useDevice} from '../../context/DeviceContext';
import {useAppDispatch} from '../../hooks/useStore';
import {withRoom} from '../../redux/outboxThunks';
import {Banner} from '../Banner';
import {RowGroup} from '../Card';
import {ListRow} from '../ListRow';
import {Sheet} from '../Sheet';
import {CaptureView} from './CaptureView';

interface PhotoPickerProps {
  visible: boolean;
  /** The photo is in the durable folder. `onClose` follows. */
  onPicked(photoId: string): void;
  /** Set `visible` to false. */
  onClose(): void;
}

type Trouble = 'denied' | 'unavailable' | 'notTaken' | 'notOpened' | 'notKept';

/** Offers the camera and the gallery. After any trouble it offers them again, with the reason. */
export function PhotoPicker({
  visible,
  onPicked,
  onClose,
}: PhotoPickerProps): ReactElement {
  const {t} = useTranslation();
  const {photos, permissions, haptics, log} = useDevice();
  const dispatch = useAppDispatch();
  const [capturing, setCapturing] = useState(false);
  const [busy, setBusy] = useState(false);
  const [trouble, setTrouble] = useState<Trouble | null>(null);

  function backToChoice(reason: Trouble | null): void {
    setCapturing(false);
    setTrouble(reason);
  }

  function close(): void {
    backToChoice(null);
    onClose();
  }

  async function openCamera(): Promise<void> {
    try {
      const granted = (await permissions.request('camera')) === 'granted';
      setCapturing(granted);
      setTrouble(granted ? null : 'denied');
    } catch (error) {
      log.warn('camera not opened', error);
      backToChoice('unavailable');
    }
  }

  async function save(image: string): Promise<string> {
    const photoId = newId();
    await dispatch(withRoom(() => photos.keep(image, photoId)));
    return photoId;
  }

  async function keep(
    taking: Promise<string | null>,
    ifNotTaken: Trouble,
  ): Promise<void> {
    let image: string | null = null;
    setBusy(true);
    try {
      image = await taking;
      if (image) {
        onPicked(await save(image));
        close();
      }
    } catch (error) {
      log.warn('photo not taken', error);
      haptics.play('error');
      backToChoice(image ? 'notKept' : ifNotTaken);
    }
    setBusy(false);
  }

  return (
    <>
      <Sheet visible={visible} title={t('photos.add')} onClose={close}>
        {trouble === 'denied' ? (
          <Banner
            tone="amber"
            title={t('photos.denied.title')}
            message={t('photos.denied.message')}
            action={{
              label: t('photos.openSettings'),
              onPress: () => permissions.openSettings(),
            }}
          />
        ) : (
          trouble && <Banner tone="red" message={t(`photos.${trouble}`)} />
        )}
        <RowGroup>
          <ListRow
            icon="camera"
            title={t('photos.useCamera')}
            subtitle={t('photos.useCameraHint')}
            aria-label={t('photos.useCamera')}
            disabled={busy}
            onPress={openCamera}
          />
          <ListRow
            icon="images"
            title={t('photos.useGallery')}
            subtitle={t('photos.useGalleryHint')}
            aria-label={t('photos.useGallery')}
            disabled={busy}
            onPress={() => keep(photos.pickFromGallery(), 'notOpened')}
          />
        </RowGroup>
      </Sheet>
      {visible && capturing && (
        <CaptureView
          busy={busy}
          onShutter={shutter => keep(shutter.capture(), 'notTaken')}
          onUnavailable={() => backToChoice('unavailable')}
          onClose={close}
        />
      )}
    </>
  );
}
