import {SLICE_KEYS} from '../redux/persistence';
import {remindersSwitched} from '../redux/settingsSlice';
import type {Session} from './session';

/** Written first, since redux-persist would not say that it failed. Rejects with `StorageFailed`. */
export async function switchReminders(
  {store, storedValues}: Session,
  remindersOn: boolean,
): Promise<void> {
  const {settings} = store.getState();
  await storedValues.write(SLICE_KEYS.settings, {...settings, remindersOn});
  store.dispatch(remindersSwitched(remindersOn));
}
