import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createTeam, serverForFile} from './harness';

const server = await serverForFile();

async function dayWithNote() {
  const {driver, phone, truck} = await createTeam(server);
  const day = phone.day('2026-03-02T06:00:00Z');
  const secret = randomUUID();
  await phone.deliver(day.start(truck));
  const noted = day.event('other', 10, {note: `The "doctor" ${secret}`});
  return {
    phone,
    noted,
    deletion: minutes =>
      day.event('note_deleted', minutes, {eventId: noted.id}),
    entry: async () =>
      (await driver.ok('GET', '/timeline?date=2026-03-02&type=other'))
        .entries[0],
    copies: () =>
      server.rows(
        `select from (
          select ledger::text from ledger union all
          select journey_events::text from journey_events union all
          select reviews::text from reviews
        ) as everything (line) where strpos(line, $1) > 0`,
        [secret],
      ),
  };
}

test('a deleted note is erased from every copy, and a resend does not bring it back', async () => {
  const {phone, noted, deletion, entry, copies} = await dayWithNote();
  await phone.deliver(noted);
  expect(await copies()).toHaveLength(2);

  expect(await phone.deliver(deletion(20))).toEqual([[]]);
  expect((await phone.send(noted)).body.record.payload).toMatchObject({
    note: null,
    noteDeleted: true,
  });
  expect(await copies()).toEqual([]);
  expect(await entry()).toMatchObject({at: noted.payload.at, note: null});
});

test('a note is erased also when its event was refused and comes later', async () => {
  const {phone, noted, deletion, entry, copies} = await dayWithNote();
  await phone.send(noted, {v: 2});
  expect(await copies()).toHaveLength(1);

  for (const next of [deletion(11), {...noted, v: 2}, noted]) {
    await phone.send(next);
    expect(await copies()).toEqual([]);
  }
  expect(await entry()).toMatchObject({id: noted.id, note: null});
});

test('after ten minutes the note stays and the attempt is flagged', async () => {
  const {phone, noted, deletion, entry} = await dayWithNote();
  expect(await phone.deliver(noted, deletion(21))).toEqual([
    [],
    ['out_of_sequence'],
  ]);
  expect((await entry()).note).toBe(noted.payload.note);
});
