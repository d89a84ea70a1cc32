import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readdir, rename, rm, stat } from "node:fs/promises";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { lock } from "proper-lockfile";

const root = fileURLToPath(new URL("../../../..", import.meta.url));
const app = join(root, "mobile");
const builds = join(root, "node_modules/.cache/homeward-web");

const SOURCE_TREES = [
  "mobile/src",
  "mobile/assets",
  ...["engine", "protocol", "theme", "testkit"].map((name) => `packages/${name}/src`),
];
/** An older build may still be served by another run. */
const KEEP_MS = 24 * 3_600_000;

async function sourcesKey(): Promise<string> {
  const listings = await Promise.all([
    readdir(app, { withFileTypes: true }),
    ...SOURCE_TREES.map((tree) => readdir(join(root, tree), { withFileTypes: true, recursive: true })),
  ]);
  const files = listings.flat().filter((entry) => entry.isFile() && !entry.name.includes(".test."));
  const hash = createHash("sha256");
  for (const path of [
    join(root, "pnpm-lock.yaml"),
    ...files.map((file) => join(file.parentPath, file.name)).sort(),
  ]) {
    const { size, mtimeMs } = await stat(path);
    hash.update(`${path} ${size} ${mtimeMs}\n`);
  }
  return hash.digest("hex").slice(0, 16);
}

async function exportTo(folder: string): Promise<void> {
  const draft = `${folder}.draft`;
  const expo = createRequire(join(app, "package.json")).resolve("expo/bin/cli");
  await promisify(execFile)(
    process.execPath,
    [expo, "export", "--platform", "web", "--no-minify", "--output-dir", draft],
    {
      cwd: app,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
    },
  ).catch((error) => {
    throw new Error(`The web build failed.\n${error.stderr}`);
  });
  await rename(draft, folder);
}

/** The folder of the app's web build, which is made only if its sources have changed. `HOMEWARD_WEB` names another. */
export async function webBuild(): Promise<string> {
  if (process.env.HOMEWARD_WEB) return resolve(process.env.HOMEWARD_WEB);
  await mkdir(builds, { recursive: true });
  const unlock = await lock(builds, { stale: 30_000, retries: { forever: true, maxTimeout: 1000 } });
  try {
    const folder = join(builds, await sourcesKey());
    if (existsSync(folder)) return folder;
    for (const old of (await readdir(builds)).map((name) => join(builds, name))) {
      if ((await stat(old)).mtimeMs < Date.now() - KEEP_MS) await rm(old, { recursive: true });
    }
    process.stderr.write("Building the app for the browser. The first time takes a minute or two.\n");
    await exportTo(folder);
    return folder;
  } finally {
    await unlock();
  }
}
