import {expect, test, vi} from 'vitest';
import {remindersSwitched} from '../../../src/redux/settingsSlice';
import {until} from './app';
import {dayOf} from './depot';
import {app, depot, driver, startEachSignedIn} from './signedIn';

startEachSignedIn();

async function stopWith40Waiting() {
  app.session.store.dispatch(remindersSwitched(false));
  const ids = await app.recordOffline(...dayOf(40));
  await until(() =>
    [...app.storage.rows.values()].join().includes('"remindersOn":false'),
  );
  await app.stop();
  return {ids, rows: new Map(app.storage.rows)};
}

async function expectEverythingBack(ids) {
  expect(app.state.profile.me.profile.id).toBe(driver.id);
  expect(app.state.settings.remindersOn).toBe(false);
  app.reconnect();
  await app.drained();
  expect(await depot.ledgerOf(driver)).toEqual(ids);
}

/** Has `mishap` befall the first read of a key with this part. */
function onFirstRead(keyPart, mishap) {
  const read = app.storage.getMany.bind(app.storage);
  const befall = vi.fn().mockImplementationOnce(mishap);
  app.storage.getMany = async keys => {
    await (keys.some(key => key.includes(keyPart)) && befall());
    return read(keys);
  };
  return befall;
}

test.each(['/o/', 'cache/profile'])(
  'when reading %s takes 20 s, nothing is overwritten and all 40 items go',
  async keyPart => {
    const {ids, rows} = await stopWith40Waiting();
    const reading = onFirstRead(keyPart, () => app.clock.sleep(20_000));
    // redux-persist keeps time by the global timers.
    vi.useFakeTimers({toFake: ['setTimeout']});
    const opened = app.restart();
    await vi.advanceTimersByTimeAsync(20_000);
    vi.useRealTimers();
    expect(reading).toHaveBeenCalled();
    expect(app.phase).toBe('opening');
    expect(app.storage.rows).toEqual(rows);

    await app.clock.advance(20_000);
    await opened;
    await expectEverythingBack(ids);
  },
);

test.each(['session', '/counter', '/o/', '/r/', 'cache/profile', 'settings'])(
  'when reading %s fails once, nothing is overwritten and Retry sends all 40 items',
  async keyPart => {
    const {ids, rows} = await stopWith40Waiting();
    onFirstRead(keyPart, () => Promise.reject(new Error('Disk error')));
    await app.restart();
    expect(app.phase).toBe('unreadable');
    expect(app.storage.rows).toEqual(rows);

    await app.sessions.resume();
    await expectEverythingBack(ids);
  },
);

test('a keychain that stays unreadable leads to sign-in, with every item kept', async () => {
  const {ids} = await stopWith40Waiting();
  app.secrets.readToken = () => Promise.reject(new Error('Key invalidated'));
  await app.restart();
  expect(app.phase).toBe('unreadable');
  await app.sessions.resume();
  expect(app.phase).toBe('signed_out');

  await app.signIn(driver);
  await expectEverythingBack(ids);
});

test('a setting that met a full disk is written once there is room', async () => {
  const full = vi
    .spyOn(app.storage, 'setMany')
    .mockRejectedValue(new Error('Disk full'));
  app.session.store.dispatch(remindersSwitched(false));
  await until(() => JSON.stringify(full.mock.calls).includes('remindersOn'));
  full.mockRestore();

  const ids = await app.recordOffline(...dayOf(4));
  await app.restart();
  await expectEverythingBack(ids);
});
