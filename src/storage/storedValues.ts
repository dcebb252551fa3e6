import {z} from 'zod';
import {ignoreStorageFailure, type Disk} from './disk';
import {decode, encodeRow, versionedRow} from './rows';

const valueRow = versionedRow.extend({value: z.unknown()});

/** Copies of what the server holds go under `cache/`, and a logout clears them. */
export type StoredValueKey = `${'cache' | 'draft' | 'state'}/${string}`;

/** A user's small JSON values that are not records: drafts, settings and caches. */
export class StoredValues {
  private readonly disk: Disk;

  constructor(disk: Disk) {
    this.disk = disk;
  }

  /** Undefined when missing or not as `schema` says. It waits for earlier writes, and rejects when storage fails. */
  read<Value>(
    name: StoredValueKey,
    schema: z.ZodType<Value>,
  ): Promise<Value | undefined> {
    const key = this.disk.keys.storedValue(name);
    return this.disk.inTurn(async () => {
      const rows = await this.disk.read([key]);
      const {data, error} = schema.safeParse(
        decode(rows[key], valueRow)?.value,
      );
      if (error && rows[key] !== null) {
        this.disk.log.warn('stored value not readable', error, {name});
      }
      return data;
    });
  }

  write(name: StoredValueKey, value: unknown): Promise<void> {
    // Encoded at once, because the caller may go on to change the value.
    const rows = {[this.disk.keys.storedValue(name)]: encodeRow({value})};
    return this.disk.inTurn(() => this.disk.write(rows));
  }

  /** For a value that is safe to lose. */
  tryToWrite(name: StoredValueKey, value: unknown): void {
    this.write(name, value).catch(ignoreStorageFailure);
  }

  remove(name: StoredValueKey): Promise<void> {
    return this.disk.inTurn(() =>
      this.disk.remove([this.disk.keys.storedValue(name)]),
    );
  }
}

export async function removeCaches(disk: Disk): Promise<void> {
  const allKeys = await disk.listKeys();
  await disk.remove(
    allKeys.filter(key => key.startsWith(disk.keys.storedValue('cache/'))),
  );
}
