/** The part of AsyncStorage that Dayhaul uses. Calls take effect in the order made. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A missing key reads as null. A rejection says nothing about what is stored. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction: resolves once every row is on disk, rejects with none written. */
  setMany(rows: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
