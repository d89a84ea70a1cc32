import { resolve } from "node:path";
import { DEFAULT_PORT } from "@homeward/protocol";
import { type AdminAddress, pageLink } from "../../admin/address";
import { adminClient } from "../../admin/client";
import { startCompanion } from "../../companion";
import { systemAutostart } from "../../companion/autostart";
import { claimCompanion } from "../../companion/claim";
import { shrinkWhenIdle } from "../../companion/idle-memory";
import { openLog } from "../../companion/log";
import { privateFolder } from "../../home";
import { report, warn } from "../output";
import { narrate, reachLine } from "./narrate";

interface ServeOptions {
  library?: string;
  newLibrary?: boolean;
  host?: string;
  port?: number;
  open: boolean;
  quiet?: boolean;
}

/** Whatever has been confirmed is already durable, so a stop that hangs can be cut short. */
const STOP_WITHIN_MS = 5000;

async function showPage(folder: string, address: AdminAddress): Promise<void> {
  const { openPage } = await import("../../companion/desktop-shell");
  await openPage(folder, address).catch(() =>
    warn("No browser could be started. Open the page's link yourself."),
  );
}

/** A second start opens the page of the first, unless it asks for something that the first does not do. */
async function meetRunning(folder: string, address: AdminAddress, options: ServeOptions): Promise<void> {
  const { library, port } = await adminClient(address)("overview");
  const running = `Homeward is already running on port ${port}, with the library ${library.root}.`;
  const isSame = resolve(options.library ?? library.root) === library.root && (options.port || port) === port;
  if (!options.open || !isSame || options.newLibrary)
    throw new Error(`${running} Stop it first to start another.`);
  await showPage(folder, address);
  report({ port, library: library.root, page: pageLink(address) }, [running, `Page  ${pageLink(address)}`]);
}

export async function serve(options: ServeOptions): Promise<void> {
  const folder = privateFolder("companion");
  const claim = await claimCompanion(folder);
  if (claim.running) return meetRunning(folder, claim.running, options);

  const log = openLog(folder);
  process.on("uncaughtExceptionMonitor", (err) => log.fatal({ err }));
  // Such as mDNS failing to send as the network goes away: no reason to end a backup.
  process.on("unhandledRejection", (err) => log.error({ err }));

  shrinkWhenIdle((err) => log.warn({ err }));

  const { host, port = DEFAULT_PORT } = options;
  let tellAddresses: ((addresses: string[]) => void) | undefined;
  const companion = await startCompanion({
    folder,
    library: options.library && resolve(options.library),
    newLibrary: options.newLibrary,
    host,
    port,
    log,
    autostart: systemAutostart([
      ...(host ? ["--host", host] : []),
      ...(port === DEFAULT_PORT ? [] : ["--port", String(port)]),
    ]),
    onAddresses: (addresses) => tellAddresses?.(addresses),
  }).catch((error) => {
    claim.release();
    throw error;
  });

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.once(signal, async () => {
      setTimeout(() => process.exit(1), STOP_WITHIN_MS);
      await companion.close();
      claim.release();
      process.exit(0);
    });
  }
  if (!options.quiet) {
    await narrate(companion);
    tellAddresses = (addresses) => warn(reachLine(addresses, companion.port));
  }
  if (options.open) await showPage(folder, companion.adminAddress);
}
