import { openSql } from "@homeward/desktop/device/sql";
import type { KeyValue } from "@homeward/engine";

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

export const memorySql = () => openSql(":memory:");
