import {
  BatchResults,
  BINARY_ROUTES,
  BLOB_STATUS,
  BlobState,
  DownloadMeta,
  ErrorBody,
  encodeJson,
  HomewardError,
  JSON_ROUTES,
  type JsonRoute,
  OPEN_ROUTES,
  openFrame,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
  parseJson,
  type RouteName,
  type RouteReply,
  type Sealer,
  sealFrame,
  ThumbnailMeta,
  UNLOCK_HEADER,
} from "@homeward/protocol";
import axios from "axios";
import { cancelled, onAbort } from "../lib/abort";
import type { Endpoint, Ports, TransportRequest, TransportResponse } from "../ports";
import type { CallOptions, OnMoved, ServerClient } from "./server-client";

declare module "axios" {
  interface AxiosRequestConfig {
    lane?: CallOptions["lane"];
    onMoved?: OnMoved;
  }
}

const ROUTES: Record<RouteName, JsonRoute> = { ...OPEN_ROUTES, ...JSON_ROUTES };

/** The longest silence. The bulk lane's is long, as the status call on the other lane notices a dead link. */
const IDLE_TIMEOUT_MS = { browse: 10_000, bulk: 60_000 };
/** A slow disk: 5 MB a second. */
const WORK_BYTES_PER_MS = 5000;

export interface ClientOptions {
  ports: Pick<Ports, "transport" | "discard">;
  peer: Endpoint & { fingerprint: string };
  lane: TransportRequest["lane"];
  /** Ends every request of this client. */
  signal: AbortSignal;
  session?: { token: string; sealer: Sealer; grants(): string[] };
  /** Sees each failure, and gives the error to throw. */
  onError?(error: HomewardError, grantsSent: string[]): HomewardError;
}

type Route = { method: string; path: string };

interface Exchange extends CallOptions {
  params?: Record<string, string | number>;
  query?: unknown;
  json?: unknown;
  sealed?: Uint8Array;
  /** Statuses that are answers. */
  accepted?: number[];
}

function errorOf({ status, body }: TransportResponse): HomewardError {
  // A reply to HEAD has no body.
  if (body.length === 0)
    return new HomewardError("bad_reply", `The computer answered with status ${status}.`);
  return HomewardError.fromBody(parseJson(ErrorBody, body, "bad_reply"));
}

function oneEach<T>(answers: T[], asked: unknown[]): T[] {
  if (answers.length === asked.length) return answers;
  throw new HomewardError(
    "bad_reply",
    `The computer gave ${answers.length} answers to ${asked.length} questions.`,
  );
}

export function createServerClient({
  ports,
  peer,
  lane,
  signal,
  session,
  onError,
}: ClientOptions): ServerClient {
  const http = axios.create({
    // By default axios would send a Uint8Array's whole backing buffer, and read every reply as text.
    transformRequest: [],
    transformResponse: [],
    async adapter(config) {
      const { status, body } = await ports.transport.request({
        host: peer.host,
        port: peer.port,
        fingerprint: peer.fingerprint,
        lane: config.lane ?? lane,
        method: String(config.method).toUpperCase(),
        path: config.params ? axios.getUri({ url: config.url, params: config.params }) : String(config.url),
        headers: config.headers.toJSON(true) as Record<string, string>,
        body: config.data,
        idleTimeoutMs: Number(config.timeout),
        signal: config.signal as AbortSignal,
        onMoved: config.onMoved,
      });
      return { status, data: body, statusText: "", headers: {}, config };
    },
  });

  const exchange = (route: Route, given: Exchange) =>
    given.inTurn ? given.inTurn((onMoved) => send(route, given, onMoved)) : send(route, given);

  async function send(route: Route, given: Exchange, onMoved?: OnMoved): Promise<TransportResponse> {
    const request = new AbortController();
    const listening = [signal, given.signal].map((cause) => onAbort(cause, () => request.abort()));
    const params: Record<string, string | number | undefined> = { id: given.id, ...given.params };
    const grants = session?.grants() ?? [];
    const body = given.json === undefined ? given.sealed : encodeJson(given.json);
    try {
      const { status, data } = await http.request<Uint8Array>({
        method: route.method,
        url: route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params[name]))),
        params: given.query,
        data: body,
        headers: {
          [PROTOCOL_HEADER]: String(PROTOCOL_VERSION),
          authorization: session && `Bearer ${session.token}`,
          [UNLOCK_HEADER]: grants.join(",") || undefined,
          "content-type": body && (given.sealed ? "application/octet-stream" : "application/json"),
        },
        timeout: IDLE_TIMEOUT_MS[lane] + Math.ceil((given.workBytes ?? 0) / WORK_BYTES_PER_MS),
        signal: request.signal,
        lane: given.lane,
        onMoved,
      });
      const response = { status, body: data };
      if (!(given.accepted ?? [200]).includes(status)) throw errorOf(response);
      if (given.sealed) ports.discard?.(given.sealed);
      return response;
    } catch (thrown) {
      if (given.signal?.aborted) throw cancelled();
      if (signal.aborted) throw new HomewardError("unreachable", "The connection to the computer has ended.");
      const error = HomewardError.from(thrown);
      throw onError?.(error, grants) ?? error;
    } finally {
      for (const stop of listening) stop();
    }
  }

  function sealer(): Sealer {
    if (!session) throw new HomewardError("not_paired", "No computer is paired.");
    return session.sealer;
  }

  return {
    async call(name, input, options) {
      const route = ROUTES[name];
      const inQuery = route.method === "GET" || route.method === "DELETE";
      const { body } = await exchange(route, {
        ...options,
        ...(inQuery ? { query: input } : { json: input }),
      });
      return parseJson(route.reply, body, "bad_reply") as RouteReply<typeof name>;
    },
    async headBlob(sha256, options) {
      const accepted = Object.values(BLOB_STATUS);
      const { status } = await exchange(BINARY_ROUTES.headBlob, { ...options, params: { sha256 }, accepted });
      return BlobState.options.find((state) => BLOB_STATUS[state] === status) ?? "absent";
    },
    async putChunk(id, index, bytes, options) {
      const sealed = await sealer().seal(index, bytes);
      await exchange(BINARY_ROUTES.putChunk, { ...options, params: { id, index }, sealed });
    },
    async getChunk(id, index, options) {
      const { body } = await exchange(BINARY_ROUTES.getChunk, { ...options, params: { id, index } });
      return sealer()
        .open(index, body)
        .finally(() => ports.discard?.(body));
    },
    async uploadBatch(files, options) {
      const sealed = await sealFrame(sealer(), files);
      const { body } = await exchange(BINARY_ROUTES.uploadBatch, { ...options, sealed });
      return oneEach(parseJson(BatchResults, body, "bad_reply").results, files);
    },
    async downloadBatch(files, options) {
      const { body } = await exchange(BINARY_ROUTES.downloadBatch, { ...options, json: { files } });
      const items = await openFrame(sealer(), DownloadMeta, body, "bad_reply");
      ports.discard?.(body);
      return oneEach(items, files);
    },
    async thumbnails(hashes, size, options) {
      const { body } = await exchange(BINARY_ROUTES.thumbnails, { ...options, json: { hashes, size } });
      return oneEach(await openFrame(sealer(), ThumbnailMeta, body, "bad_reply"), hashes);
    },
    async putPoster(sha256, jpeg, options) {
      const sealed = await sealer().seal(0, jpeg);
      await exchange(BINARY_ROUTES.putPoster, { ...options, params: { sha256 }, sealed });
    },
  };
}
