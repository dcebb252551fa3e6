import {describe, expect, test} from 'vitest';
import {inMemory} from './backend';
import {replaySeed, runSeeds} from './runSeeds';
import {FAULTS_AND_KINDS, scenarioOf} from './scenario';
import {simulate} from './simulate';

const {SEED} = process.env;

describe.skipIf(SEED)('the simulation', () => {
  test('300 seeds keep every promise, and meet every fault and kind', async () => {
    const {reached, records, datesCompared, datesTimed, ...outcome} =
      await runSeeds(300);

    expect(outcome).toEqual({
      failures: [],
      missing: 0,
      doubled: 0,
      outOfOrder: 0,
      notRefilled: 0,
      datesDiffering: 0,
    });
    expect(records).toBeGreaterThan(10_000);
    expect(datesCompared).toBeGreaterThan(300);
    expect(datesTimed).toBeGreaterThan(150);
    expect(FAULTS_AND_KINDS.filter(name => !(reached[name] >= 30))).toEqual([]);
  }, 600_000);

  test('a seed plays out the same way every time', async () => {
    const play = seed => simulate(scenarioOf(seed), inMemory);
    const first = await play(4);

    expect(await play(4)).toEqual(first);
    expect(await play(5)).not.toEqual(first);
  });
});

if (SEED) {
  test(`seed ${SEED}`, () => replaySeed(Number(SEED), inMemory));
}
