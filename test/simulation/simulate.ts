import {inspect} from 'node:util';
import type {ItemKind} from '@dayhaul/core';
import {FakeClock} from '../fakes/clock';
import {ACTIONS} from './actions';
import {audit, type Counts} from './audit';
import {pickDriver, type OpenBackend} from './backend';
import type {Check} from './referee';
import type {Fault, Scenario} from './scenario';
import {windDown} from './windDown';
import {World} from './world';

export interface Run {
  counts: Counts;
  breaches: Map<Check, string>;
  reached: (Fault | ItemKind)[];
  trace: string[];
}

export async function simulate(
  scenario: Scenario,
  openBackend: OpenBackend,
): Promise<Run> {
  const clock = new FakeClock();
  const world = new World(scenario, clock, await openBackend(clock));
  const {backend, counts, facts, luck, referee} = world;
  // Otherwise a bug in the sender's background work would name no seed.
  const noteBug = (bug: unknown): void =>
    referee.demand(false, 'nothing throws', inspect(bug));
  process.on('unhandledRejection', noteBug);
  try {
    await backend.play(async () => {
      await playSteps(scenario, world);
      await windDown(world);
      await audit(world);
    });
  } finally {
    process.off('unhandledRejection', noteBug);
  }
  return {
    counts,
    breaches: referee.breaches,
    reached: [...luck.reached, ...facts.kindsStored],
    trace: luck.trace,
  };
}

async function playSteps(
  {steps, without}: Scenario,
  world: World,
): Promise<void> {
  const {backend, luck, phone} = world;
  for (const {action, choice, thenWaitMs} of steps) {
    if (!phone.session) {
      await openApp(world, pickDriver(backend, choice));
    }
    const {by} = ACTIONS[action];
    const [supervisorId] = backend.userIds;
    const holder =
      phone.session?.userId === supervisorId ? 'supervisor' : 'driver';
    if (phone.session && by && by !== holder && !without.includes(action)) {
      phone.kill();
      await world.signIn(
        by === 'driver' ? pickDriver(backend, choice) : supervisorId,
      );
    }
    let takesMs: number | void = 0;
    if (phone.session && !without.includes(action)) {
      luck.log(action);
      takesMs = ACTIONS[action].run(world, phone.session, choice);
    }
    await world.pass((takesMs ?? 0) + thenWaitMs);
  }
}

/** Starts the app, and signs in if it asks. A fault may stop either. */
async function openApp(world: World, userId: string): Promise<void> {
  const {facts, luck, phone} = world;
  await world.attempt(phone.start());
  if (phone.lastSessionEnd) {
    const othersWait = facts.owed().some(it => it.userId !== userId);
    if ((await world.signIn(userId)) && othersWait) {
      luck.count('change_of_user');
    }
  }
}
