import { closeSync, fsyncSync, openSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import * as z from "zod";

/** Small named texts. A write is whole and durable by the time it returns. */
export interface Storage {
  /** Where a text is kept, for messages. */
  locate(name: string): string;
  read(name: string): string | null;
  write(name: string, text: string): void;
}

function withFile(path: string, flags: string, use: (file: number) => void): void {
  const file = openSync(path, flags, 0o600);
  try {
    use(file);
    fsyncSync(file);
  } finally {
    closeSync(file);
  }
}

export function folderStorage(folder: string): Storage {
  const locate = (name: string) => join(folder, name);
  return {
    locate,
    read(name) {
      try {
        return readFileSync(locate(name), "utf8");
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
        throw error;
      }
    },
    write(name, text) {
      const draft = locate(`${name}.draft`);
      withFile(draft, "w", (file) => writeFileSync(file, text));
      renameSync(draft, locate(name));
      // Windows cannot flush a folder.
      if (process.platform !== "win32") withFile(folder, "r", () => {});
    },
  };
}

export interface Stored<Value> {
  read(): Value | null;
  write(value: Value): void;
}

/** The version of every stored document. A later one migrates in `read`, before the schema sees it. */
const VERSION = 1;
const Versioned = z.looseObject({ version: z.int() });

/** A JSON document. One that is damaged or newer is an error, and is never replaced unasked. */
export function stored<Value extends object>(
  storage: Storage,
  name: string,
  schema: z.ZodType<Value>,
): Stored<Value> {
  function decode<T>(shape: z.ZodType<T>, text: string): T {
    try {
      return shape.parse(JSON.parse(text));
    } catch {
      throw new Error(`${storage.locate(name)} is damaged. Restore it, or move it away to start afresh.`);
    }
  }
  return {
    read() {
      const text = storage.read(name);
      if (text === null) return null;
      if (decode(Versioned, text).version > VERSION) {
        throw new Error(`${storage.locate(name)} was written by a newer Homeward. Update this one.`);
      }
      return decode(schema, text);
    },
    write: (value) => storage.write(name, JSON.stringify({ version: VERSION, ...value }, null, 2)),
  };
}
