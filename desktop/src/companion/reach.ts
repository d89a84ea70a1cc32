import type { AdminCall } from "../admin/api";
import { adminClient } from "../admin/client";
import { privateFolder } from "../home";
import { nodePorts } from "../library/ports/node-ports";
import { nodeCrypto } from "../node-crypto";
import { openTrust, type Trust } from "../trust";
import { folderStorage } from "../trust/storage";
import { claimCompanion } from "./claim";

interface Ways<Result> {
  running(call: AdminCall): Promise<Result>;
  /** No companion can start until this is done. Without it, a stopped companion is an error. */
  stopped?(savedTrust: () => Promise<Trust>): Promise<Result>;
}

/** How a command manages the companion: through its listener, or else on its saved state. */
export async function reachCompanion<Result>({ running, stopped }: Ways<Result>): Promise<Result> {
  const folder = privateFolder("companion");
  const claim = await claimCompanion(folder);
  if (claim.running) return running(adminClient(claim.running));
  try {
    if (!stopped) throw new Error("The companion is not running. Start it with `homeward serve`.");
    return await stopped(() =>
      openTrust({
        storage: folderStorage(folder),
        clock: nodePorts().clock,
        crypto: nodeCrypto,
        onError: console.error,
      }),
    );
  } finally {
    claim.release();
  }
}
