import {SESSION_ENDED} from '@dayhaul/core';
import {never} from '../fakes/clock';
import {RESERVED_SEQ} from '../fakes/device';
import type {DiskBehaviour} from '../fakes/phone';
import {cutShort} from '../fakes/serverPhotos';
import {
  envelopeOf,
  json,
  offline,
  portalJson,
  portalPage,
  spoiled,
  UNAVAILABLE,
  type Call,
  type Reply,
} from '../fakes/wire';
import type {World} from './world';

export const LONGEST_DELAY_MS = 200_000;

/** A disk that is slow, fails, and may take the app down before or after any call. */
export function faultyDisk({
  clock,
  facts,
  losses,
  luck,
  numbers,
  phone,
  powerCuts,
  referee,
}: World): DiskBehaviour {
  return async (call, perform) => {
    await clock.sleep(luck.between(0, 4));
    if (luck.strikes('crash', `before a ${call.action}`)) {
      phone.kill();
    }
    if (call.action === 'flush') {
      // Once the app has had its turn to take the answer.
      clock.schedule(0, () => facts.noteSavesEnded(clock.trueNow()));
    }
    if (luck.strikes(call.action === 'read' ? 'failed_read' : 'failed_write')) {
      // A photo that cannot be read may fail its item.
      call.keys
        .filter(key => call.action === 'read' && phone.photoFiles.has(key))
        .forEach(photoId => facts.refused.add(photoId));
      if (call.keys.includes(RESERVED_SEQ)) {
        luck.count('lost_reservation');
      }
      throw new Error('Disk error');
    }
    const result = await perform();
    referee.sawDiskCall(call);
    numbers.sawDiskCall(call);
    losses.sawDiskCall(call);
    powerCuts.sawDiskCall(call);
    if (luck.strikes('power_cut', `after a ${call.action}`)) {
      powerCuts.cut();
    }
    if (luck.strikes('crash', `after a ${call.action}`)) {
      phone.kill();
    }
    return result;
  };
}

const FOREIGN_ANSWERS = [
  portalPage(200),
  portalPage(200),
  portalPage(403),
  portalPage(404),
  portalJson(200, {status: 'stored'}),
  portalJson(401, {code: 'unauthorized', message: 'Log in to the proxy'}),
  portalJson(429, {code: 'slow_down', message: 'Too many requests'}),
];

/** Everything between the phone and the server. */
export class FaultyNetwork {
  hasSignal = true;
  private callsMade = 0;
  private readonly newest = {reordered_requests: 0, reordered_answers: 0};
  private lastAnswer: Reply | null = null;

  constructor(private readonly world: World) {}

  carry = async (call: Call): Promise<Reply> => {
    const {facts, luck, phone, referee} = this.world;
    const socket = phone.session?.socket;
    referee.sawCall(call);
    if (!this.hasSignal) {
      luck.count('no_signal');
      return offline(call);
    }
    luck.log(`> ${call.route} ${call.id} ${envelopeOf(call)?.after ?? ''}`);
    const reply = await this.roundTrip(call, ++this.callsMade);
    if (luck.strikes('crash', 'before an answer')) {
      phone.kill();
    }
    if (call.route === 'socket' && socket?.dropsAcknowledgements) {
      luck.count('dropped_acknowledgement', call.id);
    }
    if (reply.body.includes(SESSION_ENDED)) {
      facts.endedTokens.add(call.token);
    }
    luck.log(`< ${reply.status} ${call.id}`);
    return reply;
  };

  private async roundTrip(call: Call, number: number): Promise<Reply> {
    const {clock, losses, luck, phone} = this.world;
    const {restores} = losses;
    if (luck.strikes('repeated_request', call.id)) {
      clock.schedule(this.longDelay(), () => this.reachServer(call, restores));
    }
    if (luck.strikes('lost_request', call.id)) {
      return never();
    }
    await this.travel('delayed_request', call);
    this.noteOrder('reordered_requests', number);
    if (luck.strikes('crash', 'during a call')) {
      phone.kill();
    }
    if (
      call.route === 'photo' &&
      call.bytes.length > 1 &&
      luck.strikes('cut_part', call.id)
    ) {
      const arrived = cutShort(call, luck.between(1, call.bytes.length - 1));
      return this.reachServer(arrived, restores).then(() => offline(call));
    }

    const reply =
      this.intercept(call) ??
      (await this.reachServer(
        luck.strikes('refusal', call.id) ? spoiled(call) : call,
        restores,
      ));

    if (!this.hasSignal || luck.strikes('lost_answer', call.id)) {
      return never();
    }
    const answeredAt = clock.elapsed;
    await this.travel('delayed_answer', call);
    losses.sawAnswer(call, answeredAt);
    this.noteOrder('reordered_answers', number);
    // A gateway can give up on a call that the server went on to commit.
    return luck.strikes('server_error', call.id) ? UNAVAILABLE : reply;
  }

  /** An answer from something on the way, so that the server never sees the call. */
  private intercept({route, id}: Call): Reply | null {
    const {facts, luck} = this.world;
    if (luck.strikes('server_error', id)) {
      return json(luck.oneOf([500, 502, 503]), {code: 'error', message: ''});
    }
    if (
      route !== 'http' &&
      this.lastAnswer &&
      luck.strikes('repeated_answer', id)
    ) {
      return this.lastAnswer;
    }
    if (route !== 'socket' && luck.strikes('portal_page', id)) {
      return luck.oneOf(FOREIGN_ANSWERS);
    }
    if (route !== 'socket' && luck.strikes('too_large', id)) {
      facts.refused.add(id);
      return portalPage(413);
    }
    return null;
  }

  private async reachServer(
    call: Call,
    restoresBefore: number,
  ): Promise<Reply> {
    const {backend, facts, losses, luck, referee} = this.world;
    // A restore takes longer than any call stays under way.
    if (losses.restores > restoresBefore) {
      return never();
    }
    const after = envelopeOf(call)?.after;
    if (after && !facts.stored.has(after)) {
      luck.count('held_call', call.id);
    }
    const reply = await backend.answer(call);
    const finding = call.id.startsWith('POST /check') ? reply.body : '';
    luck.log(`  server says ${reply.status} to ${call.id} ${finding}`);
    if (reply.status === 401) {
      luck.count('session_ended');
    }
    facts.noteAnswer(call, reply);
    referee.sawAnswer(call);
    if (call.route !== 'http') {
      this.lastAnswer = reply;
    }
    return reply;
  }

  private travel(
    fault: 'delayed_request' | 'delayed_answer',
    {id}: Call,
  ): Promise<void> {
    const {clock, luck} = this.world;
    return clock.sleep(
      luck.strikes(fault, id) ? this.longDelay() : luck.between(10, 90),
    );
  }

  /** Either side of the server's hold and of each of the phone's timeouts. */
  private longDelay(): number {
    const {luck} = this.world;
    return luck.between(0, luck.oneOf([300, 3_000, 30_000, LONGEST_DELAY_MS]));
  }

  private noteOrder(fault: keyof typeof this.newest, number: number): void {
    if (number < this.newest[fault]) {
      this.world.luck.count(fault);
    }
    this.newest[fault] = Math.max(this.newest[fault], number);
  }
}
