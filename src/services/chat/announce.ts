import type {Message} from '@dayhaul/core';
import type {Device} from '../../device';
import {i18n} from '../../i18n';
import {describeMessage} from '../../i18n/describeAdjustment';

const noticeIdOf = (driverId: string): string => `chat/${driverId}`;

/** One notification for each thread. In the foreground the badges say it instead. */
export function announce(
  {lifecycle, notifications}: Device,
  message: Pick<Message, 'driverId' | 'senderName' | 'body' | 'adjustment'>,
): void {
  if (!lifecycle.isInForeground()) {
    void notifications.show({
      id: noticeIdOf(message.driverId),
      title: message.senderName,
      body: describeMessage(message) || i18n.t('photos.photo'),
    });
  }
}

/** For when the thread has been read, and for the session's end, since the next user must not see it. */
export function withdrawAnnouncement(
  {notifications}: Device,
  driverId: string,
): void {
  void notifications.dismiss(noticeIdOf(driverId));
}
