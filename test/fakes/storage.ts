import type {KeyValueStorage, Secrets} from '../../src/device';

export class MemoryStorage implements KeyValueStorage {
  readonly rows = new Map<string, string>();

  /** Sorted, as SQLite gives them, so nothing can lean on the order of writing. */
  async getAllKeys(): Promise<string[]> {
    return [...this.rows.keys()].sort();
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(
      keys.map(key => [key, this.rows.get(key) ?? null]),
    );
  }

  async setMany(rows: Record<string, string>): Promise<void> {
    Object.entries(rows).forEach(([key, value]) => this.rows.set(key, value));
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.rows.delete(key));
  }

  async flush(): Promise<void> {}

  keysWith(...parts: string[]): string[] {
    return [...this.rows.keys()].filter(key =>
      parts.every(part => key.includes(part)),
    );
  }
}

export class MemorySecrets implements Secrets {
  token: string | null = null;
  readonly reservedSeqs = new Map<string, number>();

  async readToken(): Promise<string | null> {
    return this.token;
  }

  async writeToken(token: string): Promise<void> {
    this.token = token;
  }

  async clearToken(): Promise<void> {
    this.token = null;
  }

  async readReservedSeq(installId: string): Promise<number | null> {
    return this.reservedSeqs.get(installId) ?? null;
  }

  async writeReservedSeq(installId: string, seq: number): Promise<void> {
    this.reservedSeqs.set(installId, seq);
  }
}
