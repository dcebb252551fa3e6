import SystemCalls from '@dayhaul/system-calls';
import {v4 as newId} from 'uuid';
import {z} from 'zod';
import {decode, encodeRow, versionedRow} from '../../storage/rows';
import type {Clock} from '../clock';
import type {Logger} from '../logger';
import type {KeyValueStorage} from '../storage';

const KEY = 'boot';
const bootRow = versionedRow.extend({
  systemId: z.string(),
  bootId: z.string(),
  firstRunMs: z.number(),
});

type Boot = Omit<z.infer<typeof bootRow>, 'v'>;

/**
 * The system's id and time of a boot are the same for every app, so they could
 * track a user, and Apple forbids sending them. Records get a random id in
 * their place, and the time since the app first ran in that boot.
 */
export function createUptime(
  installation: KeyValueStorage,
  log: Logger,
): Clock['uptime'] {
  // One run of the app is certainly one boot, so it counts as one in any doubt.
  const thisRun: Boot = {
    systemId: SystemCalls.bootId(),
    bootId: newId().slice(0, 8),
    firstRunMs: SystemCalls.msSinceBoot(),
  };
  let boot = thisRun;

  async function recallBoot(): Promise<void> {
    const last = decode((await installation.getMany([KEY]))[KEY], bootRow);
    if (
      thisRun.systemId !== '' &&
      last?.systemId === thisRun.systemId &&
      last.firstRunMs <= thisRun.firstRunMs
    ) {
      boot = last;
    } else {
      await installation.setMany({[KEY]: encodeRow(thisRun)});
    }
  }

  recallBoot().catch(error => log.warn('boot not recalled', error));

  return () => ({
    bootId: boot.bootId,
    ms: Math.round(SystemCalls.msSinceBoot() - boot.firstRunMs),
  });
}
