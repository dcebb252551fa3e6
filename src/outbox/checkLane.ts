import {
  addDigests,
  toInstant,
  type CheckReply,
  type CheckRequest,
} from '@dayhaul/core';
import {z} from 'zod';
import {ignoreStorageFailure} from '../storage/disk';
import type {TryResult} from '../utils/retryLoop';
import {undelivered, type Setback} from './answers';
import {listHoldings, readOldestMadeAt, type Holdings} from './holdings';
import {asSetback, Lane, type LaneParts} from './lane';
import {mendDifference} from './mendDifference';

/** Taking records, learning the surplus and confirming it need three. */
const MOST_ROUNDS = 5;
const SURPLUS = 'cache/serverSurplus';

/** It is also done while records are on their way, and runs again when they have gone. */
type Finding = {verdict: 'done'} | {verdict: 'again'} | Setback;

/** Asks whether the server still holds what this phone does, and sends a queued logout once it does. */
export class CheckLane extends Lane {
  private readonly onPutBack: () => void;
  private due = false;
  private lossFound = false;
  /** The digest of what the server rightly holds beyond this phone, such as another phone's messages. */
  private surplus: number | undefined;

  constructor(parts: LaneParts, onPutBack: () => void) {
    super(parts);
    this.onPutBack = onPutBack;
  }

  /** Requests that come before the call leaves share it. */
  request({lossFound = false} = {}): void {
    this.due = true;
    this.lossFound ||= lossFound;
    this.loop.tryNow();
  }

  protected async run(): Promise<TryResult> {
    this.surplus = undefined;
    let finding: Finding = {verdict: this.due ? 'again' : 'done'};
    for (let round = 0; finding.verdict === 'again'; round++) {
      finding =
        round < MOST_ROUNDS && !this.stopped
          ? await this.compare().catch(asSetback)
          : undelivered('server_trouble');
    }
    if (finding.verdict === 'session_ended') {
      finding = await this.checkAfterLogout();
    }
    if (finding.verdict === 'done') {
      return 'done';
    }
    this.due = true;
    return this.stall(finding);
  }

  private async compare(): Promise<Finding> {
    const {client, clock, numbering, queue, storedValues} = this.parts;
    await numbering.saveInstallId().catch(ignoreStorageFailure);
    this.surplus ??= (await storedValues.read(SURPLUS, z.uint32())) ?? 0;
    const oldestMadeAt = await readOldestMadeAt(this.parts, clock);
    this.due = false;
    const holdings = listHoldings(this.parts, oldestMadeAt);
    const underWay = new Set(Array.from(queue.all(), ({id}) => id));
    const recordsWait = queue.counts.pending > 0;
    const reply = await client.check(this.reportOf(holdings));
    if ('verdict' in reply) {
      return reply;
    }
    numbering.stayAbove(reply.lastSeq ?? 0);
    const lackingPhotos = reply.lackingPhotos.filter(
      ({recordId}) => !underWay.has(recordId),
    );
    const outdated = recordsWait || queue.counts.pending > 0 || this.due;
    if (!reply.difference && lackingPhotos.length === 0) {
      return outdated ? {verdict: 'done'} : this.pass(reply);
    }
    if (outdated && !this.lossFound) {
      return {verdict: 'done'};
    }

    const mending = await mendDifference(
      {...this.parts, onPutBack: this.onPutBack},
      holdings.groups,
      {...reply, lackingPhotos},
    );
    if ('verdict' in mending) {
      return mending;
    }
    this.lossFound = false;
    // When comparing ids has changed nothing, the rest of the difference is the server's own.
    const {digest} = holdings.summary;
    const unchanged = listHoldings(this.parts).summary.digest === digest;
    if (reply.difference && unchanged && !outdated && !this.due) {
      const onServer = Object.values(reply.difference.groups);
      this.surplus = addDigests([...onServer, -digest]);
      if (mending.whole) {
        storedValues.tryToWrite(SURPLUS, this.surplus);
      }
    }
    return reply.difference || mending.whole
      ? {verdict: 'again'}
      : this.pass(reply);
  }

  private reportOf({summary}: Holdings): CheckRequest {
    return {
      ...summary,
      digest: addDigests([summary.digest, this.surplus ?? 0]),
      installId: this.parts.numbering.installId,
      sentAt: toInstant(this.parts.clock.now()),
    };
  }

  private async pass({at}: CheckReply): Promise<Finding> {
    const {client, clock, disk, logout, queue, prune} = this.parts;
    // A record that is still being written goes before the logout.
    await disk.whenIdle();
    if (this.due || this.stopped) {
      return {verdict: 'done'};
    }
    const item = logout.due(queue);
    if (!item) {
      // Only now is old history sure to be a copy, and a clock set ahead makes none old.
      await prune(Math.min(clock.now(), Date.parse(at)));
      return {verdict: 'done'};
    }
    const answer = await client.deliver(item);
    return 'problem' in answer
      ? {verdict: 'undelivered', problem: answer.problem}
      : {verdict: 'session_ended'};
  }

  /** A restore can come after the check, and its 401 looks like that of a logout which has arrived. */
  private async checkAfterLogout(): Promise<Setback> {
    const {client, logout, queue} = this.parts;
    const item = logout.due(queue);
    if (!item || this.stopped) {
      return {verdict: 'session_ended'};
    }
    const report = this.reportOf(listHoldings(this.parts));
    const reply = await client.lastCheck({...report, logoutId: item.id});
    return 'verdict' in reply ? reply : {verdict: 'session_ended', ...reply};
  }
}
