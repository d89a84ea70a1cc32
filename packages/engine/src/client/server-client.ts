import type {
  BatchResult,
  BlobState,
  Download,
  DownloadMeta,
  FrameItem,
  PictureSize,
  RouteInput,
  RouteName,
  RouteReply,
  ThumbnailMeta,
  Upload,
} from "@homeward/protocol";
import type { TransportRequest } from "../ports";

export type OnMoved = NonNullable<TransportRequest["onMoved"]>;

export interface CallOptions {
  /** For the routes under `/transfers/:id`. */
  id?: string;
  signal?: AbortSignal;
  /** How many bytes the computer may have to read before it answers, which lengthens the time-out. */
  workBytes?: number;
  /** In place of the client's own. */
  lane?: TransportRequest["lane"];
  /** Is handed the request once it is sealed and ready, and chooses when it leaves. */
  inTurn?<T>(send: (onMoved: OnMoved) => Promise<T>): Promise<T>;
}

/** The companion's routes. Content goes in and comes out plain; every failure is a `HomewardError`. */
export interface ServerClient {
  call<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    options?: CallOptions,
  ): Promise<RouteReply<Name>>;
  headBlob(sha256: string, options?: CallOptions): Promise<BlobState>;
  putChunk(id: string, index: number, bytes: Uint8Array, options?: CallOptions): Promise<void>;
  getChunk(id: string, index: number, options?: CallOptions): Promise<Uint8Array>;
  uploadBatch(files: FrameItem<Upload>[], options?: CallOptions): Promise<BatchResult[]>;
  downloadBatch(files: Download[], options?: CallOptions): Promise<FrameItem<DownloadMeta>[]>;
  thumbnails(hashes: string[], size: PictureSize, options?: CallOptions): Promise<FrameItem<ThumbnailMeta>[]>;
  putPoster(sha256: string, jpeg: Uint8Array, options?: CallOptions): Promise<void>;
}
