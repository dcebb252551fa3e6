import {readFile} from 'node:fs/promises';
import {recordsOf} from '@dayhaul/core';
import {beforeAll, expect, test} from 'vitest';
import {z} from 'zod';
import {selectTotalsOf} from '../../../src/redux/journeySelectors';
import {jpegOf} from '../../fakes/wire';
import {until} from './app';
import {openDepot} from './depot';

let depot;
beforeAll(async () => {
  depot = await openDepot();
  return depot.server.stop;
});

const DATES = ['2026-03-02', '2026-03-03'];
const workedIn = totals => totals.map(({workedMin}) => workedMin);

// A fixture is never edited: each release that changes a format adds its own.
const RELEASES = [
  {release: '1.0.0', records: 13, onPhone: [121, 240], onServer: [121, 240]},
  // The 30 minutes are an adjustment, which only its author's phone gives back.
  {release: '1.1.0', records: 22, onPhone: [570, 180], onServer: [540, 180]},
  {release: '1.2.0', records: 28, onPhone: [570, 240], onServer: [540, 240]},
];

test.each(RELEASES)(
  'after an update that moves its folder, the app opens what $release stored and sends it all',
  async ({release, records, onPhone, onServer}) => {
    const {app, driver} = await depot.newDriver();
    const text = await readFile(
      new URL(`../../fixtures/phone-${release}.json`, import.meta.url),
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
    const {outbox, device} = app.session;
    expect(app.state.profile.me).toMatchObject({
      profile: {fullName: 'Ana Silva'},
      vehicles: [{plate: 'B-DH 204'}],
    });
    expect(app.state.settings.remindersOn).toBe(false);
    expect(
      await app.session.storedValues.read(
        `draft/chat/${driver.id}`,
        z.unknown(),
      ),
    ).toMatchObject({
      values: {text: 'Back at'},
    });
    await outbox.loadJourneys(0, Infinity);
    expect(app.state.outbox.journeys.flatMap(recordsOf)).toHaveLength(records);
    expect(
      workedIn(selectTotalsOf(app.state, driver.id)(DATES, app.clock.now())),
    ).toEqual(onPhone);
    expect(await outbox.readOwnMessages(driver.id)).toHaveLength(2);
    expect(outbox.entries()).toMatchObject(waiting);
    expect(app.status).toMatchObject({
      logoutQueued: true,
      unreadable: 0,
      lastSuccessAt: expect.any(Number),
    });
    expect(await device.log.recent()).not.toMatch('not readable');

    app.reconnect();
    const inOrderMade = Object.keys(rows)
      .filter(key => key.includes('/r/'))
      .map(key => JSON.parse(rows[key]))
      .sort((a, b) => a.seq - b.seq);
    await until(() => app.phase === 'signed_out');
    const ledger = await depot.server.rows(
      'select item from ledger where user_id = $1 order by position',
      [driver.id],
    );
    expect(ledger.map(({item}) => item)).toEqual([
      // This server is new to the phone, so it is given the earlier and the refused records too.
      ...inOrderMade,
      JSON.parse(rows[`u/${driver.id}/logout`]).item,
    ]);
    expect(await depot.photosOf(driver)).toEqual(photoIds.sort().map(jpegOf));
    const {days} = await depot.supervisor.ok(
      'GET',
      `/summary?range=week&date=${DATES[0]}&driverId=${driver.id}`,
    );
    expect(workedIn(days.slice(0, DATES.length))).toEqual(onServer);
  },
);
