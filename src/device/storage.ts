/** The part of AsyncStorage that Dayhaul uses, and a flush. Calls take effect in the order made. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A missing key reads as null. A rejection says nothing about what is stored. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction: resolves once every row would outlast a kill, rejects with none written. */
  setMany(rows: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  /** Makes every earlier change outlast a power cut too. A rejection undoes none of them. */
  flush(): Promise<void>;
}

/** The system found the storage corrupt and emptied it. */
export interface StorageLoss {
  id: string;
  foundAt: number;
}

/** Kept apart from the storage. Either call rejects when that place fails too. */
export interface StorageLosses {
  unreported(): Promise<StorageLoss | null>;
  markReported(): Promise<void>;
}
