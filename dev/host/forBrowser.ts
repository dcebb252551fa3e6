import {SERVER_HEADER} from '@dayhaul/core';
import cors from '@fastify/cors';
import type {TestServerOptions} from '../server';

/** What the server needs when the app is a page at `origin`. A phone needs no CORS. */
export function forBrowserAt(origin: string): TestServerOptions {
  return {
    passkeys: {rpId: 'localhost', origins: [origin]},
    prepare: app =>
      app.register(cors, {
        origin,
        methods: '*',
        exposedHeaders: [SERVER_HEADER, 'date', 'etag', 'content-range'],
        maxAge: 7200,
      }),
  };
}
