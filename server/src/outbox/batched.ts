import DataLoader from 'dataloader';

const MOST_IN_BATCH = 100;

/**
 * Lets the calls that are ready in one turn of the event loop share a round trip
 * to the database. A lone call waits for nobody, and batches grow with the load.
 */
export function batched<Input, Output>(
  run: (inputs: readonly Input[]) => Promise<(Output | Error)[]>,
): (input: Input) => Promise<Output> {
  const loader = new DataLoader(run, {
    cache: false,
    maxBatchSize: MOST_IN_BATCH,
    batchScheduleFn: setImmediate,
  });
  return input => loader.load(input);
}
