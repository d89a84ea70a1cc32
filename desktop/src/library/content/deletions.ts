import type { Catalog } from "../catalog/catalog";
import { isDiskFull } from "../drive/failures";
import { rewriteOwnFile } from "../drive/place";
import type { Volume } from "../drive/volume";
import { unlessAbsent } from "../lib/system-errors";

const FILE = "deleted.log";
/** `+hash` remembers a deletion and `-hash` forgets it. Anything else is a line that a crash cut short. */
const LINE = /^([+-])([0-9a-f]{64})$/gm;

/** Content whose last copy was deleted through Homeward, in an append-only file. Changed only in a turn. */
export class Deletions {
  private readonly hashes = new Set<string>();
  /** Held again, while the disk was too full to say so in the file. */
  private readonly unwritten = new Set<string>();
  private length = 0;

  private constructor(
    private readonly volume: Volume,
    private readonly catalog: Catalog,
  ) {}

  static async open(volume: Volume, catalog: Catalog): Promise<Deletions> {
    const deletions = new Deletions(volume, catalog);
    const bytes = (await unlessAbsent(volume.disk.read(volume.hidden(FILE)))) ?? new Uint8Array();
    deletions.length = bytes.length;
    // A killed run may have left its last lines unflushed.
    if (bytes.length > 0) await volume.disk.flushFile(volume.hidden(FILE));
    for (const [, sign, sha256 = ""] of new TextDecoder().decode(bytes).matchAll(LINE)) {
      if (sign === "+") deletions.hashes.add(sha256);
      else deletions.hashes.delete(sha256);
    }
    return deletions;
  }

  has(sha256: string): boolean {
    return this.hashes.has(sha256);
  }

  async remember(hashes: string[]): Promise<void> {
    await this.append("+", hashes);
    for (const sha256 of hashes) {
      this.hashes.add(sha256);
      this.unwritten.delete(sha256);
    }
  }

  async forget(hashes: Iterable<string>): Promise<void> {
    const known = [...new Set(hashes)].filter(
      (sha256) => this.hashes.has(sha256) || this.unwritten.has(sha256),
    );
    if (known.length === 0) return;
    // Announced on both sides of the write: a crash may come after it, and a device may ask during it.
    const announce = () => this.catalog.change((change) => known.forEach(change.announce, change));
    announce();
    await this.append("-", known);
    for (const sha256 of known) {
      this.hashes.delete(sha256);
      this.unwritten.delete(sha256);
    }
    announce();
  }

  /** For content that the library has again. A full disk only puts the writing off until the next scan. */
  async forgetHeld(hashes: string[]): Promise<void> {
    await this.forget(hashes).catch((error) => {
      if (!isDiskFull(error)) throw error;
      for (const sha256 of hashes) if (this.hashes.delete(sha256)) this.unwritten.add(sha256);
    });
  }

  /** Mends a deletion that was remembered and then interrupted. */
  forgetWhatIsHeld(): Promise<void> {
    return this.forgetHeld([
      ...this.unwritten,
      ...[...this.hashes].filter((sha256) => this.catalog.holds(sha256)),
    ]);
  }

  private async append(sign: "+" | "-", hashes: string[]): Promise<void> {
    if (hashes.length === 0) return;
    const { disk } = this.volume;
    const path = this.volume.hidden(FILE);
    const bytes = new TextEncoder().encode(`\n${hashes.map((sha256) => `${sign}${sha256}\n`).join("")}`);
    if (this.length === 0) {
      await rewriteOwnFile(this.volume, path, bytes);
    } else {
      await disk.write(path, bytes, this.length);
      await disk.flushFile(path);
    }
    this.length += bytes.length;
  }
}
