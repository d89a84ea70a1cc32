import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

export function findProgram(name: string): string | null {
  const folders = (process.env.PATH ?? "").split(delimiter);
  return folders.map((folder) => join(folder, name)).find(existsSync) ?? null;
}

/** The public sample files, which are not part of the project. Empty when they are not here. */
export const samplesFolder = process.env.HOMEWARD_SAMPLES ?? "";

interface Needs {
  root?: boolean;
  programs?: string[];
  files?: string[];
  samples?: boolean;
}

/**
 * Whether a suite can run here; if not, prints one line saying why. Use as `describe.runIf(needs(...))`.
 * With HOMEWARD_NO_SKIPS set, lacking anything but the samples is a failure.
 */
export function needs(suite: string, { root, programs = [], files = [], samples }: Needs): boolean {
  const lacking = [
    ...(root && process.getuid?.() !== 0 ? ["root"] : []),
    ...programs.filter((program) => !findProgram(program)),
    ...files.filter((file) => !existsSync(file)),
  ];
  if (lacking.length > 0 && process.env.HOMEWARD_NO_SKIPS)
    throw new Error(`${suite} needs ${lacking.join(", ")}.`);
  if (samples && !samplesFolder) lacking.push("HOMEWARD_SAMPLES");
  if (lacking.length > 0) process.stderr.write(`Skipped ${suite}: needs ${lacking.join(", ")}.\n`);
  return lacking.length === 0;
}
