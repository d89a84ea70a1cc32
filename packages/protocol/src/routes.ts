import type * as z from "zod";
import * as content from "./schemas/content";
import * as files from "./schemas/files";
import * as transfers from "./schemas/transfers";
import * as trust from "./schemas/trust";
import { Empty } from "./schemas/values";

/** Every request but `hello` carries the protocol version; a paired one also `Authorization: Bearer <token>`. */
export const PROTOCOL_HEADER = "homeward-protocol";
/** The device's unlock grants, joined by commas. */
export const UNLOCK_HEADER = "homeward-unlock";

export interface JsonRoute {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  /** The query of a GET or DELETE, otherwise the JSON body. */
  input: z.ZodType;
  reply: z.ZodType;
}

const route = <Input extends z.ZodType, Reply extends z.ZodType>(
  method: JsonRoute["method"],
  path: string,
  input: Input,
  reply: Reply,
) => ({ method, path, input, reply });

/** What an unpaired client may call. */
export const OPEN_ROUTES = {
  hello: route("GET", "/hello", Empty, trust.Hello),
  startPairing: route("POST", "/pair/start", Empty, trust.PairingOffer),
  pair: route("POST", "/pair", trust.PairRequest, trust.PairReply),
};

/** Success is 200 with `reply`. Failure is the code's status with an `ErrorBody`. */
export const JSON_ROUTES = {
  status: route("GET", "/status", Empty, trust.ServerStatus),
  unpair: route("DELETE", "/device", Empty, Empty),

  lookUp: route("POST", "/blobs/lookup", content.HashList, content.BlobStates),
  /** `held` only for content that has just been read again from a file outside the trash. */
  verify: route("POST", "/blobs/verify", content.VerifyRequest, content.BlobStates),
  findMark: route("GET", "/marks", content.MarkQuery, content.MarkAnswer),
  /** Forgets that this content was deleted. */
  revive: route("POST", "/blobs/revive", content.HashList, Empty),
  blobChanges: route("GET", "/blobs/changes", content.FeedQuery, content.BlobChanges),
  listMedia: route("GET", "/media", content.FeedQuery, content.MediaPage),

  /** Starts or resumes. The same id with another description starts afresh. */
  openTransfer: route("PUT", "/transfers/:id", transfers.OpenTransfer, transfers.TransferState),
  getTransfer: route("GET", "/transfers/:id", Empty, transfers.TransferState),
  completeTransfer: route("POST", "/transfers/:id/complete", Empty, transfers.Placement),
  /** Frees the staging. An unknown id is no error. */
  closeTransfer: route("DELETE", "/transfers/:id", Empty, Empty),
  copyBatch: route("POST", "/batches/copy", transfers.CopyBatch, transfers.BatchResults),

  listFiles: route("GET", "/files", files.ListQuery, files.EntryPage),
  getEntry: route("GET", "/entries", files.PathQuery, files.RemoteEntry),
  /** By part of a name. Never finds what is in a locked folder, unlocked or not. */
  search: route("GET", "/search", files.SearchQuery, files.EntryPage),
  createFolder: route("POST", "/folders", files.NewFolder, files.RemoteEntry),
  changeEntry: route("PATCH", "/entries", files.EntryChange, files.RemoteEntry),
  deleteEntry: route("DELETE", "/entries", files.DeleteQuery, files.TrashItem),
  listTrash: route("GET", "/trash", Empty, files.TrashList),
  restore: route("POST", "/trash/restore", files.RestoreRequest, files.RemoteEntry),

  setPin: route("POST", "/folders/pin", files.PinChange, Empty),
  unlock: route("POST", "/folders/unlock", files.UnlockRequest, files.Unlock),
  endUnlock: route("POST", "/folders/lock", files.Unlock, Empty),
};

/** Routes with a sealed body in at least one direction, or with none. */
export const BINARY_ROUTES = {
  /** Answers with `BLOB_STATUS`. */
  headBlob: { method: "HEAD", path: "/blobs/:sha256" },
  /** A sealed chunk; replies `{}`. */
  putChunk: { method: "PUT", path: "/transfers/:id/chunks/:index" },
  /** Replies with a sealed chunk. */
  getChunk: { method: "GET", path: "/transfers/:id/chunks/:index" },
  /** A frame of `Upload`; replies `BatchResults`. */
  uploadBatch: { method: "POST", path: "/batches/up" },
  /** `DownloadBatch`; replies with a frame of `DownloadMeta`, in order. */
  downloadBatch: { method: "POST", path: "/batches/down" },
  /** `ThumbnailRequest`; replies with a frame of `ThumbnailMeta`, in order. */
  thumbnails: { method: "POST", path: "/thumbnails" },
  /** A video's poster, a JPEG sealed as chunk 0; replies `{}`. */
  putPoster: { method: "PUT", path: "/thumbnails/:sha256" },
} as const;

type Routes = typeof OPEN_ROUTES & typeof JSON_ROUTES;
export type RouteName = keyof Routes;
export type RouteInput<Name extends RouteName> = z.input<Routes[Name]["input"]>;
export type ParsedInput<Name extends RouteName> = z.output<Routes[Name]["input"]>;
export type RouteReply<Name extends RouteName> = z.output<Routes[Name]["reply"]>;
