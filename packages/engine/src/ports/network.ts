export interface Endpoint {
  host: string;
  port: number;
}

export interface TransportRequest extends Endpoint {
  /** The SHA-256 of the only certificate to accept, checked before the first request byte. */
  fingerprint: string;
  method: string;
  /** With its query, already escaped. */
  path: string;
  headers: Record<string, string>;
  /** May be a view into a larger buffer. */
  body?: Uint8Array;
  /** Each lane has its own kept-alive connections, at least 8, so that browsing never queues behind chunks. */
  lane: "bulk" | "browse";
  /** The longest silence, not the longest request. */
  idleTimeoutMs: number;
  signal?: AbortSignal;
  /**
   * Hears how many more bytes of the body the system has taken, or of the reply have arrived, at least every
   * 512 KiB. The engine paces its transfers by this; without it they are slower, and still right.
   */
  onMoved?(bytes: number): void;
}

export interface TransportResponse {
  status: number;
  body: Uint8Array;
}

/**
 * Pinned HTTPS, with no proxy and no redirects. Both methods reject with a `HomewardError`:
 * `identity_changed` (another certificate; nothing was sent), `cancelled`, `no_wifi`, `local_network_denied`,
 * `bad_reply` (a body over `MAX_REPLY_BYTES`), or `unreachable` for any other failure.
 */
export interface Transport {
  request(request: TransportRequest): Promise<TransportResponse>;
  /** A handshake and nothing more. Gives the leaf certificate as DER. */
  probe(endpoint: Endpoint, timeoutMs: number): Promise<Uint8Array>;
}

export const MAX_REPLY_BYTES = 32 * 1024 * 1024;

export interface Network {
  /** True for the command and the demo, never on a phone. */
  allowsLoopback: boolean;
  /** On a phone, Wi-Fi and nothing else. */
  isLocal(): Promise<boolean>;
  /** Calls back when that may have changed, or the network became another. */
  subscribe(listener: () => void): () => void;
}

export interface FoundService {
  /** The mDNS instance name. */
  instance: string;
  port: number;
  /** As resolved; the engine adds those of the TXT record and drops what is not private. */
  addresses: string[];
  txt: Record<string, string>;
}

export interface BrowseListener {
  found(service: FoundService): void;
  lost(instance: string): void;
  /** `local_network_denied` where the system says so. */
  failed(error: unknown): void;
}

export interface ServiceBrowser {
  /** Browses for `SERVICE_TYPE` until the returned function is called. The engine runs one browse at a time. */
  browse(listener: BrowseListener): () => void;
}
