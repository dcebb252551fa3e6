import {expect, test, vi} from 'vitest';
import {sharedRead} from './sharedRead';

function controlledReads() {
  const begun = [];
  const read = sharedRead(
    key => new Promise((resolve, reject) => begun.push({key, resolve, reject})),
  );
  const nth = (count: number) => vi.waitUntil(() => begun[count - 1], 60_000);
  return {begun, read, nth};
}

test('calls made during a read share the next one', async () => {
  const {begun, read, nth} = controlledReads();
  const early = read('a');
  const first = await nth(1);
  const late = [read('a'), read('a')];

  first.resolve('before the edit');
  (await nth(2)).resolve('after it');

  expect(await Promise.all([early, ...late])).toEqual([
    'before the edit',
    'after it',
    'after it',
  ]);
  expect(begun).toHaveLength(2);
});

test('keys share nothing, and a failure is not kept', async () => {
  const {read, nth} = controlledReads();
  const [ofA, ofB] = [read('a'), read('b')];

  (await nth(2)).resolve('b');
  expect(await ofB).toBe('b');
  (await nth(1)).reject(new Error('down'));
  await expect(ofA).rejects.toThrow('down');

  const again = read('a');
  (await nth(3)).resolve('a');
  expect(await again).toBe('a');
});
