import {photoIdsOf, type Item, type ItemKind} from '@dayhaul/core';
import type {HttpReply} from '../../src/device';
import type {Call} from '../fakes/wire';

export interface Made {
  id: string;
  userId: string;
  /** Its place among all the run's records, by when it reached the disk. */
  place: number;
  recordKey: string;
  entryKey: string;
  photoIds: string[];
}

/** What really happened, seen at the disk and at the server, never through the outbox. */
export class Facts {
  readonly made = new Map<string, Made>();
  /** Items and photos that the server has said it holds. */
  readonly stored = new Set<string>();
  readonly kindsStored = new Set<ItemKind>();
  /** Items and photos refused at least once. */
  readonly refused = new Set<string>();
  readonly lostPhotos = new Set<string>();
  readonly handedOver = new Set<string>();
  readonly endedTokens = new Set<string>();
  private readonly keptForSupervisor = new Set<string>();

  noteWrite(rows: Record<string, string>): void {
    for (const [recordKey, value] of Object.entries(rows)) {
      const [, userId, section] = recordKey.split('/');
      const item: Item | null = section === 'r' ? JSON.parse(value) : null;
      if (item) {
        const {id} = item;
        const earlier = this.made.get(id);
        this.made.set(id, {
          id,
          userId,
          place: earlier?.place ?? this.made.size,
          recordKey,
          entryKey: `u/${userId}/o/${id}`,
          photoIds: photoIdsOf(item),
        });
      }
    }
  }

  noteAnswer(call: Call, reply: HttpReply): void {
    if (call.route === 'http') {
      return;
    }
    const {status, kept} = JSON.parse(reply.body);
    const kind = call.route === 'photo' ? null : call.envelope.kind;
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
        this.keptForSupervisor.add(call.id);
      }
    }
  }

  madeBy(userId: string): Made[] {
    return [...this.made.values()].filter(made => made.userId === userId);
  }

  /** The records that the phone is still answerable for. */
  owed(): Made[] {
    return [...this.made.values()].filter(
      ({id, photoIds}) =>
        !this.isWithSupervisor(id) &&
        !(this.stored.has(id) && photoIds.every(it => this.stored.has(it))),
    );
  }

  isWithSupervisor(id: string): boolean {
    return (
      this.handedOver.has(id) &&
      (this.keptForSupervisor.has(id) || this.stored.has(id))
    );
  }

  /** Whether anything has given the record a reason to fail. */
  mayHaveFailed({id, photoIds}: Made): boolean {
    return [id, ...photoIds].some(
      part => this.refused.has(part) || this.lostPhotos.has(part),
    );
  }
}
