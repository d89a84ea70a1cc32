import { PROTOCOL_VERSION } from "@homeward/protocol";
import type { Logger } from "pino";
import { type AdminAddress, addressFile } from "../admin/address";
import type { AdminApi } from "../admin/api";
import { listenForOwner } from "../admin/listener";
import type { Library, LibraryOptions } from "../library";
import { nodePorts } from "../library/ports/node-ports";
import { nodeCrypto } from "../node-crypto";
import { createApp } from "../server/app";
import { trackConnections } from "../server/connections";
import type { PairedApp } from "../server/context";
import { createHttps } from "../server/https";
import { joinNetwork } from "../server/network";
import { computerName, computerOs } from "../this-computer";
import { openTrust, type Trust } from "../trust";
import { folderStorage } from "../trust/storage";
import { createAdminApi } from "./admin-api";
import type { Autostart } from "./autostart";
import { keepLibrary } from "./library-keeper";
import { openSettings } from "./settings";

export interface CompanionOptions {
  /** The companion's private folder, which the caller has claimed. */
  folder: string;
  /** An absolute path. Without it, the library of the last run. */
  library?: string;
  /** Start a library in the folder although the one remembered there is missing. */
  newLibrary?: boolean;
  host?: string;
  port: number;
  name?: string;
  autostart: Autostart;
  log: Logger;
  ports?: LibraryOptions["ports"];
  onAddresses?(addresses: string[]): void;
}

export interface Companion {
  readonly port: number;
  readonly trust: Trust;
  readonly admin: AdminApi;
  readonly adminAddress: AdminAddress;
  library(): Library;
  close(): Promise<void>;
}

/** Puts the parts together. If one fails to start, those before it are closed again. */
export async function startCompanion(options: CompanionOptions): Promise<Companion> {
  const { folder, log, name = computerName() } = options;
  const os = computerOs();
  const systemClock = nodePorts().clock;
  const clock = options.ports?.clock ?? systemClock;
  const onError = (err: unknown) => log.error({ err });
  const storage = folderStorage(folder);
  const closers: (() => unknown)[] = [];

  async function close(): Promise<void> {
    for (const closer of closers.splice(0).reverse()) await Promise.resolve().then(closer).catch(onError);
  }

  try {
    const settings = openSettings(storage);
    const trust = await openTrust({ storage, clock, crypto: nodeCrypto, onError });
    closers.push(trust.close);

    const connections = trackConnections(systemClock);
    let app: PairedApp;
    const keeper = await keepLibrary({
      settings,
      secrets: folder,
      root: options.library,
      afresh: options.newLibrary,
      ports: options.ports,
      onError,
      onOpened({ library, thumbnails }) {
        library.on("stored", trust.devices.noteBackup);
        app = createApp({
          name,
          os,
          trust,
          library,
          thumbnails,
          clock,
          onRecognised: connections.recognise,
          onError,
        });
        log.info({ root: library.root, id: library.id }, "library opened");
      },
    });
    closers.push(keeper.close, connections.closeAll);

    const serveHttps = () => createHttps(trust.identity(), (request, env) => app.fetch(request, env));
    let https = serveHttps();
    trust.events.on("identity", () => {
      https = serveHttps();
      connections.closeAll();
      log.info("identity regenerated");
    });
    trust.events.on("removed", (deviceId) => {
      keeper.current().forgetDevice(deviceId).catch(onError);
      log.info({ deviceId }, "device removed");
    });

    const network = await joinNetwork({
      host: options.host,
      port: options.port,
      advert: { id: trust.identity().serverId, name, os, protocol: PROTOCOL_VERSION },
      clock: systemClock,
      onConnection: (socket) => connections.admit(socket, () => https.emit("connection", socket)),
      onAddresses(addresses) {
        log.info({ addresses }, "addresses changed");
        options.onAddresses?.(addresses);
      },
      onError,
    });
    closers.push(network.close);

    const admin = createAdminApi({
      name,
      os,
      trust,
      keeper,
      network,
      settings,
      autostart: options.autostart,
    });
    const listener = await listenForOwner(admin, onError);
    closers.push(listener.close, () => log.info("stopping"));
    addressFile(folder).write(listener.address);
    log.info({ port: network.port }, "started");
    return {
      port: network.port,
      trust,
      admin,
      adminAddress: listener.address,
      library: keeper.current,
      close,
    };
  } catch (error) {
    onError(error);
    await close();
    throw error;
  }
}
