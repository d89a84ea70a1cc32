import type {
  Clock,
  Endpoint,
  FoundService,
  Transport,
  TransportRequest,
  TransportResponse,
} from "@homeward/engine";
import {
  createSealer,
  DEFAULT_PORT,
  encodeAdvert,
  encodeJson,
  HomewardError,
  hexToBytes,
  OPEN_ROUTES,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
  parse,
  parseJson,
  UNLOCK_HEADER,
} from "@homeward/protocol";
import * as z from "zod";
import { testCrypto } from "../bytes";
import { contentRoutes, createPictures } from "./content-routes";
import { type Fault, Faults, flipOneBit, type LoggedRequest } from "./faults";
import { fileRoutes } from "./file-routes";
import { type AnyRouteName, type Call, type Handlers, ROUTES } from "./handlers";
import { MemoryLibrary } from "./library";
import { Locks } from "./locks";
import { type StagedTransfer, transferRoutes } from "./transfer-routes";
import { Trust } from "./trust";

const PATTERNS = (Object.keys(ROUTES) as AnyRouteName[]).map((name) => ({
  name,
  pattern: new RegExp(`^${ROUTES[name].method} ${ROUTES[name].path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`),
}));

const CONTENT_ROUTES: AnyRouteName[] = ["putChunk", "uploadBatch"];

const unreachable = () => new HomewardError("unreachable", "The computer does not answer.");

/** A companion in memory, for unit tests. It speaks the wire protocol, so the engine's real client talks to it. */
export class StandIn implements Transport {
  endpoint: Endpoint;
  offline = false;
  driveMissing = false;
  protocol = PROTOCOL_VERSION;
  /** Fake time that each request takes. */
  latencyMs: number | ((request: LoggedRequest) => number) = 0;

  readonly name: string;
  readonly trust = new Trust();
  readonly library: MemoryLibrary;
  readonly pictures = createPictures();
  /** Open transfers. Clear it to lose the staging. */
  readonly transfers = new Map<string, StagedTransfer>();
  /** Every request that passed the pin. */
  readonly log: LoggedRequest[] = [];

  readonly #clock: Clock;
  readonly #faults = new Faults();
  readonly #handlers: Handlers;

