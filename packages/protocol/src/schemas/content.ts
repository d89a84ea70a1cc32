import * as z from "zod";
import { MAX_LOOKUP_HASHES, MAX_PAGE_ITEMS, MAX_THUMBNAILS, MAX_VERIFY_HASHES } from "../limits";
import { Count, hexBytes, LibraryPath, MediaFacts, PartRole, Sha256 } from "./values";

/** `deleted`: its last copy was deleted through Homeward, so backup leaves it out. */
export const BlobState = z.enum(["held", "deleted", "absent"]);
export type BlobState = z.infer<typeof BlobState>;
export const BLOB_STATUS = { held: 200, deleted: 410, absent: 404 } as const satisfies Record<
  BlobState,
  number
>;

export const HashList = z.object({ hashes: z.array(Sha256).max(MAX_LOOKUP_HASHES) });
export const VerifyRequest = z.object({ hashes: z.array(Sha256).max(MAX_VERIFY_HASHES) });
/** In the order asked. */
export const BlobStates = z.object({ states: z.array(BlobState) });

export const MarkQuery = z.object({ mark: hexBytes(16) });
export const MarkAnswer = z.object({ found: z.boolean() });

export const PageSize = z.coerce.number().int().min(1).max(MAX_PAGE_ITEMS).default(MAX_PAGE_ITEMS);
export const FeedQuery = z.object({ since: z.coerce.number().int().min(0).default(0), limit: PageSize });
/** With another `epoch` than the one that `since` came from, drop everything and ask again from 0. */
const FeedPage = z.object({ epoch: z.string(), cursor: Count, more: z.boolean() });

export const HASH_PREFIX_LENGTH = 8;
/** Content that has stopped being held, or deleted. Prefixes only, so that locked content is not named. */
export const BlobChanges = FeedPage.extend({ prefixes: z.array(hexBytes(HASH_PREFIX_LENGTH / 2)) });
export type BlobChanges = z.infer<typeof BlobChanges>;

export const RemotePart = z.object({ role: PartRole, name: z.string(), sha256: Sha256, sizeBytes: Count });
export type RemotePart = z.infer<typeof RemotePart>;

/** One asset. `path` is its original's, and `parts` lie in the same folder, in the order of `groupParts`. */
export const RemoteMedia = MediaFacts.extend({
  id: z.string(),
  path: LibraryPath,
  mime: z.string(),
  parts: z.array(RemotePart).min(1),
});
export type RemoteMedia = z.infer<typeof RemoteMedia>;

/** An id is in at most one of the two lists. What enters a locked folder is reported as removed. */
export const MediaPage = FeedPage.extend({ items: z.array(RemoteMedia), removed: z.array(z.string()) });
export type MediaPage = z.infer<typeof MediaPage>;

/** Upright JPEGs: a `thumbnail` is 360 px on its short side, a `preview` 2,048 px on its long side. */
export const PictureSize = z.enum(["thumbnail", "preview"]);
export type PictureSize = z.infer<typeof PictureSize>;

export const ThumbnailRequest = z.object({ hashes: z.array(Sha256).max(MAX_THUMBNAILS), size: PictureSize });
/** `pending`: being made, or no room in this frame, so ask again. `none`: unknown, locked or not decodable. */
export const ThumbnailMeta = z.object({ sha256: Sha256, state: z.enum(["ready", "pending", "none"]) });
export type ThumbnailMeta = z.infer<typeof ThumbnailMeta>;
