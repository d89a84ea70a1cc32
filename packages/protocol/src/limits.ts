export const PROTOCOL_VERSION = 1;
export const DEFAULT_PORT = 47810;

export const CHUNK_BYTES = 4 * 1024 * 1024;
/** A sender never goes further than this past the lowest unconfirmed chunk. */
export const WINDOW_CHUNKS = 8;

export const MAX_BATCH_FILES = 256;
/** The JSON header of a frame. Its content is at most one chunk. */
export const MAX_FRAME_HEADER_BYTES = 1024 * 1024;
export const MAX_JSON_BYTES = 2 * 1024 * 1024;
export const MAX_UNPAIRED_JSON_BYTES = 4 * 1024;
export const MAX_LOOKUP_HASHES = 2000;
export const MAX_VERIFY_HASHES = 256;
export const MAX_THUMBNAILS = 64;
export const MAX_PAGE_ITEMS = 2000;
export const MAX_NAME_LENGTH = 255;
export const MAX_PATH_DEPTH = 100;
export const MAX_PATH_LENGTH = 3000;

export const PAIRING_CODE_TTL_MS = 5 * 60_000;
export const PAIRING_ATTEMPTS = 5;
export const PAIRING_ATTEMPTS_BEFORE_CLOSING = 20;
export const PIN_ATTEMPTS = 5;
export const PIN_LOCKOUT_MS = 5 * 60_000;
/** An unlock ends this long after it was last used. */
export const UNLOCK_TTL_MS = 5 * 60_000;

/** The free space that a target must have before it takes `sizeBytes`: the size plus 5%. */
export function roomNeeded(sizeBytes: number): number {
  return sizeBytes + Math.ceil(sizeBytes / 20);
}
