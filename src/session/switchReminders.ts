import {SETTINGS_KEY} from '../redux/persistence';
import {remindersSwitched} from '../redux/settingsSlice';
import type {Session} from './session';

/** Written first, since redux-persist would not say that it failed. Rejects with `StorageFailed`. */
export async function switchReminders(
  {store, storedValues}: Session,
  remindersOn: boolean,
): Promise<void> {
  const {settings} = store.getState();
  await storedValues.write(SETTINGS_KEY, {...settings, remindersOn});
  store.dispatch(remindersSwitched(remindersOn));
}
