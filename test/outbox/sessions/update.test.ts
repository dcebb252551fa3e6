import {readFile} from 'node:fs/promises';
import {recordsOf} from '@dayhaul/core';
import {beforeAll, expect, test} from 'vitest';
import {z} from 'zod';
import {jpegOf} from '../../fakes/wire';
import {until} from './app';
import {openDepot} from './depot';

let depot;
beforeAll(async () => {
  depot = await openDepot();
  return depot.server.stop;
});

// A fixture is never edited: each release that changes a format adds its own.
test('after an update that moves its folder, the app opens what 1.0.0 stored and sends it all', async () => {
  const {app, driver} = await depot.newDriver();
  const text = await readFile(
    new URL('../../fixtures/phone-1.0.0.json', import.meta.url),
    'utf8',
  );
  const {rows, photoIds, waiting} = JSON.parse(
    text.replaceAll(JSON.parse(text).userId, driver.id),
  );
  await app.storage.setMany(rows);
  photoIds.forEach(id => app.photoFiles.set(id, jpegOf(id)));
  app.secrets.token = driver.token;
  app.clock.jump(Date.parse('2026-03-03T12:00:00Z') - app.clock.now());
  app.signal.set('none');

  await app.restart();
  const {outbox} = app.session;
  expect(app.state.profile.me).toMatchObject({
    profile: {fullName: 'Ana Silva'},
    vehicles: [{plate: 'B-DH 204'}],
  });
  expect(app.state.settings.remindersOn).toBe(false);
  expect(
    await app.session.storedValues.read(`draft/chat/${driver.id}`, z.unknown()),
  ).toMatchObject({
    values: {text: 'Back at'},
  });
  await outbox.loadJourneys(0, Infinity);
  expect(app.state.outbox.journeys.flatMap(recordsOf)).toHaveLength(13);
  expect(await outbox.readOwnMessages(driver.id)).toHaveLength(2);
  expect(outbox.entries()).toMatchObject(waiting);
  expect(app.status).toMatchObject({
    logoutQueued: true,
    unreadable: 0,
    lastSuccessAt: expect.any(Number),
  });

  app.reconnect();
  const inOrderMade = Object.keys(rows)
    .filter(key => key.includes('/r/'))
    .map(key => JSON.parse(rows[key]))
    .sort((a, b) => a.seq - b.seq)
    .map(({id}) => id);
  await until(() => app.phase === 'signed_out');
  expect(await depot.ledgerOf(driver)).toEqual([
    // This server is new to the phone, so it is given the earlier and the refused records too.
    ...inOrderMade,
    JSON.parse(rows[`u/${driver.id}/logout`]).item.id,
  ]);
  expect(await depot.photosOf(driver)).toEqual(photoIds.sort().map(jpegOf));
});
