import {CheckLane} from './checkLane';
import type {Lane, LaneParts} from './lane';
import {PhotoLane} from './photoLane';
import {RecordLane} from './recordLane';

/** Records go first, then their photos. Once they have gone, the check asks whether all is there. */
export class Sender {
  readonly records: RecordLane;
  readonly photos: PhotoLane;
  readonly check: CheckLane;
  private readonly parts: LaneParts;
  private backlogReported = false;

  constructor(parts: LaneParts) {
    this.parts = parts;
    this.records = new RecordLane(parts, {
      onPhotosDue: () => this.photos.loop.tryNow(),
      onEmptied: () => this.check.request(),
      onLossFound: () => this.check.request({lossFound: true}),
    });
    this.photos = new PhotoLane(parts, {
      untilRecordsRest: () => this.records.loop.untilAtRest(),
      onEmptied: () => this.check.request(),
    });
    this.check = new CheckLane(parts, () => {
      this.sendWaiting();
      parts.onChange();
    });
  }

  get lanes(): Lane[] {
    return [this.records, this.photos, this.check];
  }

  /** Sends what waits. A logout goes by way of the check. */
  tryNow(): void {
    this.sendWaiting();
    if (this.parts.logout.due(this.parts.queue)) {
      this.check.request();
    }
  }

  /** While records are going, one check tells the server of them, and the next follows the last. */
  checkNow(): void {
    if (!this.backlogReported || this.check.loop.stalled) {
      this.check.request();
      this.backlogReported = this.records.loop.running;
      void this.records.loop.untilAtRest().then(() => {
        this.backlogReported = false;
      });
    }
  }

  private sendWaiting(): void {
    const {counts} = this.parts.queue;
    if (counts.pending > 0) {
      this.records.loop.tryNow();
    }
    if (counts.photos > 0) {
      this.photos.loop.tryNow();
    }
  }
}
