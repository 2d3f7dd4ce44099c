import type { KeyValueStore } from '@/services/key-value-store';

/** In-memory databases. Reusing one instance for a second app simulates a restart. */
export class FakeStorage {
  /** Every successful `setMany`, oldest first. */
  readonly writes: { databaseName: string; entries: Record<string, string> }[] = [];
  shouldFailWrites = false;
  shouldFailReads = false;
  private readonly databases = new Map<string, Map<string, string>>();

  getDatabase(databaseName: string): Map<string, string> {
    const database = this.databases.get(databaseName) ?? new Map<string, string>();
    this.databases.set(databaseName, database);
    return database;
  }

  readonly openKeyValueStore = (databaseName: string): KeyValueStore => {
    const database = this.getDatabase(databaseName);
    const assertAvailable = (shouldFail: boolean): void => {
      if (shouldFail) throw new Error(`injected failure in database ${databaseName}`);
    };
    return {
      getAllKeys: async () => {
        assertAvailable(this.shouldFailReads);
        return [...database.keys()];
      },
      getMany: async (keys) => {
        assertAvailable(this.shouldFailReads);
        return Object.fromEntries(keys.map((key) => [key, database.get(key) ?? null]));
      },
      setMany: async (entries) => {
        assertAvailable(this.shouldFailWrites);
        for (const [key, value] of Object.entries(entries)) database.set(key, value);
        this.writes.push({ databaseName, entries });
      },
      removeMany: async (keys) => {
        assertAvailable(this.shouldFailWrites);
        for (const key of keys) database.delete(key);
      },
    };
  };
}
