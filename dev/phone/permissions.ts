import type {PermissionName, Permissions} from '../../src/device';
import type {PermissionSetting, PhoneStore} from './state';

export interface SettablePermissions extends Permissions {
  /** As in the phone's settings: the user leaves the app and comes back. */
  change(name: PermissionName, setting: PermissionSetting): void;
}

export function createPermissions(store: PhoneStore): SettablePermissions {
  const set = (name: PermissionName, setting: PermissionSetting): void =>
    store.set({permissions: {...store.get().permissions, [name]: setting}});

  return {
    isGranted: async name => store.get().permissions[name] === 'granted',
    async request(name) {
      const setting = store.get().permissions[name];
      const answer = setting === 'ask' ? 'granted' : setting;
      set(name, answer);
      return answer;
    },
    openSettings: async () => store.set({settingsOpened: true}),
    change(name, setting) {
      const {inForeground} = store.get();
      store.set({inForeground: false});
      set(name, setting);
      store.set({inForeground, settingsOpened: false});
    },
  };
}
