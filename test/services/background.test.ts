import {HOUR_MS, MINUTE_MS} from '@dayhaul/core';
import {describe, expect, test} from 'vitest';
import {runBackgroundJob} from '../../src/app/backgroundJob';
import {ANA, BEN} from '../fakes/ids';
import {END_DAY, START_DAY} from '../fakes/taps';
import {Rig} from '../outbox/rig';
import {openCab} from './cab';

async function onDuty() {
  const cab = await openCab();
  await cab.tap(START_DAY);
  return cab;
}

/** The system starts the app with no screen, and kills it as soon as the job is done. */
async function runJob({phone, clock}) {
  phone.inForeground = false;
  void phone.start();
  const job = runBackgroundJob(phone.sessions).then(() => phone.kill());
  await clock.advance(1000);
  await job;
}

describe('the background job', () => {
  test('gives up without signal, and sends everything with it', async () => {
    const cab = await onDuty();
    const photoId = cab.phone.takePhoto();
    await cab.tap({type: 'message', driverId: ANA, body: '', photoId}, END_DAY);
    const ids = cab.outbox.entries().map(({id}) => id);
    cab.phone.kill();
    await runJob(cab);
    cab.online = true;
    await runJob(cab);
    expect([...cab.server.ledger.keys()]).toEqual(ids.map(id => ANA + id));
    expect([...cab.server.photos.keys()]).toEqual([photoId]);
  });

  test('completes a queued logout, and then has nothing to do', async () => {
    const cab = await onDuty();
    await cab.tap(END_DAY, {type: 'logout'});
    cab.phone.kill();
    cab.online = true;
    await runJob(cab);
    expect(cab.phone.secrets.token).toBeNull();
    await runJob(cab);
  });
});

test('background time is held while records wait', async () => {
  const cab = await onDuty();
  expect(cab.phone.timeRequests).toBe(1);
  cab.online = true;
  await cab.clock.advance(MINUTE_MS);
  expect(cab.phone.timeRequests).toBe(0);
});

test('background time lasts through the check that tells the office that the day is complete', async () => {
  const rig = await Rig.signedIn();
  await rig.startDay();
  await rig.reconnect();
  rig.setNetwork(rig.slow(1000));
  await rig.record(END_DAY);
  await rig.clock.advance(1200);
  expect(rig.status).toMatchObject({waiting: 0, checking: true});
  expect(rig.phone.timeRequests).toBe(1);
  await rig.clock.advance(MINUTE_MS);
  expect(rig.phone.timeRequests).toBe(0);
});

describe('the warning that tracking has stopped', () => {
  const WARNING = 'Dayhaul has stopped';

  test('does not come while the app runs, with fixes or without, nor after the day', async () => {
    const cab = await onDuty();
    cab.online = true;
    cab.phone.setForeground(false);
    await cab.clock.advance(HOUR_MS);
    await cab.tap(END_DAY);
    cab.phone.kill();
    await cab.clock.advance(HOUR_MS);
    expect(cab.tray).toEqual([]);
  });

  test('comes after a kill, whatever the job does, and goes when the app is opened', async () => {
    const cab = await onDuty();
    cab.phone.kill();
    await cab.clock.advance(5 * MINUTE_MS);
    await runJob(cab);
    await cab.clock.advance(5 * MINUTE_MS);
    await runJob(cab);
    expect(cab.tray).toEqual([WARNING]);
    await cab.restart();
    await cab.toForeground();
    expect(cab.tray).toEqual([]);
  });

  test('does not come when the system brings tracking back by itself', async () => {
    const cab = await onDuty();
    cab.phone.setForeground(false);
    await cab.restart(MINUTE_MS);
    await cab.passBy({lat: 52, lng: 13});
    await cab.clock.advance(HOUR_MS);
    expect([cab.service, cab.tray]).toEqual(['Your day is running', []]);
  });

  function setClock(cab, ms: number): Promise<void> {
    cab.clock.jump(ms);
    cab.phone.moveAlarmsWithClock();
    return cab.clock.advance();
  }

  test('is withdrawn at once when a clock that is set ahead fires it, and still comes after a kill', async () => {
    const cab = await onDuty();
    cab.phone.setForeground(false);
    await setClock(cab, 3 * HOUR_MS);
    expect(cab.tray).not.toContain(WARNING);
    await cab.clock.advance(HOUR_MS);
    expect(cab.tray).not.toContain(WARNING);

    cab.phone.kill();
    await cab.clock.advance(10 * MINUTE_MS);
    expect(cab.tray).toContain(WARNING);
  });

  test('comes on time after a kill, although the clock was set back', async () => {
    const cab = await onDuty();
    cab.phone.setForeground(false);
    await setClock(cab, -3 * HOUR_MS);
    await cab.passBy({lat: 52, lng: 13});

    cab.phone.kill();
    await cab.clock.advance(10 * MINUTE_MS);
    expect(cab.tray).toContain(WARNING);
  });
});

test("another driver's sign-in leaves the first one's reminder of unsent records", async () => {
  const cab = await onDuty();
  await cab.tap(END_DAY);
  await cab.expireSession();
  cab.online = true;
  await cab.phone.signIn(cab.server.issueToken(BEN));
  await cab.clock.advance(HOUR_MS);
  expect(cab.tray).toEqual(['Records are waiting to be sent']);
});

test('the office hears once that the storage was emptied', async () => {
  const cab = await openCab();
  const loss = {id: cab.phone.newId(), foundAt: cab.clock.now()};
  cab.online = true;
  // The second time is as after a kill before the loss was marked as reported.
  for (let launches = 0; launches < 2; launches++) {
    cab.phone.storageLoss = loss;
    await cab.restart();
    await cab.clock.advance(MINUTE_MS);
  }
  expect([...cab.server.ledger.keys()]).toEqual([ANA + loss.id]);
  expect(JSON.stringify([...cab.server.ledger])).toContain('found damaged');
  expect(cab.phone.storageLoss).toBeNull();
});
