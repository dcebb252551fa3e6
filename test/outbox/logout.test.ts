import {DAY_MS, recordsOf} from '@dayhaul/core';
import {beforeEach, expect, test} from 'vitest';
import {never} from '../fakes/clock';
import {ANA, BEN} from '../fakes/ids';
import {END_DAY, LOGOUT, message, START_DAY} from '../fakes/taps';
import {envelopeOf, offline, portalPage} from '../fakes/wire';
import {Rig} from './rig';

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
});

const storedKinds = () => rig.server.itemsOf(ANA).map(({kind}) => kind);
const recordRows = () => rig.phone.storage.keysWith(`${ANA}/r/`);

async function untilLogoutLeaves() {
  for (let step = 0; step < 500 && rig.calls.length === 0; step++) {
    await rig.clock.advance(10);
  }
}

test('logout is blocked while a day is open', async () => {
  await expect(rig.record(START_DAY, LOGOUT)).rejects.toMatchObject({
    rule: 'day_still_open',
  });
});

test('a logout outlives a restart and goes last, behind later records too', async () => {
  const {token} = rig.phone.secrets;
  await rig.record(START_DAY, END_DAY, LOGOUT, message(ANA, 'Bye'));
  await rig.restart();
  expect(rig.status).toMatchObject({logoutQueued: true, waiting: 3});

  await rig.reconnect();
  expect(storedKinds()).toEqual(['event', 'event', 'message', 'logout']);
  expect(rig.server.accepts(token)).toBe(false);
  expect(rig.phone.secrets.token).toBeNull();
});

test("it clears the session and that user's sent history, and nothing else", async () => {
  rig.phone.storage.rows.set(`u/${BEN}/counter`, 'his');
  const bensPhoto = rig.phone.takePhoto();
  await rig.phone.session.storedValues.write('cache/profile', 'Ana');
  await rig.phone.session.storedValues.write('draft/message', 'Half typed');
  await rig.startDay();
  await rig.recordPhotos();
  await rig.record(END_DAY, LOGOUT);

  await rig.reconnect();
  expect(rig.phone.lastSessionEnd).toBe('signed_out');
  expect([...rig.phone.photoFiles.keys()]).toEqual([bensPhoto]);
  expect(new Set(rig.phone.storage.rows.keys())).toEqual(
    new Set([
      `u/${ANA}/m/state/settings`,
      `u/${BEN}/counter`,
      `u/${ANA}/m/draft/message`,
      `u/${ANA}/counter`,
      `u/${ANA}/m/state/lastSuccess`,
    ]),
  );
});

test('it also clears a day that is open on another phone', async () => {
  const other = await rig.anotherPhone();
  await other.startDay(2);
  await rig.record(LOGOUT);
  await rig.outbox.adopt(recordsOf(other.outbox.view().journeys[0]));

  await rig.reconnect();
  expect(recordRows()).toEqual([]);
});

test('a logout whose answer is lost is completed by the 401 on its resend', async () => {
  await rig.record(START_DAY, END_DAY);
  await rig.reconnect();
  rig.setNetwork(call => rig.server.answer(call).then(never));
  await rig.record(LOGOUT);

  rig.setNetwork();
  await rig.clock.advance(20_000);
  expect(rig.phone.lastSessionEnd).toBe('signed_out');
  expect(recordRows()).toEqual([]);
});

test.each([
  ['has', false],
  ['lacks', true],
])(
  'a logout that was checked before a restore clears nothing, when the backup %s the session',
  async (_, signsInAgain) => {
    const restore = rig.server.backUp();
    rig.setNetwork();
    if (signsInAgain) {
      await rig.signIn();
    }
    const ids = await rig.record(START_DAY, END_DAY);
    rig.setNetwork(call => {
      if (envelopeOf(call)?.kind === 'logout') {
        restore();
      }
      return rig.server.answer(call);
    });
    await rig.record(LOGOUT);
    expect(recordRows()).toHaveLength(2);
    expect(rig.phone.lastSessionEnd).toBe('expired');

    await rig.signIn();
    expect(rig.storedIds.slice(-2)).toEqual(ids);
  },
);

