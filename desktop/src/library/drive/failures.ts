import { HomewardError } from "@homeward/protocol";
import { isAbsence, systemCode } from "../lib/system-errors";

/** The disk is not as the index says: someone has changed it by hand, and a scan will tell how. */
export class StaleIndex extends Error {}

export function isStale(error: unknown): boolean {
  return error instanceof StaleIndex || isAbsence(error);
}

export function isCorruptIndex(error: unknown): boolean {
  return /^SQLITE_(CORRUPT|NOTADB)/.test(systemCode(error));
}

export function isDiskFull(error: unknown): boolean {
  return ["ENOSPC", "EDQUOT", "SQLITE_FULL"].includes(systemCode(error));
}

export function driveMissing(): HomewardError {
  return new HomewardError(
    "drive_missing",
    "The library's drive is missing. Plug it back into the computer.",
  );
}

export function diskFull(): HomewardError {
  return new HomewardError("disk_full", "The computer does not have enough free space.");
}

export function stillReading(): HomewardError {
  return new HomewardError("busy", "The computer is still reading its library.", { retryAfterMs: 2000 });
}

export function notFound(): HomewardError {
  return new HomewardError("not_found", "That file or folder is not in the library.");
}

/** What a device is told. The system's own message stays behind, since it names paths that may be locked. */
export function asRefusal(error: unknown): HomewardError {
  if (error instanceof HomewardError) return error;
  if (isStale(error)) return notFound();
  const code = systemCode(error);
  if (isDiskFull(error)) return diskFull();
  if (code === "EEXIST") return new HomewardError("name_taken", "That name is already in use there.");
  if (code === "EFBIG")
    return new HomewardError("too_large", "The library's drive cannot hold a file this large.");
  if (code === "ENAMETOOLONG")
    return new HomewardError("invalid_path", "That path is too long for the computer.");
  const refusal = new HomewardError(
    "internal",
    `The computer could not use its library${code && ` (${code})`}.`,
  );
  refusal.cause = error;
  return refusal;
}
