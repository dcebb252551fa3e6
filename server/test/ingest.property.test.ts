import {randomUUID} from 'node:crypto';
import {dateIn, isWorkRecord, itemSchema, replayJourneys} from '@dayhaul/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {arbitraryItem, arbitraryJunk, SHARED_IDS} from './arbitraryItems';
import {
  connect,
  createTeam,
  forgetRecords,
  SEED,
  serverForFile,
} from './harness';
import {envelope} from './support';

const server = await serverForFile();
const {boss, driver} = await createTeam(server);
const items = arbitraryItem(driver.id);

const asSent = value => JSON.parse(JSON.stringify(value));

/** What the phone's own validation accepts is stored, and all else is refused. */
function expectVerdict(reply, sent) {
  const {success, data} = itemSchema.safeParse(asSent(sent));
  expect(reply).toMatchObject(
    success
      ? {status: 'stored', record: {id: data.id, kind: data.kind}}
      : {status: 'refused', kept: true},
  );
}

test('any JSON, by either route, is acknowledged or refused', async () => {
  const socket = await connect(server, driver);
  await fc.assert(
    fc.asyncProperty(arbitraryJunk(items), async junk => {
      const sent =
        junk?.payload === undefined ? junk : envelope(junk, {id: randomUUID()});
      const {status, body} = await driver.call(
        'POST',
        '/outbox',
        JSON.stringify(sent),
      );
      expect(status).toBe(body.status === 'stored' ? 200 : 400);
      expectVerdict(body, sent);
      expectVerdict(await socket.ask('message:send', sent), sent);
    }),
    {numRuns: 300, seed: SEED},
  );
  expect((await boss.ok('GET', '/reviews')).hasMore).toBe(true);
});

test('valid items in any order are all stored, and leave each journey as its replay has it', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(items, {minLength: 8, maxLength: 20}),
      async drafts => {
        await forgetRecords(server);
        for (const [index, draft] of drafts.entries()) {
          const sent = envelope(draft, {
            id: SHARED_IDS[index - 3] ?? randomUUID(),
          });
          expectVerdict(
            (await driver.call('POST', '/outbox', sent)).body,
            sent,
          );
        }

        const ledger = await server.rows(
          'select item, replay_flags from ledger',
        );
        const journeys = await server.rows('select id, progress from journeys');
        for (const {journeyId, steps, startedAt} of replayJourneys(
          ledger.map(row => row.item).filter(isWorkRecord),
        )) {
          expect(journeys).toContainEqual({
            id: journeyId,
            progress: steps.at(-1).progress,
          });
          steps.forEach(step =>
            expect(ledger).toContainEqual({
              item: step.record,
              replay_flags: step.flags,
            }),
          );
          await driver.ok('GET', `/timeline?date=${dateIn('UTC', startedAt)}`);
        }
        await Promise.all([
          driver.ok('GET', '/me'),
          boss.ok('GET', '/board'),
          boss.ok('GET', '/reviews'),
        ]);
      },
    ),
    {numRuns: 50, seed: SEED},
  );
});
