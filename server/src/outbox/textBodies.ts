import type {FastifyInstance, FastifyRequest} from 'fastify';
import {ApiError, explain} from '../http/errors';
import {isAboutContent} from './refusals';

/**
 * Hands a scope's routes each body as it came, so that even what is not JSON can be
 * refused and kept. `onUnreadable` answers for one that Fastify would not read.
 */
export function takeBodiesAsText(
  scope: FastifyInstance,
  onUnreadable: (request: FastifyRequest, problem: ApiError) => unknown,
): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    '*',
    {parseAs: 'buffer'},
    (_request, bytes, done) => done(null, bytes.toString()),
  );
  scope.setErrorHandler(async (thrown, request) => {
    const error = explain(thrown, request.log);
    if (thrown instanceof ApiError || !isAboutContent(error)) {
      throw error;
    }
    return onUnreadable(request, error);
  });
}
