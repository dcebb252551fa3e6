import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Secrets} from '../identity';
import type {KeyValueStorage} from '../storage';

const service = 'com.dayhaul.app.session';
const WRITTEN_HERE = 'tokenWrittenHere';

/**
 * The iOS keychain outlives the app and `marks` does not, so a token with no
 * mark beside it belongs to an earlier installation.
 */
export function createSecrets(marks: KeyValueStorage): Secrets {
  async function clearToken(): Promise<void> {
    await resetGenericPassword({service});
  }

  return {
    async readToken() {
      const rows = await marks.getMany([WRITTEN_HERE]);
      if (rows[WRITTEN_HERE] === null) {
        await clearToken();
        return null;
      }
      const entry = await getGenericPassword({service});
      return entry ? entry.password : null;
    },
    async writeToken(token) {
      // The outbox sends from a locked phone, so reading must need no unlock.
      const saved = await setGenericPassword('session', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) {
        throw new Error('The keychain did not store the session');
      }
      await marks.setMany({[WRITTEN_HERE]: 'yes'});
      // The mark is committed, so a disk that cannot flush keeps nobody from working.
      await marks.flush().catch(() => {});
    },
    clearToken,
  };
}
