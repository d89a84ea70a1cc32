import { parseJson } from "@homeward/protocol";
import type * as z from "zod";

/** Null for bytes that are torn, of another version or otherwise not what `schema` describes. */
export function readStored<T>(schema: z.ZodType<T>, bytes: Uint8Array): T | null {
  try {
    return parseJson(schema, bytes);
  } catch {
    return null;
  }
}
