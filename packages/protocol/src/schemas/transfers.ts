import * as z from "zod";
import { ErrorBody } from "../errors";
import { MAX_BATCH_FILES } from "../limits";
import { Count, hexBytes, Instant, LibraryPath, MediaFacts, PartRole, RawName, Sha256 } from "./values";

/** Chosen by the device, and private to it. */
export const TransferId = hexBytes(16);

/** Backup: the companion picks the place, and stores nothing that it holds or that was deleted. */
export const BackupTarget = MediaFacts.extend({
  kind: z.literal("backup"),
  name: RawName,
  role: PartRole,
  /** For every role but `original`: the content that this part goes beside. */
  original: Sha256.optional(),
});

/**
 * A file for a folder. Missing folders are made, and every name is made safe. Where this content already
 * stands under that name, or under a numbered copy of it, the answer is `held`.
 */
export const FileTarget = z.object({
  kind: z.literal("file"),
  folder: LibraryPath,
  name: RawName,
  modifiedAt: Instant,
  onClash: z.enum(["keepBoth", "replace"]),
});

export const UploadTarget = z.discriminatedUnion("kind", [BackupTarget, FileTarget]);
export type UploadTarget = z.infer<typeof UploadTarget>;

export const Upload = z.object({ sha256: Sha256, sizeBytes: Count, target: UploadTarget });
export type Upload = z.infer<typeof Upload>;

export const Download = z.object({ path: LibraryPath, sha256: Sha256 });
export type Download = z.infer<typeof Download>;

export const OpenTransfer = z.discriminatedUnion("direction", [
  Upload.extend({ direction: z.literal("up") }),
  Download.extend({ direction: z.literal("down") }),
]);
export type OpenTransfer = z.infer<typeof OpenTransfer>;

/** `stored` and `held` both mean durable. `path` is null unless the device may see it. */
export const Placement = z.object({
  outcome: z.enum(["stored", "held", "deleted"]),
  path: LibraryPath.nullable(),
});
export type Placement = z.infer<typeof Placement>;

export const TransferState = z.object({
  sizeBytes: Count,
  /** Every chunk up to this one has arrived; -1 when chunk 0 has not. */
  lastConfirmedChunk: z.int().min(-1),
  /** Later chunks that have arrived too. */
  alsoConfirmed: z.array(Count),
  /** Set when no bytes are needed: backup of content held or deleted, or a file copied from held content. */
  placement: Placement.nullable(),
});
export type TransferState = z.infer<typeof TransferState>;

/** One for each file of a batch, in order. One file's error does not stop the others. */
export const BatchResult = z.union([Placement, z.object({ error: ErrorBody })]);
export type BatchResult = z.infer<typeof BatchResult>;
export const BatchResults = z.object({ results: z.array(BatchResult) });

/** Files whose content the library already holds. One that it does not hold, or only locked, is `not_found`. */
export const CopyBatch = z.object({ files: z.array(Upload).max(MAX_BATCH_FILES) });

export const DownloadBatch = z.object({ files: z.array(Download).max(MAX_BATCH_FILES) });
export const DownloadMeta = z.object({ error: ErrorBody.optional() });
export type DownloadMeta = z.infer<typeof DownloadMeta>;
