import type { ConnectionState, Engine } from "@homeward/engine";
import { type ErrorCode, HomewardError } from "@homeward/protocol";
import type { WorkKind } from "../../device/databases";
import { deviceDatabases, type EngineSetup, withNodeEngine } from "../../device/open-engine";
import type { NodeSql } from "../../device/sql";
import { describeError, warn } from "../output";
import { showProgress } from "../progress";

const REPAIR = "run `homeward forget`, then `homeward pair`";

const OBSTACLES: Partial<Record<ErrorCode, (computer: string) => string>> = {
  not_paired: () => "No computer is paired. Run `homeward pair` first.",
  unreachable: (computer) =>
    `Cannot reach ${computer}. Check that it is awake, on this network and running Homeward.`,
  drive_missing: (computer) => `The library's drive is missing on ${computer}. Plug it in again.`,
  busy: (computer) => `${computer} is still reading its library. Try again in a while.`,
  disk_full: (computer) => `The disk of ${computer} is too full. Make room there.`,
  unsupported_protocol: (computer) =>
    `${computer} speaks another protocol version. Update the older Homeward.`,
  identity_changed: (computer) =>
    `The identity of ${computer} has changed, so it is not trusted and nothing was sent. If you reset it, ${REPAIR}.`,
  device_removed: (computer) => `${computer} has removed this device. To use it again, ${REPAIR}.`,
  cancelled: () => "Stopped. Run the command again to go on from here.",
};

/** Why work cannot go on, and what to do about it. */
export function obstacle(code: ErrorCode, state: ConnectionState): HomewardError {
  const computer =
    "server" in state ? `${state.server.name} (${state.server.host}:${state.server.port})` : "the computer";
  return new HomewardError(code, OBSTACLES[code]?.(computer) ?? `Cannot use ${computer} now (${code}).`);
}

export function obstacleIn(state: ConnectionState): HomewardError | null {
  if (state.status === "unpaired") return obstacle("not_paired", state);
  return "reason" in state ? obstacle(state.reason, state) : null;
}

export async function connect(engine: Engine): Promise<void> {
  const problem = obstacleIn(await engine.trust.check());
  if (problem) throw problem;
}

export function withEngine<T>(
  work: (engine: Engine) => Promise<T>,
  setup: Omit<EngineSetup, "report"> = {},
): Promise<T> {
  const report = (error: unknown) => warn(`homeward: ${describeError(error).message}`);
  return withNodeEngine({ ...setup, report }, work).finally(() => showProgress(null));
}

/** The database of one piece of work. @param what names that work for when it is already under way. */
export function claimDatabase(kind: WorkKind, identity: string[], what: string): NodeSql {
  const sql = deviceDatabases().open(kind, identity);
  if (!sql) throw new HomewardError("busy", `${what} is already running.`);
  return sql;
}

/** Aborted by the first Ctrl+C or SIGTERM. A second one ends the process at once. */
export function interruption(): AbortSignal {
  const controller = new AbortController();
  for (const name of ["SIGINT", "SIGTERM"]) process.once(name, () => controller.abort());
  return controller.signal;
}
