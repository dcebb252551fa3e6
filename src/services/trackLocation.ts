import type {Fix} from '@dayhaul/core';
import type {Cancel} from '../device';
import {describeNotice} from '../i18n/describeNotice';
import {fixTaken, locationGrantRead} from '../redux/locationSlice';
import {selectOpenJourney} from '../redux/selectors';
import type {RootState} from '../redux/store';
import type {Session} from '../session/session';
import {cancelAll} from '../utils/cancelAll';
import {Geofence} from './geofence';
import {watch} from './watch';

const takesFixes = (state: RootState): boolean =>
  state.location.granted === true &&
  (state.location.startingDay || selectOpenJourney(state) !== null);

/** Takes fixes from the start of a day to its end, and at no other time. */
export function trackLocation(session: Session): Cancel {
  const {device, store, outbox} = session;
  const geofence = new Geofence(session);

  async function readGrant(): Promise<void> {
    const granted = await device.permissions.isGranted('location');
    store.dispatch(locationGrantRead(granted));
  }

  function takeFix(fix: Fix): void {
    store.dispatch(fixTaken(fix));
    void geofence.follow(fix);
    // Timers stall in the background, while fixes keep coming.
    outbox.sendIfDue();
  }

  function showUnsaved(): Cancel {
    const notice = describeNotice('crossingUnsaved');
    void device.notifications.show(notice);
    return () => device.notifications.dismiss(notice.id);
  }

  void readGrant();
  void geofence.follow(null);
  return cancelAll(
    watch(
      store,
      state => state.location.crossingRefused,
      refused => refused && showUnsaved(),
    ),
    // While away, the driver may have changed the permission or freed up storage.
    device.lifecycle.subscribe(inForeground => {
      if (inForeground) {
        void readGrant();
        void geofence.follow(null);
      }
    }),
    watch(
      store,
      takesFixes,
      wanted => wanted && device.location.watch(takeFix),
    ),
  );
}
