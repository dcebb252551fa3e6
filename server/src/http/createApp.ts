import type {Socket} from 'node:net';
import {HOUR_MS, LIMITS, MINUTE_MS, SERVER_HEADER} from '@dayhaul/core';
import Fastify, {type FastifyError, type FastifyInstance} from 'fastify';
import {notFound, notJson, sendError} from './errors';

/** A call is cut when it falls silent, and not for being slow. */
const SILENCE_MS = MINUTE_MS;
/** The largest photo takes 70 minutes at 10 kbit/s. */
const REQUEST_TIMEOUT_MS = 2 * HOUR_MS;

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
    connectionTimeout: SILENCE_MS,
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

  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_HEADER, '1');
    reply.header('x-content-type-options', 'nosniff');
    if (!reply.hasHeader('cache-control')) {
      reply.header('cache-control', 'no-store');
    }
    done();
  });
  releaseConnectionsOnClose(app);
  return app;
}

/** Node would wait for a connection that has sent nothing yet, and for one kept alive after its last answer. */
function releaseConnectionsOnClose(app: FastifyInstance): void {
  const connections = new Set<Socket>();
  let closing = false;
  app.server.on('connection', connection => {
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
  });
  app.addHook('preClose', async () => {
    closing = true;
    [...connections]
      .filter(connection => connection.bytesRead === 0)
      .forEach(connection => connection.destroy());
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (closing) {
      reply.header('connection', 'close');
    }
    done();
  });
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
