import {photoIdsOf, type Item, type ItemKind} from '@dayhaul/core';
import {envelopeOf, type Call, type Reply} from '../fakes/wire';

export interface Made {
  id: string;
  /** Its id when it was saved, which it gives up if a lost record has that too. */
  formId: string;
  userId: string;
  item: Item;
  /** When it really reached the disk. */
  madeAt: number;
  /** Its place among all the run's records, in that order. */
  place: number;
  recordKey: string;
  entryKey: string;
  photoIds: string[];
}

/** Names the save that made an item, whatever id it has since been given. */
export function saveOf({installId, seq, createdAt}: Item): string {
  return `${installId} ${seq} ${createdAt}`;
}

/** What really happened, seen at the disk and at the server, never through the outbox. */
export class Facts {
  readonly made = new Map<string, Made>();
  /** Items and photos that the server holds. */
  stored = new Set<string>();
  /** Refused items that the server has a copy of. */
  keptRefusals = new Set<string>();
  readonly kindsStored = new Set<ItemKind>();
  /** Items and photos refused at least once. */
  readonly refused = new Set<string>();
  /** Photos whose file a fault took from the phone. */
  readonly lostPhotos = new Set<string>();
  /** Records and photos that, through no fault of the app's, neither end held at some time. */
  readonly beyondRecovery = new Set<string>();
  /** A form saved again after a rollback lost its record, and the records that waited then. */
  readonly outOfLine = new Set<string>();
  readonly handedOver = new Set<string>();
  readonly endedTokens = new Set<string>();
  private readonly unsettled = new Set<string>();
  /** Written, while the app still waits for the flush. */
  private readonly beingSaved = new Set<string>();
  private readonly idsBySave = new Map<string, string>();

  noteWrite(rows: Record<string, string>, madeAt: number): void {
    for (const [recordKey, value] of Object.entries(rows)) {
      const [, userId, section] = recordKey.split('/');
      if (section === 'r') {
        this.noteRecord({userId, recordKey, madeAt, item: JSON.parse(value)});
      }
    }
  }

  /** A save ends with its flush, also with one that fails. */
  noteSavesEnded(madeAt: number): void {
    this.beingSaved.forEach(id => (this.made.get(id)!.madeAt = madeAt));
    this.beingSaved.clear();
  }

  noteAnswer(call: Call, reply: Reply): void {
    if (call.route === 'http') {
      // A refill tells the office by itself of a photo whose file is gone.
      const [, photoId] = /photos\/(.+)\/lost$/.exec(call.id) ?? [];
      if (reply.status === 200 && this.lostPhotos.has(photoId)) {
        this.handedOver.add((call.body as {recordId: string}).recordId);
      }
      return;
    }
    const {status, kept} = JSON.parse(reply.body);
    const kind = envelopeOf(call)?.kind;
    if (status === 'stored' && kind === 'logout') {
      this.endedTokens.add(call.token);
    }
    if (status === 'stored') {
      this.stored.add(call.id);
      if (kind) {
        this.kindsStored.add(kind);
      }
    } else if (status === 'refused') {
      this.refused.add(call.id);
      if (kept) {
        this.keptRefusals.add(call.id);
      }
    }
  }

  madeBy(userId: string): Made[] {
    return [...this.made.values()].filter(made => made.userId === userId);
  }

  /** The records that have to be in the outbox. */
  owed(): Made[] {
    const owed = Array.from(this.unsettled, id => this.made.get(id)!).filter(
      ({id, photoIds}) =>
        !this.isWithSupervisor(id) &&
        !(this.stored.has(id) && photoIds.every(it => this.stored.has(it))),
    );
    if (owed.length < this.unsettled.size) {
      this.oweOnly(owed);
    }
    return owed;
  }

  owedBy(userId: string): Made[] {
    return this.owed().filter(
      made => made.userId === userId && !this.beingSaved.has(made.id),
    );
  }

  /** From now on the others are the check's to look after, not the outbox's. */
  oweOnly(owed: Made[]): void {
    this.unsettled.clear();
    owed.forEach(({id}) => this.unsettled.add(id));
  }

  isWithSupervisor(id: string): boolean {
    return (
      this.handedOver.has(id) &&
      (this.keptRefusals.has(id) || this.stored.has(id))
    );
  }

  /** Whether anything has given the record a reason to fail. */
  mayHaveFailed({id, photoIds}: Made): boolean {
    return [id, ...photoIds].some(
      part => this.refused.has(part) || this.lostPhotos.has(part),
    );
  }

  private noteRecord(
    row: Pick<Made, 'userId' | 'recordKey' | 'madeAt' | 'item'>,
  ): void {
    const {id} = row.item;
    const earlier = this.made.get(id);
    const save = saveOf(row.item);
    const formId = this.idsBySave.get(save) ?? id;
    if (earlier && !this.idsBySave.has(save)) {
      // The server takes it for the original, which also lets the next record pass those before.
      [id, ...this.unsettled].forEach(it => this.outOfLine.add(it));
    } else if (formId !== id) {
      this.outOfLine.add(id);
    } else if (!earlier) {
      this.unsettled.add(id);
      this.beingSaved.add(id);
    }
    this.idsBySave.set(save, formId);
    this.made.set(id, {
      ...row,
      id,
      formId,
      madeAt: earlier?.madeAt ?? row.madeAt,
      place: this.made.get(formId)?.place ?? this.made.size,
      entryKey: `u/${row.userId}/o/${id}`,
      photoIds: photoIdsOf(row.item),
    });
  }
}
