export interface Clock {
  now(): number;
  /** Returns the function that cancels it. */
  after(ms: number, run: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

/** `get` gives null only for a key that is not there. A store that cannot be read rejects. */
export interface KeyValue {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

/** One SQLite connection. The engine sends one statement at a time, `BEGIN` and `COMMIT` among them. */
export interface Sql {
  /** The rows that the statement gives; none for one that gives no rows. */
  execute(statement: string, parameters: SqlValue[]): Promise<unknown[]>;
}