test('a logout that has arrived is finished after a loss of signal and a restart', async () => {
  await rig.record(START_DAY, END_DAY, LOGOUT);
  await rig.reconnect(call =>
    (storedKinds().includes('logout') ? offline : rig.server.answer)(call),
  );

  rig.setNetwork();
  await rig.restart();
  expect(rig.phone.lastSessionEnd).toBe('signed_out');
  expect(recordRows()).toEqual([]);
});

test('killed with a photo uploading and a logout queued, the app sends the photo and then the logout', async () => {
  await rig.startDay();
  const {photoIds} = await rig.recordPhotos();
  await rig.reconnect(call =>
    call.route === 'photo' ? never() : rig.server.answer(call),
  );
  const [, logoutId] = await rig.record(END_DAY, LOGOUT);
  expect(storedKinds()).not.toContain('logout');

  rig.setNetwork();
  await rig.restart();
  expect(rig.calls.map(({id}) => id)).toEqual([...photoIds, logoutId]);
  expect(rig.phone.lastSessionEnd).toBe('signed_out');
});

test('a failed item holds the logout until it is handed over', async () => {
  const [id] = await rig.record(START_DAY, END_DAY, LOGOUT);
  await rig.reconnect(rig.refusing(id));
  await rig.clock.advance(DAY_MS);
  expect(rig.status).toMatchObject({logoutQueued: true, failed: 1});

  await rig.outbox.leaveWithSupervisor(id);
  await rig.clock.advance();
  expect(rig.phone.lastSessionEnd).toBe('signed_out');
});

test('signing out past failed and unreadable items keeps them for the next sign-in', async () => {
  const [tooLarge, damaged, sent] = await rig.record(
    ...['Too large', 'Damaged', 'Sent'].map(body => message(ANA, body)),
    LOGOUT,
  );
  rig.damage('/r/', damaged);
  rig.phone.session.socket.disconnect();
  await rig.reconnect(async call =>
    call.id === tooLarge ? portalPage(413) : rig.server.answer(call),
  );
  await rig.outbox.signOutLeavingRest();
  await rig.clock.advance();
  expect(rig.phone.lastSessionEnd).toBe('signed_out');
  expect(rig.phone.storage.keysWith(sent)).toEqual([]);

  await rig.signIn();
  expect(rig.states).toEqual(['failed', 'unreadable']);
  expect(recordRows()).toHaveLength(2);
});

test('"Stay signed in" cancels the logout and its retries, for good', async () => {
  await rig.record(LOGOUT);
  await rig.outbox.staySignedIn();
  expect(rig.status).toMatchObject({
    logoutQueued: false,
    holdUp: null,
    nextTryAt: null,
  });

  rig.setNetwork();
  await rig.restart();
  expect(rig.calls).toEqual([]);
});

test('a late answer to a cancelled logout opens sign-in and deletes nothing', async () => {
  await rig.record(START_DAY, END_DAY);
  await rig.reconnect();
  rig.setNetwork(rig.slow(1_000));
  await rig.record(LOGOUT);
  await untilLogoutLeaves();
  await rig.outbox.staySignedIn();
  const [savedSince] = await rig.record(START_DAY);

  await rig.clock.advance(1_000);
  expect(rig.phone.lastSessionEnd).toBe('expired');
  expect(recordRows()).toHaveLength(3);

  rig.setNetwork();
  await rig.signIn();
  expect(rig.storedIds.at(-1)).toBe(savedSince);
});

test('a record still being written when the logout is answered is kept', async () => {
  rig.setNetwork(rig.slow(100));
  await rig.record(LOGOUT);
  await untilLogoutLeaves();
  rig.disk = (_, perform) => rig.clock.sleep(200).then(perform);
  const saving = rig.outbox.record(message(ANA, 'One more thing'));

  await rig.clock.advance(5_000);
  const [{id}] = await saving;
  expect(rig.phone.session).toBeNull();
  expect(rig.phone.storage.keysWith(id)).toHaveLength(2);
});
