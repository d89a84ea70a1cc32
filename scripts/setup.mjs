// Installs the workspace with nothing but npm. Plain JavaScript: it runs before any dependency exists.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

const PNPM = "pnpm@10.34.11";
const root = new URL("..", import.meta.url);
const wanted = new URL("pnpm-lock.yaml", root);
const installed = new URL("node_modules/.pnpm/lock.yaml", root);

if (!existsSync(installed) || !readFileSync(installed).equals(readFileSync(wanted))) {
  const { status } = spawnSync(`npx --yes ${PNPM} install --frozen-lockfile`, {
    cwd: root,
    stdio: "inherit",
    shell: true,
  });
  process.exit(status ?? 1);
}
