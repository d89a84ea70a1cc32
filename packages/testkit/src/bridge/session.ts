import type { AssetSummary, FileReader, FileWriter } from "@homeward/engine";
import { HomewardError } from "@homeward/protocol";
import { createBirpc } from "birpc";
import type { WebSocket } from "ws";
import type { DemoPhone } from "../demo/phone";
import { type BridgeFunctions, LENT_METHODS, type PageFunctions } from "./api";
import { WIRE } from "./wire";

/** Lends the phone to one page. Gives the function that takes it back, as the system does from a killed app. */
export function openSession(socket: WebSocket, phone: DemoPhone): () => Promise<void> {
  const { ports } = phone;
  const endings = new Map<number, () => unknown>();
  const readers = new Map<number, FileReader>();
  const writers = new Map<number, FileWriter>();
  let ended = false;

  async function cancellable<T>(id: number, work: (signal: AbortSignal) => Promise<T>): Promise<T> {
    const controller = new AbortController();
    endings.set(id, () => controller.abort());
    return work(controller.signal).finally(() => endings.delete(id));
  }

  async function keep<File extends FileReader | FileWriter>(
    files: Map<number, File>,
    id: number,
    file: File,
  ) {
    if (ended) return file.close();
    files.set(id, file);
    endings.set(id, () => files.delete(id) && file.close());
  }

  function kept<File>(files: Map<number, File>, id: number): File {
    const file = files.get(id);
    if (!file) throw new HomewardError("bad_request", "That file is not open.");
    return file;
  }

  const functions: BridgeFunctions = {
    describe: async () => ({ deviceName: ports.deviceName, folders: ports.folders }),
    async call(port, method, parameters) {
      if (!LENT_METHODS[port].some((lent) => lent === method)) {
        throw new HomewardError("bad_request", `The bridge does not lend ${port}.${method}.`);
      }
      // MessagePack has no `undefined`, and no lent method takes null.
      const given = parameters.map((parameter) => parameter ?? undefined);
      return Reflect.apply(Reflect.get(ports[port], method), ports[port], given);
    },
    request: (id, request) => cancellable(id, (signal) => ports.transport.request({ ...request, signal })),
    hash: (id, uri) => cancellable(id, (signal) => ports.files.hash(uri, signal)),
    async listAssets(albumId) {
      const pages: AssetSummary[][] = [];
      await ports.photos.listAssets(albumId, async (assets) => void pages.push(assets));
      return pages;
    },
    async browse(id) {
      const stop = ports.browser.browse({
        found: (service) => void page.found.asEvent(id, service),
        lost: (instance) => void page.lost.asEvent(id, instance),
        failed: (error) => void page.browseFailed.asEvent(id, error),
      });
      endings.set(id, stop);
    },
    openRead: async (id, uri) => keep(readers, id, await ports.files.openRead(uri)),
    read: (id, offset, length) => kept(readers, id).read(offset, length),
    openWrite: async (id, uri) => keep(writers, id, await ports.files.openWrite(uri)),
    write: (id, offset, bytes) => kept(writers, id).write(offset, bytes),
    async end(id) {
      const ending = endings.get(id);
      endings.delete(id);
      await ending?.();
    },
    permissions: async () => phone.permissions,
    askPermission: async (name) => phone.askPermission(name),
    handOver: (handover) => phone.handOver(handover),
    notices: async () => phone.notifier.list(),
  };

  const page = createBirpc<PageFunctions, BridgeFunctions>(functions, {
    ...WIRE,
    post: (bytes) => socket.send(bytes),
    on: (listener) => socket.on("message", (bytes) => ended || listener(bytes)),
    onGeneralError() {
      socket.terminate();
      return true;
    },
  });
  const subscriptions = [
    ports.photos.subscribe(() => void page.changed.asEvent("photos")),
    ports.network.subscribe(() => void page.changed.asEvent("network")),
    phone.notifier.watch((sounded) => void page.noticesChanged.asEvent(phone.notifier.list(), sounded)),
  ];

  return async () => {
    if (ended) return;
    ended = true;
    socket.terminate();
    for (const unsubscribe of subscriptions) unsubscribe();
    // The page may have gone in the middle of a transaction. With none open, this fails and changes nothing.
    await Promise.allSettled([ports.sql.execute("ROLLBACK", []), ...[...endings.keys()].map(functions.end)]);
  };
}
