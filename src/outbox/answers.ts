import {PREDECESSOR_MISSING, SESSION_ENDED} from '@dayhaul/core';
import {z} from 'zod';
import {decode} from '../storage/rows';
import type {HttpReply} from './transport';

export const problemSchema = z.object({
  code: z.enum([
    'no_answer',
    'server_trouble',
    'foreign_answer',
    'storage_trouble',
    'refused',
    'too_large',
    'photo_refused',
    'photo_missing',
  ]),
  /** The server's own words. */
  message: z.string().optional(),
  /** The server holds the record, so the driver may leave it with the supervisor. */
  kept: z.boolean().optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** An answer that says nothing about what was sent. */
export type Setback =
  | {verdict: 'session_ended'; mayClear?: boolean}
  | {verdict: 'undelivered'; problem: Problem; predecessorMissing?: true};

export type Answer =
  | {verdict: 'acknowledged'; record?: unknown}
  | {verdict: 'refused'; problem: Problem}
  | Setback;

const anyJson = z.unknown();
const bodySchema = z
  .object({
    id: z.string().nullable(),
    status: z.string(),
    code: z.string(),
    message: z.string(),
    kept: z.boolean(),
    record: z.unknown(),
  })
  .partial();

export function undelivered(code: Problem['code']): Setback {
  return {verdict: 'undelivered', problem: {code}};
}

/** Portals and proxies answer with any status, so a status counts only beside our own body. */
export function readHttpAnswer(id: string, {status, body}: HttpReply): Answer {
  const answer = readAnswer(id, decode(body, anyJson));
  const believable = {
    acknowledged: status === 200,
    session_ended: status === 401,
    refused: status >= 400 && status < 500,
    undelivered: status === 503,
  };
  if (believable[answer.verdict]) {
    return answer;
  }
  if (status === 413) {
    // Whoever says it, no number of tries will get these bytes through.
    return {verdict: 'refused', problem: {code: 'too_large'}};
  }
  return undelivered(
    status >= 500 || status === 429 ? 'server_trouble' : 'foreign_answer',
  );
}

/** What an unexpected reply means to a call that carried no item. */
export function readSetback(reply: HttpReply): Setback {
  const answer = readHttpAnswer('', reply);
  return answer.verdict === 'session_ended' || answer.verdict === 'undelivered'
    ? answer
    : undelivered('foreign_answer');
}

/** Reads a reply's body, which is the same over HTTP and the socket. */
export function readAnswer(id: string, reply: unknown): Answer {
  const body = bodySchema.safeParse(reply).data;
  if (body?.code === SESSION_ENDED) {
    return {verdict: 'session_ended'};
  }
  if (body?.id === id && body.status === 'stored') {
    return {verdict: 'acknowledged', record: body.record};
  }
  if (body?.id === id && body.status === 'refused') {
    return {
      verdict: 'refused',
      problem: {code: 'refused', message: body.message, kept: body.kept},
    };
  }
  return {
    ...undelivered('server_trouble'),
    ...(body?.code === PREDECESSOR_MISSING && {predecessorMissing: true}),
  };
}
