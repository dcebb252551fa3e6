import {
  DAY_MS,
  HOUR_MS,
  RuleBroken,
  type Journey,
  type Tap,
} from '@dayhaul/core';
import {selectJourneys, selectOpenJourney} from '../../src/redux/selectors';
import {ignoreStorageFailure} from '../../src/storage/disk';
import type {PhoneSession} from '../fakes/phone';
import * as taps from '../fakes/taps';
import type {ScenarioStep} from './scenario';
import type {World} from './world';

const CLOCK_JUMPS_MS = [HOUR_MS, 3 * DAY_MS, 100 * DAY_MS].flatMap(ms => [
  ms,
  -ms,
]);

const ON_THE_ROAD = {lat: 52, lng: 13, accuracyM: 10};

function pick<Value>(values: Value[], choice: number): Value {
  return values[choice % values.length];
}

function openDay({store}: PhoneSession): Journey | null {
  return selectOpenJourney(store.getState());
}

/** What Home offers in the state that it shows. */
function offeredTaps(day: Journey | null): Tap[] {
  if (!day) {
    return [taps.START_DAY];
  }
  const trip = day.openTrip ? taps.END_TRIP : taps.DRIVE;
  return [
    trip,
    trip,
    taps.PAUSE,
    taps.otherWork('Customs papers'),
    taps.visit(day.openVisits.length > 0 ? 'left' : 'arrived'),
    day.state === 'working' ? taps.END_DAY : taps.END_ACTIVITY,
  ];
}

/** Does a scenario's steps without waiting for any, as a person and their phone would. */
export class Driver {
  /** Each user's last form, as its draft would bring it back after a restart. */
  private readonly lastForms = new Map<string, Tap>();

  constructor(private readonly world: World) {}

  act(session: PhoneSession, {action, choice}: ScenarioStep): void {
    const {backend, clock, luck, network, phone, referee} = this.world;
    const {userId, outbox, socket, store} = session;
    const failedIds = outbox
      .entries()
      .filter(entry => entry.state === 'failed')
      .map(entry => entry.id);
    const photos = (count: number): string[] =>
      Array.from({length: count}, () => phone.takePhoto());

    switch (action) {
      case 'work':
        return this.submit(
          session,
          pick(offeredTaps(openDay(session)), choice),
        );
      case 'checklist': {
        const journeyId = openDay(session)?.journeyId;
        return this.submit(
          session,
          journeyId
            ? taps.checklist(journeyId, photos(choice % 3))
            : taps.START_DAY,
        );
      }
      case 'message': {
        const [photoId] = photos(Number(choice % 5 === 4));
        return this.submit(session, taps.message(userId, 'Late', photoId));
      }
      case 'submit_again': {
        const form = this.lastForms.get(userId);
        return form && this.tap(session, form);
      }
      case 'delete_note': {
        const noted = selectJourneys(store.getState())
          .flatMap(({steps}) => steps.map(step => step.record))
          .findLast(record => record.kind === 'event' && record.payload.note);
        return (
          noted && this.tap(session, {type: 'delete_note', eventId: noted.id})
        );
      }
      case 'log_out':
        return this.logOut(session);
      case 'stay_signed_in':
        outbox.staySignedIn().catch(ignoreStorageFailure);
        return;
      case 'leave_rest':
        outbox.signOutLeavingRest().catch(ignoreStorageFailure);
        return;
      case 'resend':
        return outbox.resend(failedIds.slice(choice % 2));
      case 'hand_over':
        // Asked of every failed item, so the outbox must turn down those the server lacks.
        return failedIds.forEach(id => this.handOver(session, id));
      case 'send_now':
        return outbox.sendNow();
      case 'location_fix':
        phone.system.emit('fix', {...ON_THE_ROAD, at: clock.now()});
        return;
      case 'toggle_foreground':
        return phone.setForeground(!phone.inForeground);
      case 'toggle_signal':
        network.hasSignal = !network.hasSignal;
        // The phone does not always notice.
        if (choice % 4 < 3) {
          phone.system.emit('network', network.hasSignal);
        }
        return;
      case 'toggle_socket':
        if (socket.connectionId() === null) {
          return socket.connect();
        }
        luck.count('closed_socket');
        return socket.disconnect();
      case 'toggle_acknowledgements':
        socket.dropsAcknowledgements = !socket.dropsAcknowledgements;
        return;
      case 'jump_clock': {
        const ms = pick(CLOCK_JUMPS_MS, choice);
        luck.count(ms > 0 ? 'clock_forward' : 'clock_back');
        clock.jump(ms);
        // The driver comes back from the phone's settings.
        return phone.setForeground(true);
      }
      case 'lose_photo': {
        const waiting = referee.owedBy(userId).flatMap(made => made.photoIds);
        const photoId = pick(waiting, choice);
        if (phone.photoFiles.delete(photoId)) {
          luck.count('lost_photo', photoId);
          referee.facts.lostPhotos.add(photoId);
        }
        return;
      }
      case 'expire_token':
        void clock.standStillFor(backend.revokeTokens());
        return;
      case 'kill':
        return phone.kill();
    }
  }

  /** Ends whatever is open first. The rules turn down the taps that are not needed. */
  logOut(session: PhoneSession): void {
    [taps.END_TRIP, taps.END_ACTIVITY, taps.END_DAY, taps.LOGOUT].forEach(tap =>
      this.tap(session, tap),
    );
  }

  handOver({outbox}: PhoneSession, id: string): void {
    this.world.referee.facts.handedOver.add(id);
    outbox.leaveWithSupervisor(id).catch(ignoreStorageFailure);
  }

  private submit(session: PhoneSession, tap: Tap): void {
    const form = {...tap, id: this.world.phone.newId()};
    this.lastForms.set(session.userId, form);
    this.tap(session, form);
  }

  private tap({record, userId}: PhoneSession, tap: Tap): void {
    const {luck, phone, referee} = this.world;
    record(tap).then(
      items => {
        items.forEach(({kind, id}) => luck.log(`saved ${kind} ${id}`));
        if (tap.type === 'logout') {
          const written = phone.storage.rows.has(`u/${userId}/logout`);
          referee.demand(written, 'saved means on disk', 'no logout row');
        } else {
          referee.sawSaved(items);
        }
        const rows = tap.id ? phone.storage.keysWith('/r/', tap.id) : [];
        referee.demand(rows.length < 2, 'exactly once', 'saved twice', tap.id);
      },
      error => error instanceof RuleBroken || ignoreStorageFailure(error),
    );
  }
}
