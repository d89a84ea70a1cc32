import { fileURLToPath } from "node:url";

/** A file of desktop/dist. `src` and `dist` are siblings, so this holds in the source and in the bundle. */
export function builtPath(name: string): string {
  return fileURLToPath(new URL(`../dist/${name}`, import.meta.url));
}
