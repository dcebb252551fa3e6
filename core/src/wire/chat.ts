import {z} from 'zod';
import {idField, instantField, LIMITS} from './fields';
import {adjustmentSchema, type Adjustment} from './payloads';
import {openObject} from './unknownFields';

export const messageSchema = openObject({
  /** Made by the sender's phone, so unique only together with `senderId`. */
  id: z.string(),
  /** Its place in the thread: 1, 2, 3 in the order stored, with no gaps. */
  position: z.number(),
  driverId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  body: z.string(),
  photoId: z.string().nullable(),
  /** Only a supervisor's message has one. */
  adjustment: adjustmentSchema.nullish(),
  /** When it was written, by the sender's clock. */
  sentAt: z.string(),
  receivedAt: z.string(),
  readAt: z.string().nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export type AdjustingMessage = Message & {adjustment: Adjustment};

export function hasAdjustment<Sent extends Pick<Message, 'adjustment'>>(
  message: Sent,
): message is Sent & {adjustment: Adjustment} {
  return Boolean(message.adjustment);
}

export const messagesQuery = z.object({
  driverId: idField.optional(),
  /** A message's position, or its id. */
  before: z.union([idField, z.coerce.number().int().min(0)]).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.messagesPerPage).default(50),
});

export interface MessagesReply {
  messages: Message[];
  /** How many of the other side's messages in the whole thread are unread. */
  unread: number;
}

/** Marks the other side's messages as read, up to and including a position. */
export const markReadSchema = z.object({
  driverId: idField,
  position: z.int32().min(0),
  /** Of the message at that position. A restore gives positions out again, and then nothing is marked. */
  receivedAt: instantField.optional(),
});
export type MarkRead = z.infer<typeof markReadSchema>;

export interface ReadReceipt extends Omit<MarkRead, 'receivedAt'> {
  readBy: 'driver' | 'company';
  readAt: string;
  /** What the reading side still has unread. */
  unread: number;
}
