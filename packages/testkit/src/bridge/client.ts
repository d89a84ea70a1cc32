// The page's end of the bridge.
import { type BrowseListener, type Ports, systemClock } from "@homeward/engine";
import { HomewardError } from "@homeward/protocol";
import { createBirpc } from "birpc";
import { Subscribable } from "../fakes/listeners";
import {
  ASSET_PATH,
  type BridgeFunctions,
  FILE_PATH,
  LENT_METHODS,
  type LentPort,
  type PageFunctions,
  SOCKET_PATH,
} from "./api";
import { webCrypto } from "./web-crypto";
import { WIRE } from "./wire";

export interface BridgeClientOptions {
  origin: string;
  token: string;
  onNotices: PageFunctions["noticesChanged"];
  /** The demo has ended, or another tab has taken the phone over. Calls then never settle, as in a killed app. */
  onClosed(): void;
}

export interface BridgeClient {
  bridge: BridgeFunctions;
  createPorts(): Promise<Ports>;
  fileUrl(uri: string): string;
  assetUrl(assetId: string): string;
}

type Borrowed<Port extends LentPort> = Pick<
  Ports[Port],
  (typeof LENT_METHODS)[Port][number] & keyof Ports[Port]
>;

export function connectBridge({ origin, token, onNotices, onClosed }: BridgeClientOptions): BridgeClient {
  const urlOf = (path: string, query = {}) => `${origin}${path}?${new URLSearchParams({ ...query, token })}`;
  const changes = { photos: new Subscribable(), network: new Subscribable() };
  const browses = new Map<number, BrowseListener>();
  let lastId = 0;

  const socket = new WebSocket(urlOf(SOCKET_PATH).replace("http", "ws"));
  socket.binaryType = "arraybuffer";
  socket.addEventListener("close", onClosed);
  const opened = new Promise((resolve) => socket.addEventListener("open", resolve));
  const bridge = createBirpc<BridgeFunctions, PageFunctions>(
    {
      changed: (topic) => changes[topic].notify(),
      noticesChanged: onNotices,
      found: (id, service) => browses.get(id)?.found(service),
      lost: (id, instance) => browses.get(id)?.lost(instance),
      browseFailed: (id, error) => browses.get(id)?.failed(error),
    },
    {
      ...WIRE,
      post: (bytes) => opened.then(() => socket.readyState === socket.OPEN && socket.send(bytes)),
      on: (listener) => socket.addEventListener("message", ({ data }) => listener(data)),
    },
  );

  function borrow<Port extends LentPort>(port: Port) {
    const methods = LENT_METHODS[port].map((method) => [
      method,
      (...parameters: unknown[]) => bridge.call(port, method, parameters),
    ]);
    return Object.fromEntries(methods) as Borrowed<Port>;
  }

  async function cancellable<T>(
    signal: AbortSignal | undefined,
    work: (id: number) => Promise<T>,
  ): Promise<T> {
    if (signal?.aborted) throw new HomewardError("cancelled", "Stopped.");
    const id = ++lastId;
    const cancel = () => void bridge.end(id);
    signal?.addEventListener("abort", cancel);
    return work(id).finally(() => signal?.removeEventListener("abort", cancel));
  }

  const files: Ports["files"] = {
    ...borrow("files"),
    join: (folderUri, name) => `${folderUri}/${name}`,
    hash: (uri, signal) => cancellable(signal, (id) => bridge.hash(id, uri)),
    async openRead(uri) {
      const id = ++lastId;
      await bridge.openRead(id, uri);
      return { read: (offset, length) => bridge.read(id, offset, length), close: () => bridge.end(id) };
    },
    async openWrite(uri) {
      const id = ++lastId;
      await bridge.openWrite(id, uri);
      return { write: (offset, bytes) => bridge.write(id, offset, bytes), close: () => bridge.end(id) };
    },
  };

  const createPorts = async (): Promise<Ports> => ({
    ...(await bridge.describe()),
    clock: systemClock,
    crypto: webCrypto,
    sql: borrow("sql"),
    preferences: borrow("preferences"),
    secrets: borrow("secrets"),
    files,
    transport: {
      ...borrow("transport"),
      // A function cannot cross the bridge, so the engine here paces itself by replies alone.
      request: ({ signal, onMoved, ...request }) => cancellable(signal, (id) => bridge.request(id, request)),
    },
    network: { ...borrow("network"), allowsLoopback: true, subscribe: changes.network.subscribe },
    browser: {
      browse(listener) {
        const id = ++lastId;
        browses.set(id, listener);
        void bridge.browse(id);
        return () => void (browses.delete(id) && bridge.end(id));
      },
    },
    photos: {
      ...borrow("photos"),
      subscribe: changes.photos.subscribe,
      async listAssets(albumId, onPage) {
        for (const page of await bridge.listAssets(albumId)) await onPage(page);
      },
    },
    notifier: borrow("notifier"),
    // As an uncaught error, which fails an end-to-end test.
    report: (error) => reportError(error),
  });

  return {
    bridge,
    createPorts,
    fileUrl: (uri) => urlOf(FILE_PATH, { uri }),
    assetUrl: (id) => urlOf(ASSET_PATH, { id }),
  };
}
