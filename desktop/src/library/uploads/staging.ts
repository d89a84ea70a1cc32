import { basename } from "node:path";
import type { Upload } from "@homeward/protocol";
import type { Core } from "../core";
import { KeyedQueue } from "../lib/keyed-queue";
import { hashOfText } from "../lib/tokens";
import { STATE_EXTENSION, StagedUpload } from "./staged-upload";

const KEEP_MS = 14 * 24 * 60 * 60_000;
/** An upload that has been silent for this long no longer holds free space back from others. */
const ACTIVE_MS = 10 * 60_000;
/** Past this many, the one that has waited longest goes. */
const MAX_STAGED = 4096;

/** Private to the device, and safe as a file name. */
export function transferKey(deviceId: string, id: string): string {
  return hashOfText(`${deviceId}/${id}`).slice(0, 32);
}

/** The uploads that have begun. Beginning, finishing and dropping one happen in its queue. */
export class Staging {
  readonly queue = new KeyedQueue<string>();
  readonly uploads = new Map<string, StagedUpload>();

  private constructor(private readonly core: Core) {}

  static async open(core: Core): Promise<Staging> {
    const { volume } = core;
    const staging = new Staging(core);
    const names = new Set(await volume.disk.list(volume.hidden("staging")));
    for (const name of [...names].filter((found) => found.endsWith(STATE_EXTENSION))) {
      const staged = await StagedUpload.load(core, basename(name, STATE_EXTENSION));
      if (!staged) continue;
      staging.uploads.set(staged.key, staged);
      names.delete(name);
      names.delete(basename(staged.contentPath));
    }
    for (const leftover of names) await volume.disk.remove(volume.hidden("staging", leftover));
    return staging;
  }

  /** The bytes that active uploads have still to write. */
  promised(): number {
    let bytes = 0;
    for (const staged of this.uploads.values()) {
      if (this.isActive(staged)) bytes += staged.upload.sizeBytes - staged.bytesDone;
    }
    return bytes;
  }

  private isActive(staged: StagedUpload): boolean {
    return staged.admitted && staged.touchedAt > this.core.volume.clock.now() - ACTIVE_MS;
  }

  async begin(key: string, deviceId: string, upload: Upload): Promise<StagedUpload> {
    if (this.uploads.size >= MAX_STAGED) {
      const oldest = [...this.uploads.values()].reduce((a, b) => (a.touchedAt <= b.touchedAt ? a : b));
      this.dropWhere((staged) => staged === oldest).catch(this.core.report);
    }
    const staged = await StagedUpload.begin(this.core, key, deviceId, upload);
    this.uploads.set(key, staged);
    return staged;
  }

  async drop(key: string): Promise<void> {
    const staged = this.uploads.get(key);
    this.uploads.delete(key);
    await staged?.discard();
  }

  /** Takes each upload's queue itself. */
  async dropWhere(unwanted: (staged: StagedUpload) => boolean): Promise<void> {
    for (const staged of [...this.uploads.values()].filter(unwanted)) {
      const { key } = staged;
      await this.queue.run(key, async () => (this.uploads.get(key) === staged ? this.drop(key) : undefined));
    }
  }

  async sweep(): Promise<void> {
    const now = this.core.volume.clock.now();
    await this.dropWhere((staged) => staged.touchedAt + KEEP_MS <= now);
  }

  close(): void {
    for (const staged of this.uploads.values()) staged.forgetHash();
  }
}
