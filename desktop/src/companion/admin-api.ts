import { HomewardError, type Os } from "@homeward/protocol";
import type { AdminApi, CheckState } from "../admin/api";
import type { Network } from "../server/network";
import type { Trust } from "../trust";
import type { Autostart } from "./autostart";
import { listFolders, typedFolder } from "./folders";
import type { LibraryKeeper } from "./library-keeper";
import type { Settings } from "./settings";

interface Parts {
  name: string;
  os: Os;
  trust: Trust;
  keeper: LibraryKeeper;
  network: Network;
  settings: Settings;
  autostart: Autostart;
}

export function createAdminApi({ name, os, trust, keeper, network, settings, autostart }: Parts): AdminApi {
  const library = keeper.current;
  const fingerprint = () => trust.identity().fingerprint;
  /** Kept for each library, so that a result is never shown for another. */
  const checks = new WeakMap<object, CheckState>();

  return {
    overview: async () => ({
      name,
      os,
      fingerprint: fingerprint(),
      port: network.port,
      addresses: network.addresses(),
      firstRun: settings.isFirstRun(),
      autostart: autostart.isOn(),
      library: { root: library().root, ...(await library().summary()) },
      pairing: trust.pairing.state(),
      devices: trust.devices.list(),
      transfers: library().liveTransfers(),
      check: checks.get(library()) ?? { kind: "idle" },
    }),
    newCode: async () => ({
      code: trust.pairing.open().code,
      fingerprint: fingerprint(),
      port: network.port,
    }),
    devices: async () => ({ devices: trust.devices.list() }),
    revoke: async ({ id }) => trust.devices.remove(id),
    resetIdentity: async () => ({ fingerprint: (await trust.resetIdentity()).fingerprint }),

    async trash({ limit }) {
      const items = await library().listTrash();
      const bytes = items.reduce((sum, item) => sum + item.sizeBytes, 0);
      return { items: items.slice(0, limit), total: items.length, bytes };
    },
    restore: async ({ id }) => ({ path: (await library().restore(id)).path }),
    emptyTrash: () => library().emptyTrash(),
    lockedFolders: async () => ({ paths: await library().lockedFolders() }),
    resetPin: ({ path }) => library().resetPin(path),
    async startCheck() {
      const checked = library();
      if (checks.get(checked)?.kind === "running") return;
      const tell = (state: CheckState) => void checks.set(checked, state);
      tell({ kind: "running", checked: 0, total: 0 });
      checked
        .check((progress) => tell({ kind: "running", ...progress }))
        .then(
          (result) => tell({ kind: "done", ...result }),
          (error) => tell({ kind: "failed", message: HomewardError.from(error).message }),
        );
    },

    listFolders: async ({ path }) => listFolders(typedFolder(path)),
    weighLibrary: async ({ path }) => keeper.weigh(typedFolder(path)),
    chooseLibrary: async ({ path }) => keeper.choose(typedFolder(path)),
    showLibrary: async () => (await import("./desktop-shell")).openWithSystem(library().root),
    setAutostart: async ({ on }) => autostart.set(on),
    finishFirstRun: async () => settings.finishFirstRun(),
  };
}
