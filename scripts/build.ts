// Bundles the `homeward` command, and every `*.entry.ts` (worker threads, child processes), into desktop/dist.
// --page also builds the companion's page. --release drops what earlier builds left, and lists the licences.
import { execFileSync } from "node:child_process";
import { mkdir, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { build } from "esbuild";
import { licenceNotices } from "./licences";

const { values: flags } = parseArgs({ options: { page: { type: "boolean" }, release: { type: "boolean" } } });
const root = fileURLToPath(new URL("..", import.meta.url));
const source = join(root, "desktop/src");
const outdir = join(root, "desktop/dist");
const manifest = JSON.parse(await readFile(join(root, "package.json"), "utf8"));

const entries = (await readdir(source, { recursive: true })).filter((path) => path.endsWith(".entry.ts"));

const { outputFiles, metafile } = await build({
  entryPoints: entries.map((path) => ({ in: join(source, path), out: basename(path, ".entry.ts") })),
  absWorkingDir: root,
  outdir,
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20.19",
  external: Object.keys(manifest.dependencies),
  // Bundled CommonJS libraries still call `require` for Node's own modules.
  banner: {
    js: 'import { createRequire as __require0 } from "node:module"; const require = __require0(import.meta.url);',
  },
  metafile: true,
  write: false,
});

const launcher = await build({
  entryPoints: [join(source, "cli/launch.cts")],
  outfile: join(outdir, "homeward.cjs"),
  write: false,
});
outputFiles.push(...launcher.outputFiles);

// Renamed into place, so that a running companion never loads half a file.
await mkdir(outdir, { recursive: true });
for (const file of outputFiles) {
  const draft = `${file.path}.${process.pid}`;
  await writeFile(draft, file.contents, { mode: 0o755 });
  await rename(draft, file.path);
}

if (flags.page) {
  const vite = join(root, "desktop/node_modules/vite/bin/vite.js");
  execFileSync(process.execPath, [vite, "build", join(source, "window")], { stdio: "inherit" });
}

if (flags.release) {
  const kept = new Set(["window", ...outputFiles.map((file) => basename(file.path))]);
  for (const name of await readdir(outdir))
    if (!kept.has(name)) await rm(join(outdir, name), { recursive: true });
  const fonts = ["inter", "jetbrains-mono"].map(
    (font) => `desktop/node_modules/@fontsource-variable/${font}/`,
  );
  await writeFile(
    join(outdir, "LICENSES.md"),
    await licenceNotices(root, [...Object.keys(metafile.inputs), ...fonts]),
  );
}
