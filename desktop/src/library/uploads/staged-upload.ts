import {
  CHUNK_BYTES,
  chunkCount,
  chunkRange,
  encodeJson,
  HomewardError,
  Upload,
  WINDOW_CHUNKS,
} from "@homeward/protocol";
import * as z from "zod";
import type { Core } from "../core";
import { KeyedQueue } from "../lib/keyed-queue";
import { readStored } from "../lib/stored-json";
import type { FileStat, RunningHash } from "../ports";
import { hashMismatch, modifiedTime, waitingExtension } from "./intake";

/*
 * Two files in the staging folder: the content so far, and KEY.state, which is a line of JSON and then one byte
 * a chunk, set once that chunk is written. Neither is flushed for a chunk, so only the final hash is believed.
 */

export const STATE_EXTENSION = ".state";
const Header = z.object({
  version: z.literal(1),
  deviceId: z.string(),
  openedAt: z.number(),
  upload: Upload,
});
type Header = z.infer<typeof Header>;
const NEWLINE = 10;
const ARRIVED = Uint8Array.of(1);
/** A flush is started this often, so that the last one has little left to do. */
const FLUSH_EVERY_CHUNKS = 4;

interface HashSoFar {
  running: RunningHash;
  chunks: number;
  work: Promise<void>;
}

export class StagedUpload {
  readonly upload: Upload;
  readonly deviceId: string;
  readonly contentPath: string;
  touchedAt: number;
  /** False while it has been refused the free space that it still needs. */
  admitted = true;
  /** The lowest chunk that has not arrived. */
  private next = 0;
  private readonly ahead = new Set<number>();
  private readonly writes = new KeyedQueue<number>();
  private readonly statePath: string;
  private hash: HashSoFar | undefined;
  private flushes: Promise<unknown> = Promise.resolve();
  private flushing = false;
  private frozen = false;

  private constructor(
    private readonly core: Core,
    readonly key: string,
    header: Header,
    private readonly marksAt: number,
  ) {
    this.upload = header.upload;
    this.deviceId = header.deviceId;
    this.touchedAt = header.openedAt;
    this.statePath = core.volume.hidden("staging", key + STATE_EXTENSION);
    this.contentPath = core.volume.hidden("staging", key + waitingExtension(header.upload));
  }

  static async begin(core: Core, key: string, deviceId: string, upload: Upload): Promise<StagedUpload> {
    const { disk, clock } = core.volume;
    const header: Header = { version: 1, deviceId, openedAt: clock.now(), upload };
    const line = Buffer.concat([encodeJson(header), Uint8Array.of(NEWLINE)]);
    const staged = new StagedUpload(core, key, header, line.length);
    try {
      await disk.begin(staged.contentPath);
      await disk.begin(staged.statePath);
      await disk.write(staged.statePath, line, 0);
      return staged;
    } catch (error) {
      await staged.discard();
      throw error;
    }
  }

  /** Null where a crash has left too little to go on. */
  static async load(core: Core, key: string): Promise<StagedUpload | null> {
    const { disk } = core.volume;
    const state = await disk.read(core.volume.hidden("staging", key + STATE_EXTENSION));
    const marksAt = state.indexOf(NEWLINE) + 1;
    const header = readStored(Header, state.subarray(0, marksAt));
    if (!header) return null;
    const staged = new StagedUpload(core, key, header, marksAt);
    const content = await disk.stat(staged.contentPath);
    // With a second name it was being placed, and writing here would write into the library.
    if (content?.kind !== "file" || content.links > 1) return null;
    staged.touchedAt = Math.max(header.openedAt, (await disk.stat(staged.statePath))?.mtimeMs ?? 0);
    state.subarray(marksAt, marksAt + chunkCount(header.upload.sizeBytes)).forEach((mark, index) => {
      const { offset, length } = chunkRange(header.upload.sizeBytes, index);
      if (mark === ARRIVED[0] && offset + length <= content.size) staged.confirm(index);
    });
    return staged;
  }

