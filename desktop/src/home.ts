import { chmodSync, mkdirSync } from "node:fs";
import { join, resolve } from "node:path";
import envPaths from "env-paths";

/** HOMEWARD_HOME, or the system's usual config folder. */
export function homePath(): string {
  const { HOMEWARD_HOME } = process.env;
  return HOMEWARD_HOME ? resolve(HOMEWARD_HOME) : envPaths("homeward", { suffix: "" }).config;
}

/** A folder of the home that only its owner may enter, made if need be. Each role keeps its keys in its own. */
export function privateFolder(name: "companion" | "device", home = homePath()): string {
  const folder = join(home, name);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  chmodSync(folder, 0o700);
  return folder;
}
