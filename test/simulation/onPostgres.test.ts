import {randomUUID} from 'node:crypto';
import {beforeAll, expect, onTestFinished, test} from 'vitest';
import {createPhone, envelope} from '../../server/test/support';
import {FakeClock} from '../fakes/clock';
import {driveGlobalTimers} from '../fakes/globalTimers';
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
  test('a restore ends while the run’s clock stands still, though the server holds a socket’s message', async () => {
    const clock = new FakeClock();
    onTestFinished(driveGlobalTimers(clock));
    const {answer, backUp, issueToken, userIds} = await backend(clock);
    const [, id] = userIds;
    const token = await issueToken(id);
    const restore = await backUp();
    const early = envelope(createPhone({id}).message('Early'), {
      after: randomUUID(),
    });
    void answer({route: 'socket', id: early.id, token, envelope: early});
    await expect(restore()).resolves.toBeUndefined();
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
