import { execFile } from "node:child_process";
import { once } from "node:events";
import { existsSync, rmSync, writeFileSync } from "node:fs";
import { homedir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import open from "open";
import { type AdminAddress, pageLink } from "../admin/address";

/** Hands a file or folder to the program that the system has for it. */
export async function openWithSystem(path: string): Promise<void> {
  await once(await open(path), "spawn");
}

/** A browser that is a snap, as Ubuntu's is, may not read hidden folders but has a folder of its own. */
async function snapBrowserFolder(): Promise<string | null> {
  if (process.platform !== "linux") return null;
  const asked = promisify(execFile)("xdg-settings", ["get", "default-web-browser"], { timeout: 3000 });
  const snap = /^([\w-]+)_/.exec((await asked.catch(() => null))?.stdout ?? "")?.[1];
  const folder = snap && join(homedir(), "snap", snap, "common");
  return folder && existsSync(folder) ? folder : null;
}

/** Every user can read a command line, so the browser is given an owner-only file that leads on to the link. */
export async function openPage(folder: string, address: AdminAddress): Promise<void> {
  const path = join((await snapBrowserFolder()) ?? folder, "open-homeward.html");
  const link = pageLink(address);
  const page = `<!doctype html><title>Homeward</title><meta http-equiv="refresh" content="0;url=${link}"><a href="${link}">Open Homeward</a>`;
  rmSync(path, { force: true });
  writeFileSync(path, page, { mode: 0o600, flag: "wx" });
  await openWithSystem(path);
}
