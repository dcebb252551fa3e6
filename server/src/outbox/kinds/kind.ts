import type {Item} from '@dayhaul/core';
import type {Arrival, StoredJourney, Turn, Verdict} from '../arrival';

/** What is particular to one kind of item. `journey` is its journey as it stood before. */
export interface Kind<Own extends Item> {
  /** Only reads. What a driver did has already happened, so it is flagged and never refused. */
  judge?(
    arrival: Arrival,
    item: Own,
    journey: StoredJourney,
  ): Promise<Verdict<Own>>;
  /** Writes the rows that follow from the item alone. A rebuild calls it again. */
  derive?(turn: Turn, item: Own): Promise<void>;
  /** Does what must happen once, when the item arrives. */
  apply?(arrival: Arrival, item: Own, journey: StoredJourney): Promise<void>;
  /** Takes back what `apply` did. A rebuild calls it again, in place of `derive`. */
  undo?(turn: Turn, item: Own): Promise<void>;
}
