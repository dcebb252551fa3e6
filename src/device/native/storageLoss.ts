import {v4 as newId} from 'uuid';
import {z} from 'zod';
import {decode, encodeRow, versionedRow} from '../../storage/rows';
import type {Logger} from '../logger';
import type {KeyValueStorage, StorageLosses} from '../storage';
import {clock} from './clock';

const IN_USE = 'storageInUse';
const LOSS = 'storageLoss';
const lossRow = versionedRow.extend({id: z.string(), foundAt: z.number()});

async function read(
  storage: KeyValueStorage,
  key: string,
): Promise<string | null> {
  return (await storage.getMany([key]))[key];
}

async function write(
  storage: KeyValueStorage,
  key: string,
  fields: object = {},
): Promise<void> {
  await storage.setMany({[key]: encodeRow(fields)});
  await storage.flush();
}

/**
 * Android deletes a database that it finds corrupt, and tells nobody. So both
 * databases carry a mark, and `storage` without its own has been emptied.
 */
export function watchForStorageLoss(
  storage: KeyValueStorage,
  installation: KeyValueStorage,
  log: Logger,
): StorageLosses {
  async function compareMarks(): Promise<void> {
    const wasInUse = await read(installation, IN_USE);
    if (!(await read(storage, IN_USE))) {
      if (wasInUse && !(await read(installation, LOSS))) {
        log.info('storage found emptied');
        await write(installation, LOSS, {id: newId(), foundAt: clock.now()});
      }
      await write(storage, IN_USE);
    }
    // Last, so that a first launch that is cut short does not look like a loss.
    if (!wasInUse) {
      await write(installation, IN_USE);
    }
  }

  const compared = compareMarks().catch(error =>
    log.warn('storage not checked for loss', error),
  );

  return {
    async unreported() {
      await compared;
      return decode(await read(installation, LOSS), lossRow) ?? null;
    },
    markReported: () => installation.removeMany([LOSS]),
  };
}
