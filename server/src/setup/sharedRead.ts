import {setImmediate as nextTurn} from 'node:timers/promises';
import {Turns} from '../turns';

/**
 * Runs one read at a time for each key. Calls that come meanwhile share the
 * next one, never the running one, so none gets an answer older than itself.
 */
export function sharedRead<Value>(
  read: (key: string) => Promise<Value>,
): (key: string) => Promise<Value> {
  const turns = new Turns();
  const notBegun = new Map<string, Promise<Value>>();

  async function begin(key: string): Promise<Value> {
    await nextTurn();
    notBegun.delete(key);
    return read(key);
  }

  return key => {
    const next = notBegun.get(key) ?? turns.take(key, () => begin(key));
    notBegun.set(key, next);
    return next;
  };
}
