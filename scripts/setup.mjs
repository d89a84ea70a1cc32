// Installs the workspace with nothing but npm. Plain JavaScript: it runs before any dependency exists.
// With --prepare, as npm packs the project or installs it from git, it also builds what is shipped.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

const PNPM = "pnpm@10.34.11";
const WITHOUT_THE_PHONE = "--filter homeward --filter @homeward/desktop...";
const root = new URL("..", import.meta.url);
const wanted = new URL("pnpm-lock.yaml", root);
const installed = new URL("node_modules/.pnpm/lock.yaml", root);
const preparing = process.argv.includes("--prepare");

function run(command) {
  const env = { ...process.env };
  // `npm install --global` passes these down, and they would make the nested installs global too.
  for (const name of ["global", "location", "prefix"]) delete env[`npm_config_${name}`];
  // Standard output belongs to whatever is being set up, as with `npm pack --json`.
  const { status } = spawnSync(command, { cwd: root, env, stdio: ["inherit", 2, 2], shell: true });
  if (status !== 0) process.exit(status ?? 1);
}

// pnpm runs `prepare` too, in the middle of its own install.
if (preparing && /pnpm(\.\w+)?$/.test(process.env.npm_execpath ?? "")) process.exit(0);

if (!existsSync(installed) || !readFileSync(installed).equals(readFileSync(wanted))) {
  const options = `--frozen-lockfile --config.confirm-modules-purge=false ${preparing ? WITHOUT_THE_PHONE : ""}`;
  run(`npx --yes ${PNPM} install ${options}`);
}
if (preparing) run("npm run -s build -- --release");
