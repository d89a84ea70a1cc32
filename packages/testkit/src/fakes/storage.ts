import type { KeyValue, Sql } from "@homeward/engine";
import Database from "better-sqlite3";

export class MemoryKeyValue implements KeyValue {
  readonly values = new Map<string, string>();
  /** While set, every call rejects with it, as a locked keychain does. */
  failure: Error | null = null;

  get = async (key: string) => this.#open().get(key) ?? null;
  set = async (key: string, value: string) => void this.#open().set(key, value);
  remove = async (key: string) => void this.#open().delete(key);

  #open(): Map<string, string> {
    if (this.failure) throw this.failure;
    return this.values;
  }
}

export function memorySql(): Sql {
  const database = new Database(":memory:");
  return {
    async execute(statement, parameters) {
      const prepared = database.prepare(statement);
      if (prepared.reader) return prepared.all(parameters);
      prepared.run(parameters);
      return [];
    },
  };
}
