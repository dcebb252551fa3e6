import type {Cancel} from '../device';
import {i18n} from '../i18n';
import {formatDateAndTime} from '../i18n/format';
import {selectTimezone} from '../redux/selectors';
import type {Session} from '../session/session';

/**
 * Tells the office that this phone's storage was emptied. It does so in the
 * driver's chat, which is where missing hours are put right.
 */
export function reportStorageLoss(session: Session): Cancel {
  report(session).catch(error =>
    session.device.log.warn('storage loss not reported', error),
  );
  return () => {};
}

async function report({device, store, userId, record}: Session): Promise<void> {
  const loss = await device.storageLosses.unreported();
  if (!loss) {
    return;
  }
  // A supervisor has read it on Sign-in.
  if (store.getState().profile.me?.profile.role === 'driver') {
    const body = i18n.t('storage.lossReport', {
      model: (await device.identity.describe()).model,
      time: formatDateAndTime(loss.foundAt, selectTimezone(store.getState())),
    });
    await record({type: 'message', id: loss.id, driverId: userId, body});
  }
  await device.storageLosses.markReported();
}
