import * as z from "zod";
import { MAX_PATH_LENGTH } from "../limits";

export const hexBytes = (bytes: number) =>
  z.string().regex(new RegExp(`^[0-9a-f]{${bytes * 2}}$`), `expected ${bytes * 2} lower-case hex digits`);

export const Sha256 = hexBytes(32);
export const ServerId = hexBytes(16);
export const Count = z.int().min(0);
export const Instant = z.iso.datetime({ offset: true });
export const CaptureTime = z.iso.datetime({ offset: true, local: true });
/** Its rules are in `paths.ts`, which refuses with `invalid_path`. */
export const LibraryPath = z.string().max(MAX_PATH_LENGTH);
/** Any name that a file arrives with. */
export const RawName = z.string().max(1024);
export const Pin = z.string().regex(/^\d{4}$/, "a PIN is exactly 4 digits");
export const PairingCode = z.string().regex(/^\d{6}$/, "a pairing code is exactly 6 digits");

export const Os = z.enum(["mac", "windows", "linux"]);
export type Os = z.infer<typeof Os>;

export const PartRole = z.enum(["original", "edit", "motion", "raw"]);
export type PartRole = z.infer<typeof PartRole>;

export const FOLDER_COLORS = [
  "#EF4444",
  "#F97316",
  "#EAB308",
  "#22C55E",
  "#14B8A6",
  "#3B82F6",
  "#8B5CF6",
  "#EC4899",
] as const;
export const FolderColor = z.enum(FOLDER_COLORS);
export type FolderColor = z.infer<typeof FolderColor>;

/** The size as displayed, after rotation; 0 where it is unknown. */
export const MediaFacts = z.object({
  takenAt: CaptureTime,
  width: Count,
  height: Count,
  durationSec: z.number().min(0).nullable(),
});
export type MediaFacts = z.infer<typeof MediaFacts>;

export const Empty = z.object({});
