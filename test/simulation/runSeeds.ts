import fc from 'fast-check';
import {noCounts, type Counts} from './audit';
import {inMemory, type OpenBackend} from './backend';
import {scenarioOf, scenariosFor} from './scenario';
import {simulate, type Run} from './simulate';

export interface SeedsReport extends Counts {
  /** For each seed that broke a check: what broke, and the command that replays it. */
  failures: string[];
  /** How many seeds met each fault, and stored each kind of item. */
  reached: Record<string, number>;
}

interface SeedsOptions {
  firstSeed?: number;
  backend?: OpenBackend;
  /** The test file that replays a seed on that backend. */
  replayWith?: string;
}

/** Runs `count` seeds. It needs no test runner and, by default, no database. */
export async function runSeeds(
  count: number,
  {
    firstSeed = 1,
    backend = inMemory,
    replayWith = 'test/simulation/inMemory.test.ts',
  }: SeedsOptions = {},
): Promise<SeedsReport> {
  const report: SeedsReport = {...noCounts(), failures: [], reached: {}};
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    const replay = `Replay it: SEED=${seed} npx vitest run ${replayWith}`;
    const run = await withoutStacks(() =>
      simulate(scenarioOf(seed), backend),
    ).catch(cause => {
      throw new Error(`Seed ${seed} threw. ${replay}`, {cause});
    });
    for (const name of Object.keys(run.counts) as (keyof Counts)[]) {
      report[name] += run.counts[name];
    }
    for (const name of run.reached) {
      report.reached[name] = (report.reached[name] ?? 0) + 1;
    }
    if (run.breaches.size > 0) {
      report.failures.push(
        `Seed ${seed} broke ${describeBreaches(run)}. ${replay}`,
      );
    }
  }
  return report;
}

/** If the seed breaks a check, shrinks it and throws the trace of the shortest run found. */
export async function replaySeed(
  seed: number,
  backend: OpenBackend,
): Promise<void> {
  let shortest: Run | undefined;
  const {errorInstance} = await fc.check(
    fc.asyncProperty(scenariosFor(seed), async scenario => {
      const run = await simulate(scenario, backend);
      shortest = run.breaches.size > 0 ? run : shortest;
      return run.breaches.size === 0;
    }),
    {seed, numRuns: 1, skipAllAfterTimeLimit: 20_000},
  );
  if (shortest) {
    const verdict = `Seed ${seed} broke ${describeBreaches(shortest)}`;
    throw new Error([verdict, ...shortest.trace].join('\n'));
  }
  if (errorInstance) {
    throw errorInstance;
  }
}

/** Every failed call makes several errors, and their stacks are a tenth of a run. A replay has them. */
function withoutStacks(work: () => Promise<Run>): Promise<Run> {
  const {stackTraceLimit} = Error;
  Error.stackTraceLimit = 0;
  return work().finally(() => (Error.stackTraceLimit = stackTraceLimit));
}

function describeBreaches({breaches}: Run): string {
  return Array.from(breaches, ([check, how]) => `"${check}" (${how})`).join(
    ', ',
  );
}
