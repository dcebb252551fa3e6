import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton} from '../../../components';
import {Photo, PhotoPicker} from '../../../components/photos';
import {useSession} from '../../../context/SessionContext';
import {space} from '../../../theme';

interface PhotoAnswerProps {
  label: string;
  photoId: string | null;
  /** The photo may be part of a record by now, so its file must stay. */
  submitted: boolean;
  onChange(photoId: string | null): void;
  onDropPhoto(photoId: string): void;
}

export function PhotoAnswer({
  label,
  photoId,
  submitted,
  onChange,
  onDropPhoto,
}: PhotoAnswerProps): ReactElement {
  const {t} = useTranslation();
  const {userId} = useSession();
  const [picking, setPicking] = useState(false);
  const answer = t(photoId ? 'checklist.replacePhoto' : 'photos.add');

  function replaceWith(next: string | null): void {
    if (photoId && !submitted) {
      onDropPhoto(photoId);
    }
    onChange(next);
  }

  return (
    <View style={styles.row}>
      {photoId && (
        <Photo thumbnail photoId={photoId} ownerId={userId} label={label} />
      )}
      <Button
        small
        variant="secondary"
        icon={photoId ? undefined : 'camera-outline'}
        label={answer}
        aria-label={t('checklist.choice', {label, answer})}
        style={styles.pick}
        onPress={() => setPicking(true)}
      />
      {photoId && (
        <IconButton
          icon="trash-outline"
          color="red"
          label={t('checklist.choice', {
            label,
            answer: t('checklist.removePhoto'),
          })}
          onPress={() => replaceWith(null)}
        />
      )}
      <PhotoPicker
        visible={picking}
        onPicked={replaceWith}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  pick: {flex: 1},
});
