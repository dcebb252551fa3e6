import {
  dateIn,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type Role,
  type Tap,
} from '@dayhaul/core';
import {selectJourneys, selectOpenJourney} from '../../src/redux/selectors';
import type {PhoneSession} from '../fakes/phone';
import * as taps from '../fakes/taps';
import {pickDriver, type Backend} from './backend';
import {expectFailure} from './driver';
import type {World} from './world';

/** Something that a driver does, or that befalls them. It waits for nothing that it starts. */
export interface Action {
  /** How often it happens, relative to the others. */
  weight: number;
  /** Half of the seeds go without it, so that they can be held to more. */
  optional?: true;
  /** Whoever else holds the phone hands it over first. */
  by?: Role;
  /** `choice` picks among its variants. A number that it gives is time that passes next. */
  run(world: World, session: PhoneSession, choice: number): number | void;
}

const CLOCK_JUMPS_MS = [HOUR_MS, 3 * DAY_MS, 100 * DAY_MS].flatMap(ms => [
  ms,
  -ms,
]);
const ON_THE_ROAD = {lat: 52, lng: 13, accuracyM: 10};

function pick<Value>(values: Value[], choice: number): Value {
  return values[choice % values.length];
}

/** What Home offers in the state that it shows. */
function offeredTaps({driver}: World, {store}: PhoneSession): Tap[] {
  const day = selectOpenJourney(store.getState());
  if (!day) {
    return [taps.START_DAY];
  }
  const trip = day.openTrip ? taps.END_TRIP : taps.DRIVE;
  return [
    trip,
    trip,
    day.openTrip ? trip : taps.CHANGE_VEHICLE,
    taps.PAUSE,
    taps.otherWork(driver.newText()),
    taps.visit(day.openVisits.length > 0 ? 'left' : 'arrived'),
    day.state === 'working' ? taps.END_DAY : taps.END_ACTIVITY,
  ];
}

function threadFor(
  backend: Backend,
  {userId}: PhoneSession,
  choice: number,
): string {
  return userId === backend.userIds[0] ? pickDriver(backend, choice) : userId;
}

function adjustHours(
  {backend, clock, driver}: World,
  session: PhoneSession,
  choice: number,
): void {
  driver.submit(session, {
    type: 'message',
    driverId: threadFor(backend, session, choice),
    body: driver.newText(),
    adjustment: {
      date: dateIn('UTC', clock.trueNow() - pick([0, 0, DAY_MS], choice)),
      minutes: pick([90, 7, -5, 500, -600], choice),
      seenWorkedMin: 0,
    },
  });
}

function failedIds({outbox}: PhoneSession): string[] {
  return outbox
    .entries()
    .filter(entry => entry.state === 'failed')
    .map(entry => entry.id);
}

