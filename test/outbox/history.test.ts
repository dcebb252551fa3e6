import {DAY_MS, HOUR_MS, MINUTE_MS, recordsOf} from '@dayhaul/core';
import {beforeEach, describe, expect, test} from 'vitest';
import {RESERVED_SEQ} from '../fakes/device';
import {START_TIME} from '../fakes/clock';
import {ANA, BEN} from '../fakes/ids';
import {soundDisk} from '../fakes/phone';
import {END_DAY, message, otherWork, PAUSE, START_DAY} from '../fakes/taps';
import {offline} from '../fakes/wire';
import {failing, Rig} from './rig';

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
});

const NOTE = 'At the doctor';
const deleteNote = eventId => ({type: 'delete_note', eventId});
const everythingOnDisk = () => [...rig.phone.storage.rows.values()].join();
const idsOnDisk = () =>
  rig.phone.storage.keysWith('/r/').map(key => key.split('/').at(-1));
const recordsOn = ({outbox}) => outbox.view().journeys.flatMap(recordsOf);

async function workDays(count) {
  const days = [];
  while (days.length < count) {
    days.push(await rig.record(START_DAY, END_DAY));
    rig.clock.elapsed += DAY_MS;
  }
  return days;
}

describe('start-up', () => {
  test('reads the last two days, the open day and the entries, and writes no row', async () => {
    rig.setNetwork();
    const days = await workDays(90);
    rig.setNetwork(offline);
    const today = await rig.startDay(3);
    rig.diskCalls = [];

    rig.phone.kill();
    await rig.phone.start();
    const needed = [...days.slice(-2).flat(), ...today];
    const read = rig.diskCalls
      .flatMap(({keys}) => keys)
      .filter(key => key.includes('/r/'));
    expect(new Set(read.map(key => key.split('/').at(-1)))).toEqual(
      new Set(needed),
    );
    expect(rig.diskCalls.filter(({action}) => action !== 'read')).toMatchObject(
      [{action: 'flush'}, {keys: [RESERVED_SEQ]}],
    );

    await rig.outbox.loadJourneys(START_TIME, START_TIME + HOUR_MS);
    expect(rig.shownIds).toEqual([...days[0], ...needed]);
  });
});

describe('deleting a note', () => {
  test('that is pending erases it from the disk, and its text is never sent', async () => {
    const [, noted] = await rig.record(START_DAY, otherWork(NOTE));
    await rig.record(deleteNote(noted));
    expect(everythingOnDisk()).not.toContain(NOTE);
    expect(JSON.stringify(recordsOn(rig))).not.toContain(NOTE);

    await rig.reconnect();
    expect(JSON.stringify(rig.calls)).not.toContain(NOTE);
    expect(rig.server.itemsOf(ANA).map(({payload}) => payload.type)).toEqual([
      'start_day',
      'other',
      'note_deleted',
    ]);
  });

  test("that was sent queues only the deletion, and the server's old copy does not bring it back", async () => {
    const [, noted] = await rig.record(START_DAY, otherWork(NOTE));
    await rig.reconnect();
    rig.setNetwork(offline);
    await rig.record(deleteNote(noted));
    await rig.outbox.adopt(rig.server.itemsOf(ANA));

    expect(rig.status.waiting).toBe(1);
    expect(everythingOnDisk()).not.toContain(NOTE);
  });
});

