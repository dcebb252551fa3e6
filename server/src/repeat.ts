import type {FastifyInstance} from 'fastify';

/** Runs a chore at intervals for as long as the server does. */
export function repeat(
  app: FastifyInstance,
  intervalMs: number,
  chore: () => Promise<void>,
): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('onReady', async () => {
    timer = setInterval(
      () => chore().catch(err => app.log.warn({err}, 'a chore failed')),
      intervalMs,
    );
  });
  app.addHook('preClose', async () => clearInterval(timer));
}