  get confirmed(): { lastConfirmedChunk: number; alsoConfirmed: number[] } {
    return { lastConfirmedChunk: this.next - 1, alsoConfirmed: [...this.ahead].sort((a, b) => a - b) };
  }

  get bytesDone(): number {
    return Math.min(this.upload.sizeBytes, (this.next + this.ahead.size) * CHUNK_BYTES);
  }

  async put(index: number, bytes: Uint8Array): Promise<void> {
    const { disk } = this.core.volume;
    const range = chunkRange(this.upload.sizeBytes, index);
    if (bytes.length !== range.length) {
      throw new HomewardError(
        "bad_request",
        `Chunk ${index} has ${bytes.length} bytes instead of ${range.length}.`,
      );
    }
    if (index > this.next + WINDOW_CHUNKS) {
      throw new HomewardError("chunk_out_of_range", `Chunk ${index} is too far past chunk ${this.next}.`);
    }
    if (this.frozen) return;
    await this.writes.run(index, async () => {
      if (index < this.next || this.ahead.has(index)) {
        if (Buffer.compare(await disk.read(this.contentPath, range), bytes) === 0) return;
        await disk.write(this.contentPath, bytes, range.offset).finally(() => this.forgetHash());
      } else {
        await disk.write(this.contentPath, bytes, range.offset);
        await disk.write(this.statePath, ARRIVED, this.marksAt + index);
        this.confirm(index);
        if ((index + 1) % FLUSH_EVERY_CHUNKS === 0) this.flushEarly();
      }
      this.hashWhatArrived();
    });
  }

  /** Proves and flushes the content, then lends it to `use`. Chunks that come meanwhile are late repeats. */
  async finish<T>(use: (stat: FileStat) => Promise<T>): Promise<T> {
    if (this.next < chunkCount(this.upload.sizeBytes)) {
      throw new HomewardError("transfer_incomplete", `Chunk ${this.next} has not arrived.`);
    }
    this.frozen = true;
    try {
      await this.writes.drained();
      const hash = this.hashWhatArrived();
      const [stat] = await Promise.all([
        this.core.volume.disk.flushFile(this.contentPath, modifiedTime(this.upload)),
        this.flushes,
        hash.work,
      ]);
      this.hash = undefined;
      const sha256 = await hash.running.digest();
      if (sha256 !== this.upload.sha256 || stat.size !== this.upload.sizeBytes) throw hashMismatch();
      return await use(stat);
    } finally {
      this.frozen = false;
    }
  }

  async discard(): Promise<void> {
    const { disk } = this.core.volume;
    this.frozen = true;
    await this.writes.drained();
    this.forgetHash();
    await Promise.all([disk.remove(this.statePath), disk.remove(this.contentPath)]);
  }

  /** The next chunk, or the end, starts the hash again from the first byte. */
  forgetHash(): void {
    const { hash } = this;
    this.hash = undefined;
    const abandon = () => hash?.running.digest().catch(() => {});
    hash?.work.then(abandon, abandon);
  }

  private confirm(index: number): void {
    this.ahead.add(index);
    while (this.ahead.delete(this.next)) this.next++;
  }

  /** Reads each chunk back from the system's cache, so that none is held in memory for an earlier one. */
  private hashWhatArrived(): HashSoFar {
    this.hash ??= { running: this.core.hashing.start(this.contentPath), chunks: 0, work: Promise.resolve() };
    const { hash } = this;
    while (hash.chunks < this.next) {
      const range = chunkRange(this.upload.sizeBytes, hash.chunks++);
      hash.work = hash.work.then(() => (this.hash === hash ? hash.running.add(range) : undefined));
    }
    hash.work.catch(() => {});
    return hash;
  }

  /** A flush that fails is remembered: the system reports lost writes only once. */
  private flushEarly(): void {
    if (this.flushing) return;
    this.flushing = true;
    this.flushes = this.flushes.then(async () => {
      await this.core.volume.disk.flushFile(this.contentPath);
      this.flushing = false;
    });
    this.flushes.catch(() => {});
  }
}
