import type {Cancel} from '../../device';
import {selectDrivers} from '../../redux/boardSelectors';
import type {Session} from '../../session/session';
import {cancelAll} from '../../utils/cancelAll';
import {watch} from '../watch';
import {announce, withdrawAnnouncement} from './announce';

/** Goes by the board's counts, so that it also covers what the socket missed and what a colleague has read. */
export function announceBoard({device, store}: Session): Cancel {
  let unreadBefore: Map<string, number> | undefined;
  return cancelAll(
    watch(store, selectDrivers, drivers => {
      for (const {driverId, fullName, unread, lastUnread} of drivers ?? []) {
        const before = unreadBefore?.get(driverId) ?? 0;
        if (unreadBefore && unread > before) {
          announce(device, {
            driverId,
            senderName: fullName,
            body: lastUnread?.body ?? '',
          });
        } else if (unread === 0 && before > 0) {
          withdrawAnnouncement(device, driverId);
        }
      }
      unreadBefore =
        drivers && new Map(drivers.map(row => [row.driverId, row.unread]));
    }),
    () =>
      unreadBefore?.forEach(
        (unread, driverId) =>
          unread > 0 && withdrawAnnouncement(device, driverId),
      ),
  );
}
