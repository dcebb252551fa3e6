import {inspect} from 'node:util';
import {HOUR_MS, MINUTE_MS, type ItemKind} from '@dayhaul/core';
import {selectOutboxStatus} from '../../src/redux/selectors';
import {FakeClock} from '../fakes/clock';
import {driveGlobalTimers} from '../fakes/globalTimers';
import type {PhoneSession} from '../fakes/phone';
import {audit, type Counts} from './audit';
import type {OpenBackend} from './backend';
import {Driver} from './driver';
import type {Check} from './referee';
import type {Fault, Scenario} from './scenario';
import {World} from './world';

/** Longer than any call can be under way. */
const LAST_ECHO_MS = 10 * MINUTE_MS;
const MOST_OPEN_DAYS = 10;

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
  const {luck, referee} = world;
  // Otherwise a bug in the sender's background work would name no seed.
  const noteBug = (bug: unknown): void =>
    referee.demand(false, 'nothing throws', inspect(bug));
  process.on('unhandledRejection', noteBug);
  const releaseTimers = driveGlobalTimers(clock);
  await play(scenario, world).finally(() => {
    releaseTimers();
    process.off('unhandledRejection', noteBug);
  });
  return {
    counts: await audit(world),
    breaches: referee.breaches,
    reached: [...luck.reached, ...referee.facts.kindsStored],
    trace: luck.trace,
  };
}

/** Does the steps, stops the faults, and lets each driver drain their queue and log out. */
async function play(scenario: Scenario, world: World): Promise<void> {
  const {backend, luck, network, phone} = world;
  const driver = new Driver(world);

  for (const step of scenario.steps) {
    if (!phone.session) {
      await openApp(world, backend.userIds[step.choice % 2]);
    }
    if (phone.session) {
      luck.log(step.action);
      driver.act(phone.session, step);
    }
    await world.pass(step.thenWaitMs);
  }

  luck.log('the faults stop');
  luck.faultsStopped = true;
  network.hasSignal = true;
  phone.setForeground(false);
  // Nothing prompts the session that is open: its own timers must do the job.
  await world.pass(LAST_ECHO_MS + HOUR_MS);
  if (phone.session) {
    demandDrained(world, phone.session);
  }
  for (const userId of backend.userIds) {
    await finishUp(world, driver, userId);
  }
}

/** Starts the app, and signs in if it asks. A fault may stop either. */
async function openApp(world: World, userId: string): Promise<void> {
  const {luck, phone, referee} = world;
  if ((await attempt(world, phone.start())) && !phone.session) {
    const othersWait = referee.facts.owed().some(it => it.userId !== userId);
    if ((await signIn(world, userId)) && othersWait) {
      luck.count('change_of_user');
    }
  }
}

async function signIn(world: World, userId: string): Promise<boolean> {
  world.luck.log(`sign in as ${userId}`);
  const token = await world.backend.issueToken(userId);
  return attempt(world, world.phone.signIn(token));
}

/** False when the work fails, or a crash means that it never ends. */
async function attempt(world: World, work: Promise<void>): Promise<boolean> {
  let succeeded: boolean | undefined;
  work.then(
    () => (succeeded = true),
    () => (succeeded = false),
  );
  await world.pass(1_000, () => succeeded !== undefined);
  return succeeded ?? false;
}

function demandDrained({referee}: World, session: PhoneSession): void {
  const {sendable, failed, waiting, logoutQueued} = selectOutboxStatus(
    session.store.getState(),
  );
  const check = failed > 0 ? 'one bad item stops nothing' : 'the queue drains';
  referee.demand(sendable === 0, check, `${sendable} still wait`);
  referee.demand(waiting || !logoutQueued, 'logout completes', 'it is stuck');
  for (const made of referee.owedBy(session.userId)) {
    const excused = referee.facts.mayHaveFailed(made);
    referee.demand(excused, check, 'was never sent', made.id);
  }
}

async function finishUp(
  world: World,
  driver: Driver,
  userId: string,
): Promise<void> {
  const {phone, referee} = world;
  await signIn(world, userId);
  const {session} = phone;
  if (!session) {
    return referee.demand(false, 'the queue drains', 'sign-in failed');
  }
  const {outbox} = session;
  await world.pass(HOUR_MS);
  demandDrained(world, session);

  outbox.resend(outbox.entries().map(entry => entry.id));
  await world.pass(HOUR_MS);
  for (const {id, photoIds} of referee.facts.madeBy(userId)) {
    // No resend can help an item whose photo is no longer on the phone.
    if (outbox.entry(id) && !photoIds.every(it => phone.photoFiles.has(it))) {
      driver.handOver(session, id);
    }
  }
  await world.pass(MINUTE_MS);
  const {waiting} = selectOutboxStatus(session.store.getState());
  referee.demand(!waiting, 'the queue drains', `${waiting} left after Resend`);

  // A day whose end was refused comes back open, so there can be several.
  for (let days = 0; days < MOST_OPEN_DAYS && phone.session; days++) {
    driver.logOut(session);
    await world.pass(MINUTE_MS);
  }
  referee.demand(
    !phone.session &&
      !phone.secrets.token &&
      phone.storage.keysWith(`u/${userId}/r/`).length === 0,
    'logout completes',
    'the session or its history is still on the phone',
  );
}
