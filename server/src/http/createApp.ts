import {LIMITS} from '@dayhaul/core';
import Fastify, {type FastifyError, type FastifyInstance} from 'fastify';
import {notFound, notJson, sendError} from './errors';

/** Longer than the app allows a photo upload. */
const REQUEST_TIMEOUT_MS = 150_000;

export interface HttpOptions {
  /** Without it, nothing is logged. */
  log?: {level: string; stream?: {write(line: string): void}};
  /** The proxies whose X-Forwarded-For is believed: addresses or ranges. */
  trustedProxies?: string[];
}

/** Fastify with this API's conventions: JSON in, and a code and a message on every error. */
export function createApp({log, trustedProxies}: HttpOptions): FastifyInstance {
  const app = Fastify({
    logger: log ? {...log, serializers: {err: describeError}} : false,
    trustProxy: trustedProxies,
    bodyLimit: LIMITS.itemBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => sendError(reply, error),
  });
  app.setErrorHandler((error, _request, reply) => sendError(reply, error));
  app.setNotFoundHandler((_request, reply) =>
    sendError(reply, notFound('address')),
  );

  // HTTP clients label an empty body in many ways, so the label is not consulted.
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    '*',
    {parseAs: 'string'},
    (request, text, done) =>
      parseJson(request, text || '{}', (error, body) =>
        done(error && notJson(), body),
      ),
  );

  let closing = false;
  app.addHook('preClose', async () => {
    closing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('x-content-type-options', 'nosniff');
    if (!reply.hasHeader('cache-control')) {
      reply.header('cache-control', 'no-store');
    }
    if (closing) {
      // A connection kept alive would hold the shutdown up.
      reply.header('connection', 'close');
    }
    done();
  });
  return app;
}

/** Leaves out an error's other fields, where PostgreSQL quotes whole rows. */
function describeError({name, code, message, stack = ''}: FastifyError): {
  type: string;
  code: string;
  message: string;
  stack: string;
} {
  return {type: name, code, message, stack};
}
