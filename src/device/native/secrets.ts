import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Secrets} from '../identity';
import type {KeyValueStorage} from '../storage';

const SESSION = 'session';
const WRITTEN_HERE = 'tokenWrittenHere';

const serviceOf = (name: string): string => `com.dayhaul.app.${name}`;

async function read(name: string): Promise<string | null> {
  const entry = await getGenericPassword({service: serviceOf(name)});
  return entry ? entry.password : null;
}

async function write(name: string, value: string): Promise<void> {
  // The outbox sends from a locked phone, so reading must need no unlock.
  const saved = await setGenericPassword(name, value, {
    service: serviceOf(name),
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!saved) {
    throw new Error(`The keychain did not store ${name}`);
  }
}

/**
 * The iOS keychain outlives the app and `marks` does not, so a token with no
 * mark beside it belongs to an earlier installation.
 */
export function createSecrets(marks: KeyValueStorage): Secrets {
  async function clearToken(): Promise<void> {
    await resetGenericPassword({service: serviceOf(SESSION)});
  }

  return {
    async readToken() {
      const rows = await marks.getMany([WRITTEN_HERE]);
      if (rows[WRITTEN_HERE] === null) {
        await clearToken();
        return null;
      }
      return read(SESSION);
    },
    async writeToken(token) {
      await write(SESSION, token);
      await marks.setMany({[WRITTEN_HERE]: 'yes'});
      // The mark is committed, so a disk that cannot flush keeps nobody from working.
      await marks.flush().catch(() => {});
    },
    clearToken,
    readReservedSeq: async installId =>
      Number(await read(`seq.${installId}`)) || null,
    writeReservedSeq: (installId, seq) => write(`seq.${installId}`, `${seq}`),
  };
}