describe("another phone's records", () => {
  let other: Rig;
  beforeEach(async () => {
    other = await rig.anotherPhone();
  });

  test('merge by id, carry the open day over, and are not sent again', async () => {
    const theirs = await other.startDay(2);
    await rig.outbox.adopt(recordsOn(other));
    await rig.outbox.adopt(recordsOn(other));
    rig.clock.jump(MINUTE_MS);
    const ours = await rig.record(PAUSE);

    await other.reconnect();
    await rig.restart();
    await rig.reconnect();
    expect(rig.shownIds).toEqual([...theirs, ...ours]);
    expect(rig.calls.map(({id}) => id)).toEqual(ours);
  });

  test('can end the day, or erase a note, on this one', async () => {
    const [, noted] = await other.record(START_DAY, otherWork(NOTE));
    await rig.outbox.adopt(recordsOn(other));
    await other.record(deleteNote(noted), {type: 'end_activity'}, END_DAY);
    await rig.outbox.adopt(recordsOn(other));

    expect(everythingOnDisk()).not.toContain(NOTE);
    await expect(rig.record(PAUSE)).rejects.toMatchObject({
      rule: 'no_open_day',
    });
  });
});

test("the server's copy mends a damaged row", async () => {
  const ids = await rig.startDay(2);
  await rig.reconnect();
  rig.damage('/r/', ids[1]);
  await rig.restart();

  await rig.outbox.adopt(rig.server.itemsOf(ANA));
  expect(rig.shownIds).toEqual(ids);
  expect(rig.status.unreadable).toBe(0);
});

describe('pruning', () => {
  async function reopenAfter(days) {
    rig.phone.kill();
    rig.clock.elapsed += days * DAY_MS;
    await rig.restart();
  }

  test('removes sent history past 90 days, with its photos', async () => {
    rig.setNetwork();
    await rig.startDay();
    await rig.recordPhotos();
    await rig.record(END_DAY, message(ANA, 'Old'));
    rig.clock.elapsed += 2 * DAY_MS;
    const kept = await rig.record(START_DAY, END_DAY, message(ANA, 'Newer'));

    await reopenAfter(90);
    expect(idsOnDisk()).toEqual(kept);
    expect(rig.phone.photoFiles.size).toBe(0);
  });

  test("keeps a photo that no row names, as a check may bring another user's record back", async () => {
    const photoId = rig.phone.takePhoto();
    rig.setNetwork();
    await rig.phone.signIn(rig.server.issueToken(BEN));
    await reopenAfter(100);
    expect([...rig.phone.photoFiles.keys()]).toEqual([photoId]);
  });

  test('waits until a restored database has the history back', async () => {
    const restore = rig.server.backUp();
    rig.setNetwork();
    const [ids] = await workDays(1);
    restore();
    rig.setNetwork(offline);
    await reopenAfter(100);

    await rig.reconnect();
    expect(rig.storedIds).toEqual(ids);
    expect(idsOnDisk()).toEqual([]);
  });

  test('takes nothing for a clock that is set ahead', async () => {
    rig.setNetwork();
    const [ids] = await workDays(1);
    rig.clock.jump(100 * DAY_MS);
    await reopenAfter(10);
    expect(idsOnDisk()).toEqual(ids);
  });

  test('keeps an open day, an unsent message and all of a day with anything unsent', async () => {
    const unsent = message(ANA, 'Unsent');
    const ids = await rig.record(START_DAY, END_DAY, START_DAY, unsent);
    await rig.reconnect(rig.refusing(ids[1], ids[3]));

    await reopenAfter(365);
    expect(idsOnDisk()).toEqual(ids);
  });

  test('keeps a record for as long as its entry cannot be removed', async () => {
    const ids = await rig.record(START_DAY, END_DAY);
    rig.disk = (call, perform) =>
      (call.keys[0].includes('/o/') ? failing('remove') : soundDisk)(
        call,
        perform,
      );
    await rig.reconnect();

    await reopenAfter(365);
    expect(idsOnDisk()).toEqual(ids);
  });

  test('leaves no day looking open when it is killed halfway', async () => {
    rig.setNetwork();
    await workDays(1);
    rig.disk = (call, perform) =>
      perform().finally(() => call.action === 'remove' && rig.phone.kill());
    await reopenAfter(365);
    expect(idsOnDisk()).toHaveLength(1);

    rig.disk = soundDisk;
    await rig.restart();
    expect(await rig.record(START_DAY)).toHaveLength(1);
  });
});
