import { mkdirSync, readdirSync, readFileSync, statSync, utimesSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { CHUNK_BYTES } from "@homeward/protocol";
import { hashOf } from "../bytes";
import type { Random } from "../simulation/random";

/** One month for all, so that one folder of the library shows each file as it is placed. */
const TAKEN = new Date(2026, 0, 15, 12);
export const MONTH = "Photos/2026/01";

export function filesBelow(root: string): string[] {
  return readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

/** A camera roll that is topped up, so that there is always work of each kind to interrupt. */
export class Roll {
  /** The hash of each file, by name. */
  readonly files = new Map<string, string>();
  bytes = 0;

  constructor(
    readonly root: string,
    private readonly random: Random,
  ) {
    mkdirSync(root);
  }

  topUp(stored: ReadonlyMap<string, string>): void {
    const { random } = this;
    const waiting = [...this.files.keys()].filter((name) => !stored.has(name));
    const stem = () => `IMG_${this.files.size}`;
    if (!waiting.some((name) => name.endsWith(".MP4"))) {
      this.add(`${stem()}.MP4`, CHUNK_BYTES + 1 + random.below(2 * CHUNK_BYTES));
    }
    if (waiting.some((name) => name.endsWith(".PNG"))) return;
    for (let count = 0; count < 8; count++) this.add(`${stem()}.PNG`, 32 + random.below(20_000));
    for (const extensions of [["JPG"], ["JPG"], ["HEIC", "MOV"], ["HEIC", "MOV"]]) {
      const shared = stem();
      for (const extension of extensions) this.add(`${shared}.${extension}`, 100_000 + random.below(700_000));
    }
  }

  private add(name: string, size: number): void {
    const bytes = this.random.bytes(size);
    const path = join(this.root, name);
    writeFileSync(path, bytes);
    utimesSync(path, TAKEN, TAKEN);
    this.files.set(name, hashOf(bytes));
    this.bytes += size;
  }
}

/** What a library holds outside its hidden folder. A file is hashed again only if it has changed. */
export class Inspector {
  private readonly known = new Map<string, string>();

  constructor(private readonly library: string) {}

  /** The hash of each file, by its path below the month. */
  look(): Map<string, string> {
    const month = join(this.library, MONTH, "/");
    const paths = readdirSync(this.library)
      .filter((name) => name !== ".homeward")
      .flatMap((name) => filesBelow(join(this.library, name)));
    return new Map(paths.map((path) => [path.replace(month, ""), this.hash(path)]));
  }

  private hash(path: string): string {
    const { ino, size, ctimeMs } = statSync(path);
    const version = `${path} ${ino} ${size} ${ctimeMs}`;
    const sha256 = this.known.get(version) ?? hashOf(readFileSync(path));
    this.known.set(version, sha256);
    return sha256;
  }
}
