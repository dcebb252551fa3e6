import {beforeEach, describe, expect, test} from 'vitest';
import {StorageFailed} from '../../src/storage/disk';
import {ANA} from '../fakes/ids';
import {soundDisk} from '../fakes/phone';
import {checklist, END_DAY, LOGOUT, PAUSE} from '../fakes/taps';
import {offline} from '../fakes/wire';
import {failing, Rig} from './rig';

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
  await rig.startDay();
});

const photoFiles = () => [...rig.phone.photoFiles.keys()];

/** As in SQLite, not even a row can be removed until a file has gone. */
function fillDisk() {
  const filesWhenFull = rig.phone.photoFiles.size;
  rig.disk = (call, perform) =>
    rig.phone.photoFiles.size < filesWhenFull ||
    (call.action === 'remove' &&
      !call.keys.some(key => rig.phone.storage.rows.has(key)))
      ? perform()
      : failing('write', 'remove')(call, perform);
}

describe('a nearly full phone', () => {
  test('gives up its oldest sent photos and its copy of the chat for a record', async () => {
    await rig.recordPhotos(20);
    await rig.clock.advance(1000);
    const newer = await rig.recordPhotos();
    await rig.reconnect();
    rig.setNetwork(offline);
    await rig.phone.session.storedValues.write('cache/thread/ana', []);
    fillDisk();

    const [id] = await rig.record(PAUSE);
    expect(rig.phone.storage.keysWith('cache/thread')).toEqual([]);
    await rig.restart();
    expect(rig.outbox.entries()).toMatchObject([{id}]);
    expect(photoFiles()).toEqual(newer.photoIds);
    expect(rig.phone.state.profile.me).not.toBeNull();
  });

  test('is not suspected when only a read fails', async () => {
    const {photoIds} = await rig.recordPhotos();
    const form = {...checklist(rig.journeyId), id: rig.phone.newId()};
    await rig.record(form);
    await rig.reconnect();
    rig.disk = (call, perform) => {
      rig.disk = soundDisk;
      return failing('read')(call, perform);
    };

    expect(await rig.record(form)).toEqual([form.id]);
    expect(photoFiles()).toEqual(photoIds);
  });

  test('keeps every photo that the server is not known to hold', async () => {
    const refused = await rig.recordPhotos();
    await rig.reconnect(rig.refusing(...refused.photoIds));
    await rig.outbox.leaveWithSupervisor(refused.id);
    await rig.clock.advance();
    expect(rig.status.waiting).toBe(0);

    rig.setNetwork(offline);
    await rig.recordPhotos();
    // This one is sent, but its entry stays on disk and will ask for it after a restart.
    rig.disk = failing('remove');
    await rig.reconnect();
    rig.setNetwork(offline);
    await rig.recordPhotos();
    rig.phone.takePhoto();
    fillDisk();

    await expect(rig.record(PAUSE)).rejects.toThrow(StorageFailed);
    expect(photoFiles()).toHaveLength(4);
  });

  test('makes room to leave a failed item with the supervisor, which a logout waits for', async () => {
    await rig.recordPhotos();
    const refused = await rig.recordPhotos();
    await rig.record(END_DAY, LOGOUT);
    await rig.reconnect(rig.refusing(refused.id));
    fillDisk();

    await rig.outbox.leaveWithSupervisor(refused.id);
    await rig.clock.advance();
    expect(rig.phone.lastSessionEnd).toBe('signed_out');
  });

  test('makes room for a sign-in', async () => {
    await rig.recordPhotos();
    await rig.reconnect();
    fillDisk();
    await rig.signIn();
    expect(photoFiles()).toEqual([]);
  });
});

test('logout works with a full disk, after the records, and says that a kill would undo it', async () => {
  await rig.record(END_DAY);
  rig.disk = failing('write');
  await rig.record(LOGOUT);
  expect(rig.status).toMatchObject({logoutQueued: true, logoutUnsaved: true});
  await rig.reconnect();
  expect(rig.server.itemsOf(ANA).map(({kind}) => kind)).toEqual([
    'event',
    'event',
    'logout',
  ]);
  expect(rig.phone.lastSessionEnd).toBe('signed_out');
});

test('a record whose flush fails stands once, with a warning until a flush works', async () => {
  const form = {...checklist(rig.journeyId), id: rig.phone.newId()};
  rig.disk = failing('flush');
  await rig.record(form, form, PAUSE, PAUSE);
  expect(rig.status).toMatchObject({waiting: 3, unflushed: true});
  await rig.restart();
  expect(rig.status).toMatchObject({waiting: 3, unflushed: true});

  rig.disk = soundDisk;
  await rig.restart();
  expect(rig.status).toMatchObject({waiting: 3, unflushed: false});
});