export const ACTIONS: Record<string, Action> = {
  work: {
    weight: 36,
    by: 'driver',
    run: (world, session, choice) =>
      world.driver.submit(session, pick(offeredTaps(world, session), choice)),
  },
  checklist: {
    weight: 8,
    by: 'driver',
    run({driver, phone}, session, choice) {
      const day = selectOpenJourney(phone.state);
      if (!day) {
        return driver.submit(session, taps.START_DAY);
      }
      const photos = Array.from({length: choice % 3}, () => phone.takePhoto());
      driver.submit(
        session,
        taps.checklist(day.journeyId, photos, driver.newText()),
      );
    },
  },
  message: {
    weight: 14,
    run({backend, driver, phone}, session, choice) {
      const photoId = choice % 5 === 4 ? phone.takePhoto() : undefined;
      driver.submit(
        session,
        taps.message(
          threadFor(backend, session, choice),
          driver.newText(),
          photoId,
        ),
      );
    },
  },
  adjust_hours: {weight: 3, optional: true, by: 'supervisor', run: adjustHours},
  adjust_own_hours: {weight: 1, by: 'driver', run: adjustHours},
  submit_again: {
    weight: 4,
    run: ({driver}, session) => driver.submitAgain(session),
  },
  delete_note: {
    weight: 3,
    run({driver, phone}, session) {
      const noted = selectJourneys(phone.state)
        .flatMap(({steps}) => steps.map(step => step.record))
        .findLast(record => record.kind === 'event' && record.payload.note);
      if (noted) {
        driver.tap(session, {type: 'delete_note', eventId: noted.id});
      }
    },
  },
  undo: {
    weight: 5,
    run({driver, luck, phone}, session) {
      const lastTap = selectOpenJourney(phone.state)?.lastTap;
      if (lastTap) {
        luck.count('undo', lastTap.type);
        driver.tap(session, {type: 'undo', recordId: lastTap.recordIds[0]});
      }
    },
  },
  log_out: {weight: 3, run: ({driver}, session) => driver.logOut(session)},
  stay_signed_in: {
    weight: 2,
    run(_, {outbox}) {
      outbox.staySignedIn().catch(expectFailure);
    },
  },
  leave_rest: {
    weight: 2,
    run(_, {outbox}) {
      outbox.signOutLeavingRest().catch(expectFailure);
    },
  },
  resend: {
    weight: 3,
    run: (_, session, choice) =>
      session.outbox.resend(failedIds(session).slice(choice % 2)),
  },
  // Asked of every failed item, so the outbox must turn down those the server lacks.
  hand_over: {
    weight: 2,
    run: ({driver}, session) =>
      failedIds(session).forEach(id => driver.handOver(session, id)),
  },
  send_now: {weight: 3, run: (_, {outbox}) => outbox.sendNow()},
  location_fix: {
    weight: 2,
    run({phone, clock}) {
      phone.system.emit('fix', {...ON_THE_ROAD, at: clock.now()});
    },
  },
  pocket_phone: {
    weight: 6,
    run({phone}, _, choice) {
      phone.setForeground(false);
      return pick([2, 3, 5, 11], choice) * MINUTE_MS;
    },
  },
  return_to_app: {weight: 2, run: ({phone}) => phone.setForeground(true)},
  kill: {
    weight: 2,
    run({phone}, _, choice) {
      phone.kill();
      return pick([0, 0, 47, 4 * 60, 11 * 60], choice) * MINUTE_MS;
    },
  },
  toggle_signal: {
    weight: 5,
    run({network, phone}, _, choice) {
      network.hasSignal = !network.hasSignal;
      // The phone does not always notice.
      if (choice % 4 < 3) {
        phone.system.emit('network', network.hasSignal);
      }
    },
  },
  toggle_socket: {
    weight: 3,
    run({luck}, {socket}) {
      if (socket.connectionId() === null) {
        return socket.connect();
      }
      luck.count('closed_socket');
      socket.disconnect();
    },
  },
  toggle_acknowledgements: {
    weight: 2,
    run(_, {socket}) {
      socket.dropsAcknowledgements = !socket.dropsAcknowledgements;
    },
  },
  lose_photo: {
    weight: 1,
    run({facts, luck, phone}, {userId}, choice) {
      const waiting = facts.owedBy(userId).flatMap(made => made.photoIds);
      const photoId = pick(waiting, choice);
      if (phone.photoFiles.delete(photoId)) {
        luck.count('lost_photo', photoId);
        facts.lostPhotos.add(photoId);
      }
    },
  },
  expire_token: {
    weight: 1,
    run({backend, clock}) {
      void clock.standStillFor(backend.revokeTokens());
    },
  },
  jump_clock: {
    weight: 4,
    optional: true,
    run({clock, luck, phone}, _, choice) {
      const ms = pick(CLOCK_JUMPS_MS, choice);
      luck.count(ms > 0 ? 'clock_forward' : 'clock_back', `${ms / HOUR_MS} h`);
      clock.jump(ms);
      // The driver comes back from the phone's settings.
      phone.setForeground(true);
    },
  },
  reboot: {
    weight: 1,
    optional: true,
    run({clock, luck, phone}) {
      luck.count('reboot');
      phone.kill();
      clock.reboot();
      return MINUTE_MS;
    },
  },
  cut_power: {
    weight: 2,
    run({luck, powerCuts}) {
      luck.count('power_cut');
      return powerCuts.cut();
    },
  },
  roll_back_phone: {
    weight: 4,
    optional: true,
    run({clock, losses, luck}, _, choice) {
      if (choice % 8 > 5) {
        luck.count('reboot');
        clock.reboot();
      }
      return losses.rollBackPhone({
        writes: pick([1, 3, 8, 20, 60], choice),
        withPhotos: choice % 3 === 0,
        withReservations: choice % 8 === 0,
        thenOffline: choice % 7 < 5,
      });
    },
  },
  back_up_server: {weight: 3, run: ({losses}) => losses.backUpServer()},
  restore_server: {
    weight: 4,
    optional: true,
    run: ({losses}, _, choice) =>
      losses.restoreServer({restarts: choice % 3 > 0}),
  },
};
