import type {Item} from '@dayhaul/core';
import type {Arrival, Turn, Verdict} from '../arrival';

/** What is particular to one kind of item. */
export interface Kind<Own extends Item> {
  /**
   * Judges a new item, and does what must happen only once. A refusal is committed, so it comes
   * before any write. What a driver did has already happened, so it is flagged and never refused.
   */
  receive(arrival: Arrival, item: Own): Promise<Verdict<Own>>;
  /** Writes the rows that follow from the item alone. A rebuild calls it again. */
  derive?(turn: Turn, item: Own): Promise<void>;
  /** Takes back what `receive` did. A rebuild calls it again, in place of `derive`. */
  undo?(turn: Turn, item: Own): Promise<void>;
}
