import {countCharacters, LIMITS} from '@dayhaul/core';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  Button,
  Chip,
  FieldError,
  IconButton,
  LOOKS,
  Text,
} from '../../../components';
import {Photo, PhotoPicker} from '../../../components/photos';
import {useSession} from '../../../context/SessionContext';
import type {FormDraft} from '../../../hooks/useDraft';
import {useRecord} from '../../../hooks/useRecord';
import type {Side} from '../../../redux/thread';
import {space} from '../../../theme';
import {MessageInput} from './MessageInput';

export interface Writing {
  text: string;
  photoId?: string;
}

interface ComposerProps {
  driverId: string;
  side: Side;
  draft: FormDraft<Writing>;
  onSent(): void;
  onAdjustHours?(): void;
}

export function Composer({
  driverId,
  side,
  draft,
  onSent,
  onAdjustHours,
}: ComposerProps): ReactElement {
  const {t} = useTranslation();
  const {device, userId} = useSession();
  const record = useRecord();
  const [writing, setWriting] = useState(draft.values ?? {text: ''});
  const [saving, setSaving] = useState(false);
  const [picking, setPicking] = useState(false);
  const {text, photoId} = writing;
  const body = text.trim();
  const length = countCharacters(body);
  const limit = LIMITS.messageChars;
  const blank = body === '' && !photoId;

  useEffect(() => {
    void draft.keep(writing);
  }, [draft, writing]);

  function type(typed: string): void {
    setWriting(now => ({...now, text: typed}));
  }

  function attach(next: string | undefined): void {
    if (photoId) {
      draft.dropPhoto(photoId);
    }
    setWriting(now => ({...now, photoId: next}));
  }

  async function send(): Promise<void> {
    if (length > limit) {
      device.haptics.play('error');
      return;
    }
    setSaving(true);
    if (
      await record({type: 'message', id: draft.id, driverId, body, photoId})
    ) {
      draft.discard();
      // What was typed during the write starts the next message.
      setWriting(now => ({
        text: now.text.startsWith(text)
          ? now.text.slice(text.length)
          : now.text,
      }));
      onSent();
    }
    setSaving(false);
  }

  return (
    <View style={styles.composer}>
      {blank && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.row}>
          {onAdjustHours && (
            <Chip
              icon={LOOKS.adjustment.icon}
              label={t('adjustment.title')}
              onPress={onAdjustHours}
            />
          )}
          {t(`chat.quickReplies.${side}`, {returnObjects: true}).map(reply => (
            <Chip key={reply} label={reply} onPress={() => type(reply)} />
          ))}
        </ScrollView>
      )}
      {photoId ? (
        <View style={[styles.row, styles.extra]}>
          <Photo thumbnail photoId={photoId} ownerId={userId} />
          <Button
            variant="quiet"
            label={t('chat.removePhoto')}
            disabled={saving}
            onPress={() => attach(undefined)}
          />
        </View>
      ) : null}
      {length > limit && (
        <View style={[styles.row, styles.extra]}>
          <View style={styles.fill}>
            <FieldError message={t('chat.tooLong', {limit})} />
          </View>
          <Text variant="caption" color="red">
            {t('common.counter', {length, limit})}
          </Text>
        </View>
      )}
      <View style={[styles.row, styles.bar]}>
        <IconButton
          icon="camera-outline"
          variant="outlined"
          label={t('photos.add')}
          disabled={saving && Boolean(photoId)}
          onPress={() => setPicking(true)}
        />
        <MessageInput text={text} invalid={length > limit} onType={type} />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('chat.send')}
          disabled={blank || saving}
          onPress={send}
        />
      </View>
      <PhotoPicker
        visible={picking}
        onPicked={attach}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom clears the tab bar's raised button.
  composer: {gap: space.xs, paddingTop: space.xs, paddingBottom: space.xl},
  row: {flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg},
  extra: {alignItems: 'center', paddingBottom: space.xs},
  bar: {alignItems: 'flex-end'},
  fill: {flex: 1},
});
