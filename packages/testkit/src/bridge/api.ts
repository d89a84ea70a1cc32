// What the page and the bridge agree on. The page imports this, so it uses nothing of Node's.
import type {
  AssetSummary,
  Digest,
  FoundService,
  Notice,
  PhotoAccess,
  Ports,
  TransportRequest,
  TransportResponse,
} from "@homeward/engine";

export const SOCKET_PATH = "/bridge/socket";
export const FILE_PATH = "/bridge/file";
export const ASSET_PATH = "/bridge/asset";
/** Where the page keeps the token. Unlike a cookie, storage is not shared with other ports. */
export const TOKEN_KEY = "homeward.bridge-token";

/** The methods whose arguments and results are plain data, which pass through as they are. */
export const LENT_METHODS = {
  sql: ["execute"],
  preferences: ["get", "set", "remove"],
  secrets: ["get", "set", "remove"],
  files: ["stat", "list", "makeFolder", "freeBytes", "readStart", "write", "copy", "place", "remove"],
  transport: ["probe"],
  network: ["isLocal"],
  photos: ["access", "albums", "parts", "facts", "openPart", "releasePart", "poster", "remove", "save"],
  notifier: ["show", "schedule", "dismiss"],
} as const satisfies { [Port in keyof Ports]?: (keyof Ports[Port])[] };
export type LentPort = keyof typeof LENT_METHODS;

type Grant = "granted" | "denied" | "undetermined";
export interface Permissions {
  photos: PhotoAccess | "undetermined";
  localNetwork: Grant;
  notifications: Grant;
}

/** Something that the app handed to the system. */
export type Handover =
  | { to: "share" | "otherApp"; files: { uri: string; mime: string }[] }
  | { to: "settings" | "photoPicker"; files?: undefined };

export type ShownNotice = { id: string; notice: Notice };

/** The page numbers what it opens or may cancel. */
export interface BridgeFunctions {
  describe(): Promise<Pick<Ports, "deviceName" | "folders">>;
  call(port: LentPort, method: string, parameters: unknown[]): Promise<unknown>;

  request(id: number, request: Omit<TransportRequest, "signal">): Promise<TransportResponse>;
  hash(id: number, uri: string): Promise<Digest>;
  listAssets(albumId: string): Promise<AssetSummary[][]>;
  browse(id: number): Promise<void>;
  openRead(id: number, uri: string): Promise<void>;
  read(id: number, offset: number, length: number): Promise<Uint8Array>;
  openWrite(id: number, uri: string): Promise<void>;
  write(id: number, offset: number, bytes: Uint8Array): Promise<void>;
  /** Cancels a request, a hash or a browse, or closes a file. */
  end(id: number): Promise<void>;

  permissions(): Promise<Permissions>;
  askPermission(name: keyof Permissions): Promise<Permissions>;
  handOver(handover: Handover): Promise<void>;
  notices(): Promise<ShownNotice[]>;
}

export interface PageFunctions {
  changed(topic: "photos" | "network"): void;
  /** `sounded` is the id of one that has just arrived with a sound. */
  noticesChanged(showing: ShownNotice[], sounded?: string): void;
  found(browseId: number, service: FoundService): void;
  lost(browseId: number, instance: string): void;
  browseFailed(browseId: number, error: unknown): void;
}
