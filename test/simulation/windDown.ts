import {HOUR_MS, MINUTE_MS} from '@dayhaul/core';
import {selectOpenJourney} from '../../src/redux/selectors';
import type {PhoneSession} from '../fakes/phone';
import {auditRefill} from './audit';
import {readCompleteUpTo} from './backend';
import {compareMinutes, compareState} from './compareDays';
import type {World} from './world';

/** Longer than any call can be under way, and the longest backoff after it. */
const LAST_ECHO_MS = 20 * MINUTE_MS;
/** A phone that lacks a day's start lets its driver start another. */
const MOST_OPEN_DAYS = 20;

/** Stops the faults, and lets each driver drain their queue, end their day and log out. */
export async function windDown(world: World): Promise<void> {
  const {backend, clock, facts, losses, luck, network, phone} = world;
  luck.log('the faults stop');
  luck.faultsStopped = true;
  network.hasSignal = true;
  phone.setForeground(false);
  // Nothing prompts the session that is open: its own timers must do the job.
  await world.pass(LAST_ECHO_MS);
  await world.pass(HOUR_MS, () => !phone.session || !phone.status.sendable);
  if (phone.session) {
    demandDrained(world, phone.session);
  }
  // No new record can show the phone this loss, so only the check can find it.
  if (losses.restores > 0 && luck.oneOf([true, false])) {
    losses.restoreServer({restarts: false});
    await world.pass(0);
  }
  if (phone.session) {
    luck.log('the socket connects');
    phone.session.socket.dropsAcknowledgements = false;
    phone.session.socket.connect();
    await world.pass(MINUTE_MS);
  }
  if (phone.session) {
    await auditRefill(world);
  }

  clock.jump(clock.trueNow() - clock.now());
  // The supervisor goes first, so that every adjustment is in when the minutes are compared.
  for (const userId of backend.userIds.filter(id => facts.madeBy(id).length)) {
    await finishUp(world, userId);
  }
}

function demandDrained(world: World, {userId}: PhoneSession): void {
  const {facts, phone, referee} = world;
  const {sendable, failed, waiting, logoutQueued} = phone.status;
  const check = failed > 0 ? 'one bad item stops nothing' : 'the queue drains';
  referee.demand(sendable === 0, check, `${sendable} still wait`);
  referee.demand(waiting || !logoutQueued, 'logout completes', 'it is stuck');
  for (const made of facts.owedBy(userId)) {
    const excused = facts.mayHaveFailed(made);
    referee.demand(excused, check, 'was never sent', made.id);
  }
}

async function finishUp(world: World, userId: string): Promise<void> {
  const {backend, driver, phone, referee} = world;
  await world.signIn(userId);
  await world.pass(MINUTE_MS);
  const {session} = phone;
  if (!session) {
    return referee.demand(false, 'the queue drains', 'sign-in failed');
  }
  demandDrained(world, session);
  await auditRefill(world);
  await settleFailedItems(world, session);
  if (userId !== backend.userIds[0]) {
    await finishWork(world, session);
  }

  driver.logOut(session);
  await world.pass(MINUTE_MS);
  referee.demand(
    !phone.session &&
      !phone.secrets.token &&
      phone.storage.keysWith(`u/${userId}/r/`).length === 0,
    'logout completes',
    'the session or its history is still on the phone',
  );
}

async function finishWork(world: World, session: PhoneSession): Promise<void> {
  const {backend, clock, driver, phone, referee} = world;
  await compareState(world, session);

  const lastTapAt = clock.trueNow();
  for (let days = 0; days < MOST_OPEN_DAYS; days++) {
    if (selectOpenJourney(phone.state)) {
      driver.endDay(session);
      await world.pass(MINUTE_MS);
      referee.demand(
        (await readCompleteUpTo(backend, phone.secrets.token!)) >= lastTapAt,
        'the company knows what it may be missing',
        'an ended day still looks incomplete',
      );
    }
  }
  await compareMinutes(world, session);
}

async function settleFailedItems(
  world: World,
  session: PhoneSession,
): Promise<void> {
  const {driver, facts, phone, referee} = world;
  const {outbox, userId} = session;
  if (phone.status.waiting === 0) {
    return;
  }
  outbox.resend(outbox.entries().map(entry => entry.id));
  await world.pass(MINUTE_MS);
  for (const {id, photoIds} of facts.madeBy(userId)) {
    // No resend can help an item whose photo is no longer on the phone.
    if (outbox.entry(id) && !photoIds.every(it => phone.photoFiles.has(it))) {
      driver.handOver(session, id);
    }
  }
  await world.pass(MINUTE_MS);
  const {waiting} = phone.status;
  referee.demand(!waiting, 'the queue drains', `${waiting} left after Resend`);
}
