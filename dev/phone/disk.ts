import type {KeyValueStorage} from '../../src/device';
import type {PhoneStore} from './state';

/** Runs `work` unless the disk's state forbids it. Only writing needs room. */
export async function onDisk<Result>(
  store: PhoneStore,
  access: 'read' | 'write' | 'remove' | 'flush',
  work: () => Promise<Result>,
): Promise<Result> {
  const {disk} = store.get();
  if (disk === 'failing') {
    throw new Error('disk I/O error');
  }
  if (disk === 'full' && access === 'write') {
    throw new Error('database or disk is full');
  }
  return work();
}

export function withDiskFaults(
  store: PhoneStore,
  storage: KeyValueStorage,
): KeyValueStorage {
  return {
    getAllKeys: () => onDisk(store, 'read', () => storage.getAllKeys()),
    getMany: keys => onDisk(store, 'read', () => storage.getMany(keys)),
    setMany: rows => onDisk(store, 'write', () => storage.setMany(rows)),
    removeMany: keys => onDisk(store, 'remove', () => storage.removeMany(keys)),
    flush: () => onDisk(store, 'flush', () => storage.flush()),
  };
}
