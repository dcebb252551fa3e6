import {
  deliverySchema,
  idField,
  itemSchema,
  LIMITS,
  type Item,
} from '@dayhaul/core';
import {z} from 'zod';
import {tooLarge, type ApiError} from '../http/errors';
import {malformed} from './reasons';

interface Sent {
  /** The id exactly as it came, to echo. */
  sentId: string | null;
  /** The same as a UUID, if it is one. */
  id: string | null;
  /** What came, to keep if it is refused. Null when it cannot be kept whole. */
  text: string | null;
  /** The same, parsed but unchecked. */
  content: unknown;
}

export interface SoundDelivery extends Sent, z.infer<typeof deliverySchema> {
  item: Item;
}

interface FaultyDelivery extends Sent {
  item?: undefined;
  after?: undefined;
  refill?: undefined;
  problem: ApiError;
}

/** One call's worth of the outbox, by either route. */
export type Delivery = SoundDelivery | FaultyDelivery;

const withId = z.object({id: z.string()});

export function fromHttp(text: string): Delivery {
  let sent: unknown;
  try {
    sent = JSON.parse(text);
    const item = itemSchema.parse(sent);
    const attempt = deliverySchema.parse(sent);
    // An item that waited for itself would wait for ever.
    const after = attempt.after === item.id ? null : attempt.after;
    return {...idsOf(sent), text, item, ...attempt, after};
  } catch (error) {
    return {...idsOf(sent), text, problem: malformed(error)};
  }
}

export function fromSocket(sent: unknown): Delivery {
  const text = toJson(sent);
  return text === null || Buffer.byteLength(text) > LIMITS.itemBytes
    ? unreadable(tooLarge(), sent)
    : fromHttp(text);
}

export function unreadable(problem: ApiError, sent?: unknown): Delivery {
  return {...idsOf(sent), text: null, problem};
}

function idsOf(sent: unknown): Omit<Sent, 'text'> {
  const sentId = withId.safeParse(sent).data?.id ?? null;
  return {content: sent, sentId, id: idField.safeParse(sentId).data ?? null};
}

/** Null for what is nested too deeply to write out. */
function toJson(sent: unknown): string | null {
  try {
    return JSON.stringify(sent) ?? '';
  } catch {
    return null;
  }
}
