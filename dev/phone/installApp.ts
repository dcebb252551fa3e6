import {AppRegistry} from 'react-native';
import App from '../../App';
import type {Device} from '../../src/device';
import {saveToken} from '../../src/session/savedSession';
import {SessionManager} from '../../src/app/sessionManager';
import type {PhoneStore} from './state';

/** Shows the app as soon as it is not closed. The result starts it without its screens. */
export function installApp(
  device: Device,
  store: PhoneStore,
): () => Promise<SessionManager> {
  let started: Promise<SessionManager> | undefined;
  const startOnce = (): Promise<SessionManager> => (started ??= start());

  async function start(): Promise<SessionManager> {
    const {signInWith} = store.get();
    if (signInWith) {
      await saveToken(device, signInWith);
      store.set({signInWith: null});
    }
    const sessions = new SessionManager(device);
    void sessions.resume();
    return sessions;
  }

  async function show(): Promise<void> {
    const initialProps = {device, sessions: await startOnce()};
    const rootTag = Object.assign(document.createElement('div'), {
      id: 'screen',
    });
    document.body.append(rootTag);
    AppRegistry.registerComponent('Dayhaul', () => App);
    AppRegistry.runApplication('Dayhaul', {rootTag, initialProps});
  }

  if (store.get().appClosed) {
    store.set({inForeground: false});
    const note = Object.assign(document.createElement('p'), {
      className: 'closed-note',
      textContent: 'The app is closed',
    });
    document.body.append(note);
    const stopWaiting = store.subscribe(() => {
      if (!store.get().appClosed) {
        stopWaiting();
        note.remove();
        void show();
      }
    });
  } else {
    void show();
  }
  return startOnce;
}
