import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { afterAll } from "vitest";

export const MOBILE = dirname(import.meta.dirname);
export const MODULE = join(MOBILE, "modules/homeward-device");
export const requireInApp = createRequire(join(MOBILE, "package.json"));

/** A folder that goes when the suite ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "homeward-phone-"));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function run(program, flags, cwd = MOBILE) {
  const { NODE_ENV: _, ...inherited } = process.env;
  const env = { ...inherited, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  try {
    return (await promisify(execFile)(program, flags, { cwd, env, maxBuffer: 64 * 1024 * 1024 })).stdout;
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout}`);
  }
}

export const expo = (flags, cwd?) =>
  run(process.execPath, [requireInApp.resolve("expo/bin/cli"), ...flags], cwd);

export async function autolinking(...flags) {
  const program = requireInApp.resolve("expo/bin/autolinking");
  return JSON.parse(await run(process.execPath, [program, ...flags, "--json"]));
}
