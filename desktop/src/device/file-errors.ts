import { type ErrorCode, HomewardError } from "@homeward/protocol";
import { giveWay } from "./fair-turns";

export function systemCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

export const isMissing = (error: unknown) => ["ENOENT", "ENOTDIR"].includes(systemCode(error));

/** Node's `EACCES: permission denied, open '/a'` as `permission denied`. */
function causeOf(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return /^E[A-Z0-9]+: ([^,]+)/.exec(message)?.[1] ?? message;
}

function wrap(error: unknown, code: ErrorCode, what: string): HomewardError {
  return error instanceof HomewardError ? error : new HomewardError(code, `${what}: ${causeOf(error)}.`);
}

export function readError(error: unknown, path: string): HomewardError {
  return wrap(error, isMissing(error) ? "source_missing" : "source_unreadable", `Cannot read ${path}`);
}

export function writeError(error: unknown, path: string): HomewardError {
  const isFull = ["ENOSPC", "EDQUOT"].includes(systemCode(error));
  return wrap(error, isFull ? "device_full" : "target_unwritable", `Cannot write ${path}`);
}

const translating =
  (translate: typeof readError) =>
  async <T>(path: string, work: () => T | Promise<T>): Promise<T> => {
    await giveWay();
    try {
      return await work();
    } catch (error) {
      throw translate(error, path);
    }
  };

export const reading = translating(readError);
export const writing = translating(writeError);
