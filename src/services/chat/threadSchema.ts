import {adjustmentSchema} from '@dayhaul/core';
import {z} from 'zod';
import type {Thread} from '../../redux/thread';

export const threadSchema: z.ZodType<Thread> = z.looseObject({
  messages: z.array(
    z.looseObject({
      id: z.string(),
      position: z.number(),
      driverId: z.string(),
      senderId: z.string(),
      senderName: z.string(),
      body: z.string(),
      photoId: z.string().nullable(),
      adjustment: adjustmentSchema.nullish(),
      sentAt: z.string(),
      receivedAt: z.string(),
      readAt: z.string().nullable(),
    }),
  ),
  readUpTo: z.object({driver: z.number(), company: z.number()}),
  seenUpTo: z.number(),
  placedIds: z.array(z.string()),
});
