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
