import { HomewardError } from "@homeward/protocol";

/** The code of an error from the file system or SQLite, or "". */
export function systemCode(error: unknown): string {
  const coded = error instanceof Error && !(error instanceof HomewardError) && "code" in error;
  return coded && typeof error.code === "string" ? error.code : "";
}

export function isAbsence(error: unknown): boolean {
  return ["ENOENT", "ENOTDIR"].includes(systemCode(error));
}

/** Null where the path does not exist. */
export function unlessAbsent<T>(work: Promise<T>): Promise<T | null> {
  return work.catch((error) => {
    if (isAbsence(error)) return null;
    throw error;
  });
}

/** Null where the system will not, or cannot, read one file or folder, which must not stop work on the others. */
export function unlessUnreadable<T>(work: Promise<T>): Promise<T | null> {
  return unlessAbsent(work).catch((error) => {
    if (["EACCES", "EPERM", "EBUSY", "EIO", "EISDIR", "ENAMETOOLONG", "ELOOP"].includes(systemCode(error)))
      return null;
    throw error;
  });
}
