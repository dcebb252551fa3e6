import {beforeAll, expect, test} from 'vitest';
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
