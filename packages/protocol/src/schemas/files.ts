import * as z from "zod";
import { PageSize } from "./content";
import { Count, FolderColor, hexBytes, Instant, LibraryPath, Pin, RawName, Sha256 } from "./values";

export const RemoteEntry = z.object({
  path: LibraryPath,
  name: z.string(),
  isFolder: z.boolean(),
  sizeBytes: Count,
  modifiedAt: Instant,
  color: FolderColor.nullable(),
  locked: z.boolean(),
  /** Null for a folder. */
  sha256: Sha256.nullable(),
});
export type RemoteEntry = z.infer<typeof RemoteEntry>;

export const PathQuery = z.object({ path: LibraryPath.default("") });
export const ListQuery = PathQuery.extend({ after: z.string().max(2048).optional(), limit: PageSize });
export const SearchQuery = z.object({ q: z.string().min(1).max(255), limit: PageSize });

/** Folders first, then by name. `next` is the `after` of the following page. */
export const EntryPage = z.object({ entries: z.array(RemoteEntry), next: z.string().nullable() });
export type EntryPage = z.infer<typeof EntryPage>;

export const NewFolder = z.object({
  parent: LibraryPath,
  name: RawName,
  color: FolderColor.nullable().default(null),
  /** For an uploaded tree: names are made safe, missing parents are made, and an existing folder is no error. */
  fromTree: z.boolean().default(false),
});

/** Any of rename, move into `folder`, and colour. An asset's other parts follow. */
export const EntryChange = z.object({
  path: LibraryPath,
  name: RawName.optional(),
  folder: LibraryPath.optional(),
  color: FolderColor.nullable().optional(),
});

/** With `sha256`, a file that has since become another is refused with `content_changed`. */
export const DeleteQuery = z.object({ path: LibraryPath, sha256: Sha256.optional() });

export const TrashItem = z.object({
  id: z.string(),
  path: LibraryPath,
  isFolder: z.boolean(),
  sizeBytes: Count,
  deletedAt: Instant,
});
export type TrashItem = z.infer<typeof TrashItem>;
/** Latest first. */
export const TrashList = z.object({ items: z.array(TrashItem) });
export const RestoreRequest = z.object({ id: z.string().max(100) });

/** `pin: null` clears it. Changing or clearing needs `currentPin`. */
export const PinChange = z.object({ path: LibraryPath, pin: Pin.nullable(), currentPin: Pin.optional() });
export const UnlockRequest = z.object({ path: LibraryPath, pin: Pin });
/** Good for one device and one folder. It goes in the unlock header. */
export const Unlock = z.object({ grant: hexBytes(16) });
