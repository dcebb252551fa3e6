import {photoIdsOf, type Item} from '@dayhaul/core';
import type {TryResult} from '../utils/retryLoop';
import type {Answer, Setback} from './answers';
import {handOver} from './handOver';
import {asSetback, Lane, type LaneParts} from './lane';
import type {Entry} from './queue';

type Result = Answer | {verdict: 'unreadable'};

export interface PhotoLaneEvents {
  untilRecordsRest(): Promise<void>;
  onEmptied(): void;
}

/** Sends the photos of records that the server holds, whenever no record is being sent. */
export class PhotoLane extends Lane {
  private readonly events: PhotoLaneEvents;
  private readonly uploaded = new Set<string>();

  constructor(parts: LaneParts, events: PhotoLaneEvents) {
    super(parts);
    this.events = events;
  }

  /** Every photo has its turn in every try, so a stuck one holds up no other. */
  protected async run(): Promise<TryResult> {
    const {queue} = this.parts;
    while (queue.counts.photos > 0) {
      const outcomes: TryResult[] = [];
      for (const entry of queue.inState('photos')) {
        outcomes.push(
          await this.uploadAll(entry)
            .then(result => this.settle(entry, result))
            .catch(error => this.stall(asSetback(error))),
        );
      }
      if (outcomes.includes('stalled')) {
        return 'stalled';
      }
    }
    this.events.onEmptied();
    return 'done';
  }

  /** One bad photo fails its item, but only after the others have gone. */
  private async uploadAll(entry: Entry): Promise<Result> {
    const [item] = await this.parts.journal.read([entry.id]);
    if (!item || this.stopped) {
      return {verdict: 'unreadable'};
    }
    const photoIds = photoIdsOf(item);
    let setback: Setback | undefined;
    let overall: Answer = {verdict: 'acknowledged'};
    for (const photoId of photoIds.filter(id => !this.uploaded.has(id))) {
      const answer = await this.upload(entry, item, photoId, share =>
        this.noteProgress(entry, photoIds, share),
      );
      if (answer.verdict === 'acknowledged') {
        this.uploaded.add(photoId);
        this.noteProgress(entry, photoIds, 0);
      } else if (answer.verdict === 'refused') {
        overall = {...answer, problem: {...answer.problem, kept: true}};
      } else if (answer.verdict === 'undelivered') {
        setback ??= answer;
      } else {
        return answer;
      }
    }
    if (!setback) {
      photoIds.forEach(id => this.uploaded.delete(id));
    }
    return setback ?? overall;
  }

  /** Where the driver has nothing more to decide, the office is told of a photo that cannot go. */
  private async upload(
    entry: Entry,
    {installId}: Item,
    photoId: string,
    onProgress: (share: number) => void,
  ): Promise<Answer> {
    const {client, numbering} = this.parts;
    const answer = await client.photos.upload(photoId, {
      onProgress,
      mayGoOn: () => this.events.untilRecordsRest().then(() => !this.stopped),
    });
    // A refilled photo that is only turned away may still go with a Resend.
    const givenUp =
      answer.verdict === 'refused' &&
      (entry.refill ? answer.problem.code === 'photo_missing' : entry.left);
    if (!givenUp) {
      return answer;
    }
    // Another phone's photo is left to that phone, since the server stops asking for a lost one.
    return entry.left || installId === numbering.installId
      ? client.reportLostPhoto(photoId, entry.id)
      : {verdict: 'acknowledged'};
  }

  private noteProgress({id}: Entry, photoIds: string[], share: number): void {
    const whole = photoIds.filter(photoId => this.uploaded.has(photoId));
    this.parts.queue.update(id, {photosSent: whole.length + share});
    this.loop.resetBackoff();
    this.parts.onChange();
  }

  private async settle(entry: Entry, result: Result): Promise<TryResult> {
    const {disk, queue, onAcknowledged, onChange} = this.parts;
    const {id, refusal} = entry;
    const attempts = entry.attempts + 1;
    if (this.stopped) {
      return 'stalled';
    }
    if (queue.get(id)?.state !== 'photos') {
      // The server has lost the record meanwhile, so that goes again first.
      return 'done';
    }
    this.logResult('photos', id, result);
    switch (result.verdict) {
      case 'session_ended':
        return this.stall(result);
      case 'undelivered':
        queue.update(id, {attempts, lastError: result.problem});
        return this.stall(result);
      case 'unreadable':
        queue.update(id, {state: 'unreadable'});
        break;
      case 'refused': {
        const lastError = refusal ?? result.problem;
        queue.update(id, {state: 'failed', attempts, lastError});
        break;
      }
      case 'acknowledged':
        if (entry.left) {
          await disk.inTurn(() => handOver(this.parts, id));
        } else if (refusal) {
          queue.update(id, {state: 'failed', lastError: refusal});
        } else {
          queue.release(id);
          onAcknowledged();
        }
    }
    onChange();
    return 'done';
  }
}
