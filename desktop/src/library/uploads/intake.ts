import {
  type BatchResult,
  captureInstant,
  type FrameItem,
  HomewardError,
  mediaTypeOf,
  type Placement,
  safeName,
  splitName,
  type Upload,
} from "@homeward/protocol";
import pLimit from "p-limit";
import { type FileContent, factsText } from "../catalog/change";
import { pathOf } from "../catalog/tables";
import { examine } from "../content/copies";
import { visibleCopy } from "../content/downloads";
import type { Core } from "../core";
import { notFound } from "../drive/failures";
import { refusalOfOne } from "../drive/refusal-of-one";
import { unlessUnreadable } from "../lib/system-errors";
import type { FileStat } from "../ports";
import type { Caller } from "../types";
import type { Placer } from "./placer";
import type { Space } from "./space";
import { standingOf } from "./standing";
import type { Arrival } from "./wave";

/** Files that are being written and flushed at one time, over all batches. */
const SIDE_BY_SIDE = 64;

type Draft = Pick<Arrival, "upload" | "from" | "content">;

export function hashMismatch(): HomewardError {
  return new HomewardError("hash_mismatch", "What arrived is not the file that was announced.");
}

export function modifiedTime({ target }: Upload): number {
  return target.kind === "backup" ? captureInstant(target.takenAt) : Date.parse(target.modifiedAt);
}

/** Kept on a photo or video while it waits, since its facts are read by its type. */
export function waitingExtension({ target }: Upload): string {
  const name = safeName(target.name);
  return mediaTypeOf(name) ? splitName(name).extension.toLowerCase() : "";
}

/** Takes content in: from a finished transfer, a batch, or a copy that the library already has. */
export class Intake {
  private readonly writers = pLimit(SIDE_BY_SIDE);

  constructor(
    private readonly core: Core,
    private readonly placer: Placer,
    private readonly space: Space,
  ) {}

  /** For a file that is flushed, and known to have the upload's hash. */
  async store(caller: Caller, upload: Upload, from: string, stat: FileStat): Promise<Placement> {
    return this.place(caller, { upload, from, content: await this.describe(upload, from, stat) });
  }

  async storeBatch(caller: Caller, files: FrameItem<Upload>[]): Promise<BatchResult[]> {
    const { core } = this;
    const refuse = (error: unknown) => refusalOfOne(core, error);
    const answers = await Promise.all(files.map(({ meta }) => standingOf(core, caller, meta).catch(refuse)));
    const sizeBytes = files.reduce((sum, { bytes }, index) => sum + (answers[index] ? 0 : bytes.length), 0);
    const drafts = await this.space.admit(sizeBytes, () =>
      Promise.all(
        files.map((file, index) => answers[index] ?? this.writers(() => this.write(file)).catch(refuse)),
      ),
    );
    // Handed over together, so that they share a turn and no part comes before its original.
    return Promise.all(
      drafts.map((draft) => ("from" in draft ? this.placeDraft(caller, draft).catch(refuse) : draft)),
    );
  }

  /** The placement of an upload that needs no bytes from the device, or null. */
  async withoutBytes(caller: Caller, upload: Upload): Promise<Placement | null> {
    const standing = await standingOf(this.core, caller, upload);
    return standing ?? (upload.target.kind === "file" ? this.copyHeld(caller, upload) : null);
  }

  copyBatch(caller: Caller, uploads: Upload[]): Promise<BatchResult[]> {
    return pLimit(SIDE_BY_SIDE).map(uploads, async (upload) => {
      try {
        const placement = await this.withoutBytes(caller, upload);
        if (!placement) throw notFound();
        return placement;
      } catch (error) {
        return refusalOfOne(this.core, error);
      }
    });
  }

  /** Never from a locked folder. The copy is hashed like any upload, since its source may have rotted. */
  private async copyHeld(caller: Caller, upload: Upload): Promise<Placement | null> {
    const { core } = this;
    const { volume, hashing, scanner } = core;
    const source = await visibleCopy(core, null, upload.sha256);
    if (!source) return null;
    const draft = volume.draft(waitingExtension(upload));
    try {
      const copy = () => volume.disk.copy(volume.absolute(pathOf(source)), draft);
      // A source that has just gone, or cannot be read, leaves the bytes to the device.
      if ((await unlessUnreadable(this.space.admit(source.size, copy))) === null) return null;
      const [stat, sha256] = await Promise.all([
        volume.disk.flushFile(draft, modifiedTime(upload)),
        hashing.ofFile(draft),
      ]);
      if (sha256 === upload.sha256) return await this.store(caller, upload, draft, stat);
      await scanner.retryIfStale(() => examine(core, source, "reread"));
      return null;
    } finally {
      await volume.disk.remove(draft);
    }
  }

  private async write({ meta: upload, bytes }: FrameItem<Upload>): Promise<Draft> {
    const { volume, hashing } = this.core;
    if ((await hashing.ofBytes(bytes)) !== upload.sha256) throw hashMismatch();
    const from = volume.draft(waitingExtension(upload));
    try {
      const stat = await volume.disk.create({ path: from, bytes, mtimeMs: modifiedTime(upload) });
      if (stat.size !== upload.sizeBytes) throw hashMismatch();
      return { upload, from, content: await this.describe(upload, from, stat) };
    } catch (error) {
      await volume.disk.remove(from);
      throw error;
    }
  }

  private async placeDraft(caller: Caller, draft: Draft): Promise<Placement> {
    let placement: Placement | undefined;
    try {
      placement = await this.place(caller, draft);
      return placement;
    } finally {
      if (placement?.outcome !== "stored") await this.core.volume.disk.remove(draft.from);
    }
  }

  private async describe({ sha256, target }: Upload, path: string, stat: FileStat): Promise<FileContent> {
    return {
      stat,
      sha256,
      facts: target.kind === "backup" ? factsText(target) : await this.core.readFacts(path),
    };
  }

  private place(caller: Caller, draft: Draft): Promise<Placement> {
    return this.core.scanner.retryIfStale(() => this.placer.place({ caller, ...draft }));
  }
}
