import {beforeAll, expect, test, vi} from 'vitest';
import {createPhone, envelope} from '../../server/test/support';
import {FakeClock} from '../fakes/clock';
import {startOnPostgres} from './realBackend';
import {replaySeed, runSeeds} from './runSeeds';
import {FAULTS_AND_KINDS} from './scenario';

const {SEED} = process.env;
let backend;

beforeAll(async () => {
  const {openBackend, stop} = await startOnPostgres();
  backend = openBackend;
  return stop;
});

if (SEED) {
  test(`seed ${SEED}`, () => replaySeed(Number(SEED), backend));
} else {
  test('the phone’s timers are on the run’s clock, and none of the server’s', async () => {
    const clock = new FakeClock();
    const schedule = vi.spyOn(clock, 'schedule');
    const {answer, issueToken, play, userIds} = await backend(clock);
    const [, id] = userIds;
    const phone = createPhone({id});

    await play(async () => {
      const token = await issueToken(id);
      for (const route of ['socket', 'post']) {
        const sent = envelope(phone.message('Hello'));
        const reply = await answer({route, id: sent.id, token, envelope: sent});
        expect(reply.status).toBe(200);
      }
      setTimeout(() => {}, 1_234);
    });

    expect(schedule.mock.calls.map(([ms]) => ms)).toEqual([1_234]);
  });

  test('20 seeds keep every promise against the real server', async () => {
    const {reached, failures} = await runSeeds(20, {
      firstSeed: 1_001,
      backend,
      replayWith: 'test/simulation/onPostgres.test.ts',
    });

    expect(failures).toEqual([]);
    expect(FAULTS_AND_KINDS.filter(name => !reached[name])).toEqual([]);
  }, 600_000);
}
