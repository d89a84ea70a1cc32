import { appendFileSync, renameSync, statSync } from "node:fs";
import { join } from "node:path";
import { type Logger, pino } from "pino";

export const MAX_LOG_BYTES = 1024 * 1024;

/** An error's other fields may hold a request, and with it a token. */
function describe(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  return { message: error.message, code: "code" in error ? error.code : undefined, stack: error.stack };
}

/** `companion.log`, which becomes `companion.old.log` when it is full. Codes, keys and tokens are never passed in. */
export function openLog(folder: string): Logger {
  const path = join(folder, "companion.log");
  function write(line: string): void {
    try {
      const size = statSync(path, { throwIfNoEntry: false })?.size ?? 0;
      if (size + Buffer.byteLength(line) > MAX_LOG_BYTES) renameSync(path, join(folder, "companion.old.log"));
      appendFileSync(path, line, { mode: 0o600 });
    } catch {
      // A full disk must not stop a backup to another one.
    }
  }
  return pino(
    { base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describe } },
    { write },
  );
}
