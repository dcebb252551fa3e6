import {SETTINGS_KEY} from '../redux/persistence';
import {remindersSwitched} from '../redux/settingsSlice';
import type {Session} from './session';

/** Written first, since redux-persist would not say that it failed. Rejects with `StorageFailed`. */
export async function switchReminders(
  {outbox, store}: Session,
  remindersOn: boolean,
): Promise<void> {
  const {settings} = store.getState();
  await outbox.storedValues.write(SETTINGS_KEY, {...settings, remindersOn});
  store.dispatch(remindersSwitched(remindersOn));
}
