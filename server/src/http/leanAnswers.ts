import compress from '@fastify/compress';
import etag from '@fastify/etag';
import type {FastifyInstance} from 'fastify';

/** Routes added afterwards compress their answers, and answer 304 to a caller who holds the same one. */
export async function leanAnswers(scope: FastifyInstance): Promise<void> {
  await scope.register(etag, {weak: true});
  await scope.register(compress, {
    // The one that Android's OkHttp unpacks.
    encodings: ['gzip'],
    globalDecompression: false,
    threshold: 512,
    // A stream for each of thousands of small answers would cost more memory than they do.
    syncThreshold: 64 * 1024,
  });
}
