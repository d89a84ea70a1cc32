import { join } from "node:path";
import { createEngine, type Engine, type Notifier, type PhotoLibrary, systemClock } from "@homeward/engine";
import { HomewardError } from "@homeward/protocol";
import { discard } from "../buffers";
import { privateFolder } from "../home";
import { nodeCrypto } from "../node-crypto";
import { computerName } from "../this-computer";
import { Databases } from "./databases";
import { giveWay } from "./fair-turns";
import { nodeFiles } from "./files";
import { folderKeyValue } from "./key-value";
import { nodeNetwork } from "./network";
import { mdnsBrowser } from "./service-browser";
import { type NodeSql, openSql } from "./sql";
import { nodeTransport } from "./transport";

/** More than there are hashing threads, so that each has its next files waiting. */
const HASHERS = 24;
/** Four more than can be on their way, so that the next are sealed by the time that a reply makes room. */
const SLOTS = 12;

const nothing = async () => {};
const noRoll = () => Promise.reject(new HomewardError("source_missing", "There is no camera roll."));

/** A command says what happened itself. */
const noNotices: Notifier = { show: nothing, schedule: nothing, dismiss: nothing };

const noPhotos: PhotoLibrary = {
  access: async () => "full",
  albums: async () => [],
  listAssets: nothing,
  subscribe: () => () => {},
  parts: async () => null,
  facts: noRoll,
  openPart: noRoll,
  releasePart: nothing,
  poster: async () => null,
  remove: async () => [],
  save: noRoll,
};

export interface EngineSetup {
  /** In memory by default. It is closed with the engine. */
  sql?: NodeSql;
  photos?: PhotoLibrary;
  /** Files are sure to be hashed, so the threads for that start while the computer is being reached. */
  willHash?: boolean;
  report(error: unknown): void;
}

export const deviceDatabases = () => new Databases(join(privateFolder("device"), "work"));

/** Runs `work` on an engine that shares this user's pairing, then closes everything. */
export async function withNodeEngine<T>(
  { sql = openSql(":memory:"), photos = noPhotos, willHash, report }: EngineSetup,
  work: (engine: Engine) => Promise<T>,
): Promise<T> {
  const home = privateFolder("device");
  const files = nodeFiles();
  if (willHash) files.prepareHashing();
  const transport = nodeTransport();
  let engine: Engine | undefined;
  try {
    engine = await createEngine(
      {
        deviceName: computerName(),
        clock: systemClock,
        crypto: nodeCrypto,
        sql: {
          async execute(text, parameters) {
            await giveWay();
            return sql.execute(text, parameters);
          },
        },
        preferences: folderKeyValue(join(home, "preferences")),
        secrets: folderKeyValue(join(home, "secrets")),
        files,
        folders: { data: join(home, "data"), cache: join(home, "cache") },
        transport,
        network: nodeNetwork,
        browser: mdnsBrowser,
        photos,
        notifier: noNotices,
        discard,
        report,
      },
      { mirrorsMedia: false, hashers: HASHERS, slots: SLOTS },
    );
    return await work(engine);
  } finally {
    await engine?.close();
    transport.close();
    sql.close();
    await files.close();
  }
}
