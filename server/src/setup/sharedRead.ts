import {setImmediate as nextTurn} from 'node:timers/promises';
import {QueueByKey} from '../queueByKey';

/**
 * Runs one read at a time for each key. Calls that come meanwhile share the
 * next one, never the running one, so none gets an answer older than itself.
 */
export function sharedRead<Value>(
  read: (key: string) => Promise<Value>,
): (key: string) => Promise<Value> {
  const queue = new QueueByKey();
  const notBegun = new Map<string, Promise<Value>>();

  async function begin(key: string): Promise<Value> {
    await nextTurn();
    notBegun.delete(key);
    return read(key);
  }

  return key => {
    const next = notBegun.get(key) ?? queue.run(key, () => begin(key));
    notBegun.set(key, next);
    return next;
  };
}
