import type { MediaFacts, PartRole } from "@homeward/protocol";

export type PhotoAccess = "full" | "limited" | "denied";

export interface DeviceAlbum {
  id: string;
  title: string;
  itemCount: number;
  /** Android's Camera, or the whole library on iPhone and under limited access. */
  isCamera: boolean;
}

/** What a scan learns without opening a file. */
export interface AssetSummary {
  id: string;
  /** Differs whenever any part may. */
  version: string;
  filename: string;
  isVideo: boolean;
  createdAt: number;
  width: number;
  height: number;
  durationSec: number | null;
}

export interface AssetPart {
  /** Unique within the asset, and stable while its version is. */
  key: string;
  role: PartRole;
  name: string;
}

export interface AssetParts {
  version: string;
  /** Exactly one is the original. */
  parts: AssetPart[];
}

export interface PartFile {
  uri: string;
  /** False where the system hands over altered bytes, such as GPS zeroed. That never qualifies for removal. */
  exact: boolean;
}

export interface PhotoLibrary {
  access(): Promise<PhotoAccess>;
  albums(): Promise<DeviceAlbum[]>;
  /** Every asset of the album, page by page. Rejects rather than give a partial list. */
  listAssets(albumId: string, onPage: (page: AssetSummary[]) => Promise<void>): Promise<void>;
  subscribe(listener: () => void): () => void;

  /** Asks the system afresh. Null when the asset is gone. */
  parts(assetId: string): Promise<AssetParts | null>;
  /** Asked only of an asset that is about to be sent, so it may read the file. */
  facts(assetId: string): Promise<MediaFacts>;
  /**
   * A file with the part's bytes. Where that takes a copy, as on iPhone, the copy is reused, across restarts
   * too, until `releasePart` or a new version of the asset. Rejects with `only_in_cloud` unless `allowCloud`.
   */
  openPart(assetId: string, key: string, allowCloud: boolean): Promise<PartFile>;
  releasePart(assetId: string, key: string): Promise<void>;

  /** A small upright JPEG of a video, or null. */
  poster(assetId: string): Promise<Uint8Array | null>;
  /** Shows the system's prompt, for at most `MAX_REMOVALS` assets. Gives the ids whose removal it confirmed. */
  remove(assetIds: string[]): Promise<string[]>;
  /** Adds one asset, with every part and its date, to the gallery. It leaves the given files in place. */
  save(parts: { uri: string; name: string; role: PartRole }[], takenAt: string): Promise<void>;
}

/** Android's limit for one prompt. */
export const MAX_REMOVALS = 2000;
