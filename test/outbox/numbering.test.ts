import {DAY_MS, HOUR_MS} from '@dayhaul/core';
import {beforeEach, expect, test, vi} from 'vitest';
import {selectTotalsOf} from '../../src/redux/journeySelectors';
import {soundDisk} from '../fakes/device';
import {ANA} from '../fakes/ids';
import {replaceContents} from '../fakes/replaceContents';
import {checklist, END_ACTIVITY, END_DAY, PAUSE} from '../fakes/taps';
import {offline} from '../fakes/wire';
import {failing, Rig} from './rig';

let rig: Rig;
let made: string[];
beforeEach(async () => {
  rig = await Rig.signedIn();
  made = await rig.startDay();
});

/** Gives what takes the storage back to this moment. */
function backUpStorage(): () => void {
  const rows = new Map(rig.phone.storage.rows);
  return () => replaceContents(rig.phone.storage.rows, rows);
}

function backUpKeychain(): () => void {
  const seqs = new Map(rig.phone.secrets.reservedSeqs);
  return () => replaceContents(rig.phone.secrets.reservedSeqs, seqs);
}

/** Three hours with signal, of which the second is a pause. */
async function workAndPause(): Promise<void> {
  await rig.reconnect();
  for (const tap of [PAUSE, END_ACTIVITY]) {
    await rig.clock.advance(HOUR_MS);
    made.push(...(await rig.record(tap)));
  }
  await rig.clock.advance(HOUR_MS);
}

/** The driver ends the day before any check has told the phone what it lost. */
async function endDayOfflineAfter(...mishaps: (() => void)[]): Promise<void> {
  rig.phone.kill();
  mishaps.forEach(happen => happen());
  rig.setNetwork(offline);
  await rig.restart();
  made.push(...(await rig.record(END_DAY)));
  await rig.reconnect();
}

const setClock = (ms: number) => () => rig.clock.jump(ms);
const reboot = () => rig.clock.reboot();
const shownTaps = () => rig.shownIds.filter(id => made.includes(id));
const totals = () =>
  selectTotalsOf(rig.phone.state, ANA)(['2026-03-02'], rig.clock.now())[0];

test.each([
  ['into the lost pause', 1.5 * HOUR_MS],
  ['to before the day', 5 * HOUR_MS],
])(
  'a day keeps its order and minutes after a rollback, with the clock set back %s',
  async (_, ms) => {
    const rollBack = backUpStorage();
    await workAndPause();
    await endDayOfflineAfter(rollBack, setClock(-ms));

    expect(shownTaps()).toEqual(made);
    expect(totals()).toMatchObject({workedMin: 120, breakMin: 60});
  },
);

test('so does one whose lost records were made with the clock ahead', async () => {
  const rollBack = backUpStorage();
  rig.clock.jump(100 * DAY_MS);
  await rig.restart();
  await workAndPause();
  await endDayOfflineAfter(rollBack, setClock(-100 * DAY_MS));

  expect(shownTaps()).toEqual(made);
  expect(totals()).toMatchObject({workedMin: 120, breakMin: 60});
});

test('the order holds when the phone also restarts, before the lost records and after them', async () => {
  const rollBack = backUpStorage();
  reboot();
  await rig.restart();
  await workAndPause();
  await endDayOfflineAfter(rollBack, reboot, setClock(-5 * HOUR_MS));

  expect(shownTaps()).toEqual(made);
});

test.each([
  ['the clock is set back', setClock(-5 * HOUR_MS)],
  ['the phone restarts', reboot],
])(
  'a day keeps its order and minutes when the keychain goes back too, and %s',
  async (_, mishap) => {
    const rollBacks = [backUpStorage(), backUpKeychain()];
    await rig.clock.advance(HOUR_MS);
    await rig.restart();
    await workAndPause();
    await endDayOfflineAfter(...rollBacks, mishap);

    expect(shownTaps()).toEqual(made);
    expect(totals()).toMatchObject({workedMin: 180, breakMin: 60});
  },
);

test.each(['readReservedSeq', 'writeReservedSeq'] as const)(
  'the order holds when %s fails at every launch, and works at the first save',
  async call => {
    const keychain = vi.spyOn(rig.phone.secrets, call);
    const failOnce = () => keychain.mockRejectedValueOnce(new Error('Busy'));
    const rollBack = backUpStorage();
    await rig.clock.advance(HOUR_MS);
    failOnce();
    await rig.restart();
    await workAndPause();
    await endDayOfflineAfter(rollBack, reboot, setClock(-DAY_MS), failOnce);

    expect(shownTaps()).toEqual(made);
  },
);

test('a keychain that keeps failing stops no record', async () => {
  const broken = () => Promise.reject(new Error('Key invalidated'));
  rig.phone.secrets.readReservedSeq = broken;
  rig.phone.secrets.writeReservedSeq = broken;
  await rig.restart();
  await workAndPause();

  expect(rig.storedIds).toEqual(made);
});

test('saves leave the keychain alone until the reserved numbers run out', async () => {
  const write = vi.spyOn(rig.phone.secrets, 'writeReservedSeq');
  const taps = (count: number) => Array(count).fill(checklist(rig.journeyId));
  await rig.record(...taps(990));
  expect(write).not.toHaveBeenCalled();

  const rollBack = backUpStorage();
  made.push(...(await rig.record(...taps(20))));
  expect(write).toHaveBeenCalledOnce();
  await rig.reconnect();
  await endDayOfflineAfter(rollBack, reboot, setClock(-HOUR_MS));
  expect(shownTaps()).toEqual(made);
});

test('after a launch, the counter is written by the first save that works, and by no later one', async () => {
  await rig.restart();
  rig.disk = failing('write');
  await expect(rig.record(PAUSE)).rejects.toThrow('Storage failed');
  rig.disk = soundDisk;
  rig.diskCalls = [];
  await workAndPause();

  const saves = rig.diskCalls
    .map(({rows = {}}) => Object.keys(rows).join())
    .filter(keys => keys.includes('/r/'));
  expect(saves.map(keys => keys.includes('/counter'))).toEqual([true, false]);
});
