import {
  BLOB_STATUS,
  baseName,
  groupParts,
  joinPath,
  mediaTypeOf,
  type PictureSize,
  parentPath,
  parseJson,
  type RemoteMedia,
  sealFrame,
  type ThumbnailMeta,
  ThumbnailRequest,
} from "@homeward/protocol";
import { bytesOf } from "../bytes";
import type { Handlers } from "./handlers";
import type { MemoryLibrary } from "./library";
import type { Locks } from "./locks";

export interface Pictures {
  /** By the video's hash. */
  posters: Map<string, Uint8Array>;
  /** Hashes whose picture is still being made. */
  pending: Set<string>;
  /** Replace it to choose a picture's size. Null is a file that no decoder reads. */
  draw(sha256: string, size: PictureSize): Uint8Array | null;
}

export const createPictures = (): Pictures => ({
  posters: new Map(),
  pending: new Set(),
  draw: (sha256, size) => bytesOf(`${size} of ${sha256}`),
});

function visibleMedia(library: MemoryLibrary, locks: Locks): RemoteMedia[] {
  const namesByFolder = new Map<string, string[]>();
  for (const path of library.paths.filter((path) => locks.over(path).length === 0)) {
    const names = namesByFolder.get(parentPath(path)) ?? [];
    names.push(baseName(path));
    namesByFolder.set(parentPath(path), names);
  }
  return [...namesByFolder].flatMap(([folder, names]) =>
    groupParts(names).map((named) => {
      const entryOf = (name = "") => library.get(joinPath(folder, name));
      const { id, path, file, modifiedAt } = entryOf(named[0]?.name);
      const parts = named.flatMap((part) => {
        const { file } = entryOf(part.name);
        return file ? [{ ...part, sha256: file.sha256, sizeBytes: file.bytes.length }] : [];
      });
      const facts = file?.facts ?? { takenAt: modifiedAt, width: 0, height: 0, durationSec: null };
      return { ...facts, id, path, mime: mediaTypeOf(path)?.mime ?? "", parts };
    }),
  );
}

export function contentRoutes(
  name: string,
  library: MemoryLibrary,
  locks: Locks,
  pictures: Pictures,
): Handlers {
  /** By id, in the order of their last change. `item` is null once removed. */
  const feed = new Map<string, { cursor: number; id: string; item: RemoteMedia | null }>();
  let publishedAt = -1;

  function publishMedia(): void {
    if (publishedAt === library.cursor) return;
    const current = new Map(visibleMedia(library, locks).map((item) => [item.id, item]));
    for (const id of new Set([...feed.keys(), ...current.keys()])) {
      const item = current.get(id) ?? null;
      if (JSON.stringify(item) === JSON.stringify(feed.get(id)?.item)) continue;
      feed.delete(id);
      feed.set(id, { cursor: ++library.cursor, id, item });
    }
    publishedAt = library.cursor;
  }

  function page<Row extends { cursor: number }>(
    all: Row[],
    { since, limit }: { since: number; limit: number },
  ) {
    const later = all.filter(({ cursor }) => cursor > since);
    const rows = later.slice(0, limit);
    const more = later.length > limit;
    return { rows, epoch: library.epoch, more, cursor: (more && rows.at(-1)?.cursor) || library.cursor };
  }

  return {
    status() {
      publishMedia();
      const { epoch, cursor, freeBytes } = library;
      const blobCursor = library.blobChanges.at(-1)?.cursor ?? 0;
      return { name, epoch, cursor, blobCursor, freeBytes, lockedPaths: locks.outermost() };
    },
    lookUp: ({ hashes }) => ({ states: hashes.map((sha256) => library.stateOf(sha256)) }),
    verify: ({ hashes }) => ({ states: hashes.map((sha256) => library.verify(sha256)) }),
    revive({ hashes }) {
      for (const sha256 of hashes) library.revive(sha256);
      return {};
    },
    headBlob: async ({ params }) => BLOB_STATUS[library.stateOf(params.sha256 ?? "")],
    blobChanges(query) {
      const { rows, ...position } = page(library.blobChanges, query);
      return { ...position, prefixes: rows.map(({ prefix }) => prefix) };
    },
    listMedia(query) {
      publishMedia();
      const { rows, ...position } = page([...feed.values()], query);
      return {
        ...position,
        items: rows.flatMap(({ item }) => item ?? []),
        removed: rows.flatMap(({ id, item }) => (item ? [] : [id])),
      };
    },
    async thumbnails(call) {
      const { hashes, size } = parseJson(ThumbnailRequest, call.body);
      const answer = (
        sha256: string,
        state: ThumbnailMeta["state"],
        bytes: Uint8Array = new Uint8Array(),
      ) => ({
        meta: { sha256, state },
        bytes,
      });
      const items = hashes.map((sha256) => {
        const kind = mediaTypeOf(locks.readable(call, sha256)?.path ?? "")?.kind;
        if (kind && pictures.pending.has(sha256)) return answer(sha256, "pending");
        const bytes = kind === "video" ? pictures.posters.get(sha256) : kind && pictures.draw(sha256, size);
        return bytes ? answer(sha256, "ready", bytes) : answer(sha256, "none");
      });
      return sealFrame(call.sealer, items);
    },
    async putPoster({ params, sealer, body }) {
      pictures.posters.set(params.sha256 ?? "", await sealer.open(0, body));
      return {};
    },
  };
}
