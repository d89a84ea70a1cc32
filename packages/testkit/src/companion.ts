import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, realpath, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { type AdminAddress, addressFile, pageLink } from "@homeward/desktop/admin/address";
import type { AdminCall } from "@homeward/desktop/admin/api";
import { adminClient } from "@homeward/desktop/admin/client";
import { builtPath } from "@homeward/desktop/built";
import { autostartThrough, loginEntry } from "@homeward/desktop/companion/autostart";
import { claimCompanion } from "@homeward/desktop/companion/claim";
import { type Companion, type CompanionOptions, startCompanion } from "@homeward/desktop/companion/index";
import { openLog } from "@homeward/desktop/companion/log";
import { privateFolder } from "@homeward/desktop/home";

const HOST = "127.0.0.1";

export interface TestCompanionOptions {
  /** By default a temporary folder, which `close` removes. */
  library?: string;
  port?: number;
}

/** A real companion on loopback, with a throw-away home. */
export interface TestCompanion {
  readonly host: string;
  /** The same after `stop` and `start`. */
  readonly port: number;
  /** Its HOMEWARD_HOME. */
  readonly home: string;
  readonly library: string;
  /** For running a command of `homeward` against it. */
  readonly env: NodeJS.ProcessEnv;
  /** Anything that the page can do. */
  admin: AdminCall;
  /** The page's link, which changes with each start. */
  pageUrl(): string;
  /** Opens pairing, as `homeward code` does. */
  code(): Promise<string>;
  fingerprint(): Promise<string>;
  resetIdentity(): Promise<void>;
  /** Without an id, every device. */
  revoke(id?: string): Promise<void>;
  stop(): Promise<void>;
  start(): Promise<void>;
  /** Stops it, and removes its temporary folders. */
  close(): Promise<void>;
}

interface Place {
  home: string;
  library: string;
  port: number;
  env: NodeJS.ProcessEnv;
}

interface Run {
  port: number;
  stop(): Promise<void>;
}

async function manage<R extends Run>(options: TestCompanionOptions, launch: (place: Place) => Promise<R>) {
  const scratch = await realpath(await mkdtemp(join(tmpdir(), "homeward-companion-")));
  const home = join(scratch, "home");
  const library = options.library ?? join(scratch, "Homeward");
  // So that "Start at login" never touches the real user's session.
  const user = { HOME: scratch, XDG_CONFIG_HOME: join(scratch, ".config"), APPDATA: scratch };
  const env = { ...process.env, ...user, HOMEWARD_HOME: home };
  let port = options.port ?? 0;
  let run: R | null = null;
  let address: AdminAddress = { origin: "", token: "" };
  const admin: AdminCall = (name, ...input) => adminClient(address)(name, ...input);

  async function start(): Promise<void> {
    if (run) return;
    run = await launch({ home, library, port, env });
    port = run.port;
    address = addressFile(privateFolder("companion", home)).read() ?? address;
  }

  async function stop(): Promise<void> {
    await run?.stop();
    run = null;
  }

  function running(): R {
    if (!run) throw new Error("The companion is stopped.");
    return run;
  }

  await start();
  const companion: TestCompanion = {
    host: HOST,
    port,
    home,
    library,
    env,
    admin,
    pageUrl: () => pageLink(address),
    code: async () => (await admin("newCode")).code,
    fingerprint: async () => (await admin("overview")).fingerprint,
    resetIdentity: async () => void (await admin("resetIdentity")),
    async revoke(id) {
      const ids = id ? [id] : (await admin("devices")).devices.map((device) => device.id);
      for (const each of ids) await admin("revoke", { id: each });
    },
    stop,
    start,
    async close() {
      await stop();
      await rm(scratch, { recursive: true, force: true });
    },
  };
  return { companion, running };
}

/** In this process, so that a test can replace the library's ports (its clock also times the pairing code). */
export async function startTestCompanion(
  options: TestCompanionOptions & Pick<CompanionOptions, "name" | "ports"> = {},
): Promise<TestCompanion & { inside(): Companion }> {
  const { companion, running } = await manage(options, async ({ home, library, port, env }) => {
    const folder = privateFolder("companion", home);
    const claim = await claimCompanion(folder);
    if (claim.running) throw new Error(`Another companion is using ${home}.`);
    const autostart = autostartThrough(loginEntry("linux", { command: ["homeward", "serve"] }, home, env));
    const given = { ...options, folder, library, host: HOST, port, autostart, log: openLog(folder) };
    const inside = await startCompanion(given).catch((error) => {
      claim.release();
      throw error;
    });
    return { inside, port: inside.port, stop: () => inside.close().then(claim.release) };
  });
  return { ...companion, inside: () => running().inside };
}

/** The built `homeward serve` as a child process. After `kill`, `start` runs it again. */
export async function spawnTestCompanion(
  options: TestCompanionOptions & { env?: NodeJS.ProcessEnv } = {},
): Promise<TestCompanion & { pid(): number | undefined; kill(): Promise<void> }> {
  const { companion, running } = await manage(options, async ({ library, port, env }) => {
    const flags = ["--library", library, "--host", HOST, "--port", String(port), "--no-open", "--json"];
    const child = spawn(process.execPath, [builtPath("homeward.cjs"), "serve", ...flags], {
      env: { ...env, ...options.env },
      stdio: ["ignore", "pipe", "inherit"],
    });
    const exited = once(child, "close");
    const [line] = await Promise.race([
      once(createInterface(child.stdout), "line"),
      exited.then(() => ["{}"]),
    ]);
    const started = JSON.parse(line);
    if (!started.port) throw new Error(`The companion did not start: ${line}`);
    async function end(signal: NodeJS.Signals): Promise<void> {
      child.kill(signal);
      await exited;
    }
    return { pid: child.pid, port: Number(started.port), end, stop: () => end("SIGTERM") };
  });
  return {
    ...companion,
    pid: () => running().pid,
    async kill() {
      await running().end("SIGKILL");
      await companion.stop();
    },
  };
}
