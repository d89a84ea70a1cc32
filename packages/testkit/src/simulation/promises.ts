import type { Library } from "@homeward/desktop/library/index";
import type { Clock } from "@homeward/engine";
import { type BatchResult, CHUNK_BYTES } from "@homeward/protocol";
import { bytesOf, hashOf } from "../bytes";
import type { MemoryDisk } from "../memory-disk";
import type { Life } from "./life";
import type { Asset } from "./phone";

/** Locked on the computer, and never unlocked by a phone. */
export const VAULT = "Vault";
/** Longer than a look-up and a batch's four tries can be delayed. */
const IN_FLIGHT_MS = 120_000;

const hashes = new WeakMap<Uint8Array, string>();
export function contentHash(bytes: Uint8Array): string {
  if (!hashes.has(bytes)) hashes.set(bytes, hashOf(bytes));
  return hashes.get(bytes) as string;
}

export const partHashes = (asset: Asset) =>
  [asset, ...(asset.parts ?? [])].map((part) => contentHash(bytesOf(part.bytes)));

/** What the world has been told and what has been done to it, against which the promises are checked. */
export class Promises {
  readonly broken: string[] = [];
  /** Every content that a phone or the owner has ever made. */
  readonly genuine = new Set<string>();
  /** What the companion has called stored, and when, less what the owner has destroyed since. */
  readonly acknowledged = new Map<string, number>();
  /** Deleted through Homeward, and not asked for again. */
  readonly deleted = new Set<string>();
  /** A deletion was begun, which a crash may have finished or undone. */
  readonly maybeDeleted = new Set<string>();
  readonly counts = { stored: 0, chunked: 0, freed: 0 };

  constructor(
    private readonly clock: Clock,
    private readonly disk: () => MemoryDisk,
  ) {}

  require(holds: boolean, what: string): void {
    if (!holds) this.broken.push(what);
  }

  /** The paths of each content, by what the bytes on disk really are. */
  onDisk(under?: string): Map<string, string[]> {
    const found = new Map<string, string[]>();
    for (const [path, bytes] of this.disk().files(under)) {
      const sha256 = contentHash(bytes);
      found.set(sha256, [...(found.get(sha256) ?? []), path]);
    }
    return found;
  }

  /** Runs something that the owner does by hand. What it destroys is no longer Homeward's to keep. */
  byHand(act: () => void): void {
    const before = this.onDisk();
    act();
    const after = this.onDisk();
    for (const sha256 of before.keys()) if (!after.has(sha256)) this.acknowledged.delete(sha256);
    for (const sha256 of after.keys()) if (!before.has(sha256)) this.genuine.add(sha256);
  }

  /** The library, with each upload and its answer noted. */
  observe(library: Library, life: Life): Library {
    const { device } = library;
    const opened = new Map<string, string>();
    const answered = (sha256: string | undefined, result: BatchResult | null | undefined) => {
      if (!life.alive || !sha256 || !result || "error" in result || result.outcome !== "stored") return;
      this.acknowledged.set(sha256, this.clock.now());
      this.counts.stored++;
    };
    const arriving = (sha256: string) => {
      const age = this.clock.now() - (this.acknowledged.get(sha256) ?? Infinity);
      const inTheOpen = this.onDisk()
        .get(sha256)
        ?.some((path) => !path.startsWith(VAULT));
      this.require(
        age < IN_FLIGHT_MS || !inTheOpen,
        `6: ${sha256} was sent again although the computer had it`,
      );
    };
    return {
      ...library,
      device: {
        ...device,
        uploadBatch: async (caller, files) => {
          const sent = files.map(({ meta }) => meta.sha256);
          sent.forEach(arriving);
          const results = await device.uploadBatch(caller, files);
          for (const [index, result] of results.entries()) answered(sent[index], result);
          return results;
        },
        openTransfer: async (caller, input, id) => {
          opened.set(id, input.sha256);
          const state = await device.openTransfer(caller, input, id);
          answered(input.sha256, state.placement);
          return state;
        },
        completeTransfer: async (caller, input, id) => {
          const placement = await device.completeTransfer(caller, input, id);
          answered(opened.get(id), placement);
          this.counts.chunked++;
          return placement;
        },
      },
    };
  }

  beforeRemoval(assets: Asset[]): void {
    const onDisk = this.onDisk();
    for (const asset of assets) {
      const isWhole = partHashes(asset).every((sha256) => onDisk.has(sha256));
      this.require(isWhole, `1: ${asset.name} left the phone without a whole copy on the computer`);
      // From now on the computer's copy is the only one, so it must outlast any crash.
      for (const sha256 of partHashes(asset))
        if (!this.acknowledged.has(sha256)) this.acknowledged.set(sha256, this.clock.now());
      this.counts.freed++;
    }
  }

  onReply(body: Uint8Array): void {
    if (body.length < CHUNK_BYTES) {
      this.require(!Buffer.from(body).includes(`${VAULT}/`), "5: a reply named a file in a locked folder");
    }
  }

  checkDisk(): void {
    const onDisk = this.onDisk();
    const trashed = this.onDisk(".homeward/trash");
    for (const [sha256, paths] of onDisk) {
      this.require(this.genuine.has(sha256), `2: ${paths[0]} is partial or mixed`);
      const isBackup = paths.some((path) => path.startsWith("Photos/"));
      this.require(!isBackup || !this.deleted.has(sha256), `7: ${paths[0]} was deleted and has come back`);
    }
    for (const sha256 of this.acknowledged.keys()) {
      const isKept = onDisk.has(sha256) || (this.maybeDeleted.has(sha256) && trashed.has(sha256));
      this.require(isKept, `2, 3: ${sha256} was acknowledged and is gone`);
    }
  }
}