  constructor(clock: Clock, { name = "Study PC", host = "192.168.1.20" } = {}) {
    this.#clock = clock;
    this.name = name;
    this.endpoint = { host, port: DEFAULT_PORT };
    this.library = new MemoryLibrary(clock);
    const locks = new Locks(this.library, clock);
    this.#handlers = {
      hello: () => ({ id: this.trust.id, name, os: "linux", protocol: this.protocol }),
      startPairing: () => this.trust.offer(),
      pair: (request) => this.trust.pair(request),
      unpair: (_, { deviceId }) => {
        for (const [token, device] of this.trust.devices)
          if (device.deviceId === deviceId) this.trust.devices.delete(token);
        return {};
      },
      ...contentRoutes(name, this.library, locks, this.pictures),
      ...transferRoutes(this.library, locks, this.transfers),
      ...fileRoutes(this.library, locks),
    };
  }

  get code(): string {
    return this.trust.code;
  }

  /** Its mDNS record, for `FakeBrowser.announce`. */
  service(): FoundService {
    const { id } = this.trust;
    const addresses = [this.endpoint.host];
    const txt = encodeAdvert({ id, name: this.name, os: "linux", protocol: this.protocol, addresses });
    return { instance: id, port: this.endpoint.port, addresses, txt };
  }

  /** A new certificate under the same id. Gives the function that brings the old one back. */
  changeFingerprint(): () => void {
    const { certificate } = this.trust;
    this.trust.certificate = this.trust.newCertificate();
    return () => Object.assign(this.trust, { certificate });
  }

  /** Gives the function that removes the fault. */
  inject(fault: Fault): () => void {
    return this.#faults.add(fault);
  }

  requests(...routes: AnyRouteName[]): LoggedRequest[] {
    return this.log.filter(({ route }) => routes.includes(route));
  }

  /** Sealed bytes of chunks and batches that phones have sent. */
  get contentBytesReceived(): number {
    return this.requests(...CONTENT_ROUTES).reduce((sum, { bodyBytes }) => sum + bodyBytes, 0);
  }

  probe = async (): Promise<Uint8Array> => {
    if (this.offline) throw unreachable();
    return this.trust.certificate;
  };

  request = async (request: TransportRequest): Promise<TransportResponse> => {
    await this.#wait(0, request.signal);
    if (this.offline) throw unreachable();
    if (request.fingerprint !== this.trust.fingerprint) {
      throw new HomewardError("identity_changed", "The computer presents another certificate.");
    }
    const { logged, params } = this.#record(request);
    const { effect, details } = this.#faults.take(logged) ?? {};
    const latency = typeof this.latencyMs === "number" ? this.latencyMs : this.latencyMs(logged);
    await this.#wait(effect === "stall" ? request.idleTimeoutMs : latency, request.signal);
    if (this.offline || effect === "drop" || effect === "stall") throw unreachable();

    const sent = request.body ?? new Uint8Array();
    const corruptsRequest = effect === "corrupt" && CONTENT_ROUTES.includes(logged.route);
    let response: TransportResponse;
    try {
      if (effect && effect !== "corrupt" && effect !== "dropReply")
        throw new HomewardError(effect, "Injected.", details);
      response = await this.#answer(
        logged,
        request.headers,
        params,
        corruptsRequest ? flipOneBit(sent) : sent,
      );
    } catch (error) {
      const refusal = HomewardError.from(error);
      response = { status: refusal.status, body: encodeJson(refusal.toBody()) };
    }
    if (effect === "dropReply") throw unreachable();
    logged.status = response.status;
    if (request.method === "HEAD") return { ...response, body: new Uint8Array() };
    return effect === "corrupt" && !corruptsRequest
      ? { ...response, body: flipOneBit(response.body) }
      : response;
  };

  #record({ method, path, body, lane }: TransportRequest) {
    const url = new URL(path, "https://stand-in");
    for (const { name, pattern } of PATTERNS) {
      const match = pattern.exec(`${method} ${url.pathname}`);
      if (!match) continue;
      const params = match.groups ?? {};
      const isJson =
        body?.length && ("input" in ROUTES[name] || name === "thumbnails" || name === "downloadBatch");
      const logged: LoggedRequest = {
        route: name,
        path: url.pathname,
        index: params.index ? Number(params.index) : null,
        input: isJson ? parseJson(z.unknown(), body) : Object.fromEntries(url.searchParams),
        bodyBytes: body?.length ?? 0,
        lane,
        at: this.#clock.now(),
        status: null,
      };
      this.log.push(logged);
      return { logged, params };
    }
    throw new Error(`The protocol has no route ${method} ${path}.`);
  }

  async #answer(
    { route, input }: LoggedRequest,
    headers: Record<string, string>,
    params: Call["params"],
    body: Uint8Array,
  ): Promise<TransportResponse> {
    const header = (name: string) => new Headers(headers).get(name) ?? "";
    if (route !== "hello" && header(PROTOCOL_HEADER) !== String(this.protocol)) {
      throw new HomewardError("unsupported_protocol", "The two sides speak different versions.");
    }
    const device = this.trust.devices.get(header("authorization").replace("Bearer ", ""));
    if (!(route in OPEN_ROUTES)) {
      if (!device) throw new HomewardError("device_removed", "This device is not paired.");
      if (this.driveMissing && route !== "unpair")
        throw new HomewardError("drive_missing", "The drive is missing.");
    }
    const call: Call = {
      deviceId: device?.deviceId ?? "",
      sealer: createSealer(testCrypto, hexToBytes(device?.sessionKey ?? "")),
      grants: header(UNLOCK_HEADER).split(","),
      params,
      body,
    };
    const declared = ROUTES[route];
    const handlerArguments = "input" in declared ? [parse<unknown>(declared.input, input), call] : [call];
    const reply: unknown = await Reflect.apply(
      this.#handlers[route] ?? unreachable,
      undefined,
      handlerArguments,
    );
    if (typeof reply === "number") return { status: reply, body: new Uint8Array() };
    return { status: 200, body: reply instanceof Uint8Array ? reply : encodeJson(reply) };
  }

  #wait(ms: number, signal?: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const cancelled = () => reject(new HomewardError("cancelled", "Stopped."));
      if (signal?.aborted) return cancelled();
      if (ms === 0) return resolve();
      signal?.addEventListener("abort", cancelled, { once: true });
      this.#clock.after(ms, () => {
        signal?.removeEventListener("abort", cancelled);
        resolve();
      });
    });
  }
}
