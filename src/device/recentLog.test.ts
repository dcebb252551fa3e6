import {AxiosError} from 'axios';
import {expect, test} from 'vitest';
import {FakeClock} from '../../test/fakes/clock';
import {MemoryStorage} from '../../test/fakes/storage';
import {createRecentLog} from './recentLog';

test('an error is named by its kind and cause, and never quoted', async () => {
  const log = createRecentLog(new FakeClock());
  const cause = new AxiosError('Refused: "At the doctor"', 'ERR_BAD_REQUEST', {
    headers: {Authorization: 'Bearer secret'},
  });
  log.warn('note not sent', new SyntaxError('At the doctor', {cause}), {id: 7});
  expect(await log.recent()).toBe(
    '2026-03-02T06:00:00.000Z warn note not sent {"id":7,"error":"SyntaxError, from AxiosError ERR_BAD_REQUEST"}',
  );
});

test('the newest 500 lines outlast a restart', async () => {
  const [clock, storage] = [new FakeClock(), new MemoryStorage()];
  const before = createRecentLog(clock, storage);
  for (let count = 1; count <= 600; count++) {
    before.info('sent', {count});
  }
  await clock.advance(60_000);

  const after = createRecentLog(clock, storage);
  after.info('started');
  const lines = (await after.recent()).split('\n');
  expect(lines).toHaveLength(500);
  expect(lines[0]).toMatch('sent {"count":102}');
  expect(lines[499]).toMatch('started');
});
