/** One named database of strings. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  /** The value of a missing key is null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: stores all of `entries` or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
