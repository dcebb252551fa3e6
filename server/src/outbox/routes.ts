import type {FastifyInstance} from 'fastify';
import {allow, tokenOf} from '../http/access';
import {ApiError, explain} from '../http/errors';
import {fromHttp, unreadable} from './delivery';
import type {Ingest} from './ingest';
import {isAboutContent} from './refusals';

export function outboxRoutes(app: FastifyInstance, ingest: Ingest): void {
  app.register(async scope => {
    // Ingest reads the text itself, so that even what is not JSON is refused and kept.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      '*',
      {parseAs: 'buffer'},
      (_request, bytes, done) => done(null, bytes.toString()),
    );

    // A body that Fastify would not read is refused in the same form as any other.
    scope.setErrorHandler(async (thrown, request) => {
      const error = explain(thrown, request.log);
      if (thrown instanceof ApiError || !isAboutContent(error)) {
        throw error;
      }
      return ingest(tokenOf(request), unreadable(error));
    });

    // The ledger is this route's log.
    scope.post<{Body?: string}>(
      '/outbox',
      {...allow('ingest'), logLevel: 'warn'},
      request => ingest(tokenOf(request), fromHttp(request.body ?? '')),
    );
  });
}
