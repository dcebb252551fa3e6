import {z} from 'zod';
import type {Names} from './company';
import {idField} from './fields';
import type {Flag, Item} from './items';

/** These hold only while a day stays open, so no record carries them as a flag. */
export const OPEN_DAY_CAUSES = ['left_open', 'open_when_deactivated'] as const;

export type ReviewCause = Flag | (typeof OPEN_DAY_CAUSES)[number];

interface ReviewHeader {
  /** Made by the server, and higher once another record joins. Also the `before` of the next page. */
  id: number;
  userId: string;
  fullName: string;
  receivedAt: string;
}

/** All that is unseen of one user, date and cause. */
export interface FlaggedReview extends ReviewHeader {
  outcome: 'flagged';
  flags: [ReviewCause];
  date: string;
  count: number;
  /** The newest of its records, and a few of those before, newest first. */
  item: Item;
  earlier: Item[];
  /** By how much, where that can be said: in minutes, or for `odometer` in km. */
  amount: number | null;
}

export interface RefusedReview extends ReviewHeader {
  outcome: 'refused';
  message: string;
  /** What was sent, which need not be JSON. */
  content: string;
}

export type Review = FlaggedReview | RefusedReview;

export const reviewsQuery = z.object({
  driverId: idField.optional(),
  before: z.coerce.number().int().min(0).optional(),
});

export interface ReviewsReply {
  /** Unseen ones, newest first. */
  reviews: Review[];
  hasMore: boolean;
  /** On this page and those after it. */
  total: number;
  /** Of all that this page's records name. */
  names: Names;
}

const reviewId = z.int().min(0);

/** Some reviews, or all up to one. What came in after the supervisor looked stays unseen. */
export const reviewsSeenSchema = z
  .object({ids: z.array(reviewId).min(1).max(500), upTo: reviewId})
  .partial()
  .refine(({ids, upTo}) => (ids === undefined) !== (upTo === undefined), {
    path: ['ids'],
    error: 'Give either ids or upTo',
  });
export type ReviewsSeen = z.infer<typeof reviewsSeenSchema>;
