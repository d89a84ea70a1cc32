// Bundles the `homeward` command, and every `*.entry.ts` (worker threads, child processes), into desktop/dist.
import { mkdir, readdir, readFile, rename, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";

const root = fileURLToPath(new URL("..", import.meta.url));
const source = join(root, "desktop/src");
const outdir = join(root, "desktop/dist");
const manifest = JSON.parse(await readFile(join(root, "package.json"), "utf8"));

const entries = (await readdir(source, { recursive: true })).filter((path) => path.endsWith(".entry.ts"));

const { outputFiles } = await build({
  entryPoints: entries.map((path) => ({ in: join(source, path), out: basename(path, ".entry.ts") })),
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
  write: false,
});

// Renamed into place, so that a running companion never loads half a file.
await mkdir(outdir, { recursive: true });
for (const file of outputFiles) {
  const draft = `${file.path}.${process.pid}`;
  await writeFile(draft, file.contents, { mode: 0o755 });
  await rename(draft, file.path);
}
