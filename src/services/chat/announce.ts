import type {Message} from '@dayhaul/core';
import type {Device} from '../../device';
import {i18n} from '../../i18n';

/** One notification for each thread. In the foreground the badges say it instead. */
export function announce(
  {lifecycle, notifications}: Device,
  {
    driverId,
    senderName,
    body,
  }: Pick<Message, 'driverId' | 'senderName' | 'body'>,
): void {
  if (!lifecycle.isInForeground()) {
    void notifications.show({
      id: `chat/${driverId}`,
      title: senderName,
      body: body || i18n.t('photos.photo'),
    });
  }
}
