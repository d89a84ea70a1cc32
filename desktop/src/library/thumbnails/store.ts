import { randomUUID } from "node:crypto";
import { access, mkdir, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { PictureSize } from "@homeward/protocol";

/** `undecodable` is an empty marker. */
export type Stored = PictureSize | "poster" | "undecodable";

/** In each name, so that pictures of another format are never read, and are swept away in time. */
const FORMAT = "v1";
const STORED_NAME = new RegExp(`^([0-9a-f]{64})\\.${FORMAT}\\.(thumbnail|preview|poster|undecodable)$`);

export const beginsAsJpeg = (bytes: Uint8Array) => bytes[0] === 0xff && bytes[1] === 0xd8;
const endsAsJpeg = (bytes: Uint8Array) => bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;

/** Pictures on disk, by the hash of their content. Get one for each use, from a folder that has just been checked. */
export class PictureStore {
  constructor(private readonly folder: string) {}

  pathOf(sha256: string, what: Stored): string {
    return join(this.folder, sha256.slice(0, 2), `${sha256}.${FORMAT}.${what}`);
  }

  /** Pictures are not flushed, so one that a power cut has left partial counts as absent. */
  async read(sha256: string, size: PictureSize): Promise<Uint8Array | null> {
    const bytes = await readFile(this.pathOf(sha256, size)).catch(() => null);
    return bytes && beginsAsJpeg(bytes) && endsAsJpeg(bytes) ? bytes : null;
  }

  has(sha256: string, what: Stored): Promise<boolean> {
    return access(this.pathOf(sha256, what)).then(
      () => true,
      () => false,
    );
  }

  async write(sha256: string, what: Stored, bytes: Uint8Array): Promise<void> {
    const path = this.pathOf(sha256, what);
    const draft = `${path}.${randomUUID()}`;
    // Never with its parents, which would write to the mount point of a drive that has just gone.
    await mkdir(dirname(path)).catch((error) => {
      if (error.code !== "EEXIST") throw error;
    });
    try {
      await writeFile(draft, bytes);
      await rename(draft, path);
    } catch (error) {
      await rm(draft, { force: true });
      throw error;
    }
  }

  async remove(
    sha256: string,
    what: Stored[] = ["thumbnail", "preview", "poster", "undecodable"],
  ): Promise<void> {
    await Promise.all(what.map((each) => rm(this.pathOf(sha256, each), { force: true })));
  }

  async shards(): Promise<string[]> {
    return (await readdir(this.folder)).filter((name) => /^[0-9a-f]{2}$/.test(name));
  }

  /** Removes what is no picture, and gives the hashes that have one. */
  async tidy(shard: string): Promise<string[]> {
    const hashes = new Set<string>();
    for (const name of await readdir(join(this.folder, shard))) {
      const sha256 = STORED_NAME.exec(name)?.[1];
      if (sha256) hashes.add(sha256);
      else await rm(join(this.folder, shard, name), { force: true, recursive: true });
    }
    return [...hashes];
  }
}
