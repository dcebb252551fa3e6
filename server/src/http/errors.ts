import {
  describeProblems,
  PREDECESSOR_MISSING,
  SESSION_ENDED,
  type ErrorBody,
} from '@dayhaul/core';
import type {FastifyBaseLogger, FastifyError, FastifyReply} from 'fastify';
import pg from 'pg';
import {ZodError} from 'zod';

const MOST_FIELDS = 200;
/** PostgreSQL's error classes for bad data, a broken constraint and bad SQL. */
const BAD_STATEMENT = /^(22|23|42)/;

/** A failure whose message is fit to show to the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;
  readonly headers: Record<string, number> = {};

  constructor(
    status: number,
    code: string,
    message: string,
    fields?: ErrorBody['fields'],
  ) {
    super(message);
    this.status = status;
    this.body = {code, message, fields};
  }
}

export function fieldError(
  status: number,
  code: string,
  field: string,
  message: string,
): ApiError {
  return new ApiError(status, code, message, {[field]: message});
}

export function sessionEnded(): ApiError {
  return new ApiError(
    401,
    SESSION_ENDED,
    'Your session has ended. Sign in again.',
  );
}

export function accountInactive(): ApiError {
  return new ApiError(
    403,
    'account_inactive',
    'This account has been deactivated. Ask your supervisor.',
  );
}

export function forbidden(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

export function notFound(thing: string): ApiError {
  return new ApiError(404, 'not_found', `There is no such ${thing}.`);
}

export function notJson(): ApiError {
  return new ApiError(400, 'invalid', 'The request is not valid JSON.');
}

export function tooLarge(): ApiError {
  return new ApiError(
    413,
    'too_large',
    'This is too large: a record may have 256 KB and a photo 5 MB.',
  );
}

export function unavailable(): ApiError {
  return new ApiError(
    503,
    'unavailable',
    'The server cannot answer right now. Try again in a moment.',
  );
}

export function predecessorMissing(): ApiError {
  return new ApiError(
    503,
    PREDECESSOR_MISSING,
    'An earlier record has not arrived yet.',
  );
}

/** What to tell the caller about anything thrown. Only the unexpected is logged. */
export function explain(error: unknown, log: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodError) {
    return invalid(error);
  }
  const {statusCode = 500, message} = error as FastifyError;
  if (statusCode < 500) {
    return statusCode === 413
      ? tooLarge()
      : new ApiError(statusCode, 'invalid', message);
  }
  log.error({err: error}, 'a call failed');
  return isBug(error)
    ? new ApiError(500, 'internal', 'Something went wrong on the server.')
    : unavailable();
}

export function sendError(reply: FastifyReply, error: unknown): void {
  const {status, headers, body} = explain(error, reply.log);
  reply.code(status).headers(headers).send(body);
}

export function invalid(error: ZodError): ApiError {
  // Reversed, so that a field's first problem is the one that stays.
  const fields = error.issues
    .slice(0, MOST_FIELDS)
    .filter(({path}) => path.length > 0)
    .map(({path, message}) => [path.join('.'), message])
    .reverse();
  return new ApiError(
    400,
    'invalid',
    describeProblems(error),
    Object.fromEntries(fields),
  );
}

/** As against trouble in reaching the database, which passes. */
function isBug(error: unknown): boolean {
  return error instanceof pg.DatabaseError
    ? BAD_STATEMENT.test(error.code ?? '')
    : [TypeError, RangeError, ReferenceError].some(
        kind => error instanceof kind,
      );
}
