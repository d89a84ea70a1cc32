import { isDeepStrictEqual } from "node:util";
import {
  baseName,
  CHUNK_BYTES,
  chunkCount,
  type Download,
  HomewardError,
  hasCode,
  type OpenTransfer,
  type Placement,
  pathNames,
  type TransferState,
  type Upload,
} from "@homeward/protocol";
import type { Activity } from "./activity";
import { findDownload, readChunk } from "./content/downloads";
import type { Core } from "./core";
import { plannedFolder } from "./folders/make-folder";
import { Recent } from "./lib/recent";
import { isAbsence } from "./lib/system-errors";
import type { Caller } from "./types";
import type { Intake } from "./uploads/intake";
import type { Space } from "./uploads/space";
import type { StagedUpload } from "./uploads/staged-upload";
import { type Staging, transferKey } from "./uploads/staging";
import { originalMissing, originalOf, standingOf } from "./uploads/standing";

/** Downloads and finished uploads are kept in memory only. A device opens one again when it is forgotten. */
const REMEMBERED = 2048;

function unknownTransfer(): HomewardError {
  return new HomewardError("unknown_transfer", "The computer does not know this transfer. Open it again.");
}

function stateOf(staged: StagedUpload): TransferState {
  return { sizeBytes: staged.upload.sizeBytes, ...staged.confirmed, placement: null };
}

function placedState({ sizeBytes }: Upload, placement: Placement): TransferState {
  return { sizeBytes, lastConfirmedChunk: chunkCount(sizeBytes) - 1, alsoConfirmed: [], placement };
}

/** The routes under `/transfers/:id`. Each can be repeated safely. */
export class Transfers {
  private readonly downloads = new Recent<string, Download>(REMEMBERED);
  private readonly finished = new Recent<string, { upload: Upload; outcome: Placement["outcome"] }>(
    REMEMBERED,
  );

  constructor(
    private readonly core: Core,
    private readonly staging: Staging,
    private readonly intake: Intake,
    private readonly space: Space,
    private readonly activity: Activity,
  ) {}

  open(caller: Caller, id: string, description: OpenTransfer): Promise<TransferState> {
    return this.inQueue(caller, id, async (key) => {
      this.finished.delete(key);
      this.downloads.delete(key);
      if (description.direction === "up") {
        const { sha256, sizeBytes, target } = description;
        return this.openUpload(caller, key, { sha256, sizeBytes, target });
      }
      const state = await this.downloadState(caller, description);
      await this.staging.drop(key);
      this.downloads.set(key, description);
      return state;
    });
  }

  get(caller: Caller, id: string): Promise<TransferState> {
    return this.inQueue(caller, id, async (key) => {
      const staged = this.staging.uploads.get(key);
      if (staged) return stateOf(staged);
      const download = this.downloads.get(key);
      if (download) return this.downloadState(caller, download);
      const { upload, placement } = await this.repeat(caller, key);
      return placedState(upload, placement);
    });
  }

  async putChunk(caller: Caller, id: string, index: number, bytes: Uint8Array): Promise<void> {
    const key = transferKey(caller.deviceId, id);
    const staged = this.staging.uploads.get(key);
    if (!staged) throw unknownTransfer();
    const { target, sizeBytes } = staged.upload;
    if (target.kind === "file") plannedFolder(this.core, caller, pathNames(target.folder));
    staged.touchedAt = this.core.volume.clock.now();
    await staged.put(index, bytes).catch(async (error) => {
      if (!isAbsence(error)) throw error;
      await this.core.volume.assertPresent();
      await this.staging.dropWhere((other) => other === staged);
      throw unknownTransfer();
    });
    const { deviceId, bytesDone } = staged;
    this.activity.note({ id: key, deviceId, direction: "up", name: target.name, sizeBytes, bytesDone });
  }

  async getChunk(caller: Caller, id: string, index: number): Promise<Uint8Array> {
    const { deviceId } = caller;
    const key = transferKey(deviceId, id);
    const download = this.downloads.get(key);
    if (!download) throw unknownTransfer();
    this.downloads.set(key, download);
    const { size: sizeBytes, bytes } = await readChunk(this.core, caller, download, index);
    const bytesDone = index * CHUNK_BYTES + bytes.length;
    this.activity.note({
      id: key,
      deviceId,
      direction: "down",
      name: baseName(download.path),
      sizeBytes,
      bytesDone,
    });
    return bytes;
  }

  complete(caller: Caller, id: string): Promise<Placement> {
    return this.inQueue(caller, id, async (key) => {
      const staged = this.staging.uploads.get(key);
      if (!staged) return (await this.repeat(caller, key)).placement;
      const { upload } = staged;
      const placement = (await standingOf(this.core, caller, upload)) ?? (await this.store(caller, staged));
      await this.end(key);
      this.finished.set(key, { upload, outcome: placement.outcome });
      return placement;
    });
  }

  close(caller: Caller, id: string): Promise<void> {
    return this.inQueue(caller, id, (key) => this.end(key));
  }

  private inQueue<T>(caller: Caller, id: string, work: (key: string) => Promise<T>): Promise<T> {
    const key = transferKey(caller.deviceId, id);
    return this.staging.queue.run(key, () => work(key));
  }

  private async end(key: string): Promise<void> {
    this.downloads.delete(key);
    this.finished.delete(key);
    this.activity.end(key);
    await this.staging.drop(key);
  }

  private async openUpload(caller: Caller, key: string, upload: Upload): Promise<TransferState> {
    const { core, staging } = this;
    const placement = await this.intake.withoutBytes(caller, upload);
    if (placement) {
      await this.end(key);
      this.finished.set(key, { upload, outcome: placement.outcome });
      return placedState(upload, placement);
    }
    const original = originalOf(upload);
    if (original && !core.catalog.holds(original)) throw originalMissing();

    const staged = staging.uploads.get(key);
    if (staged && isDeepStrictEqual(staged.upload, upload)) {
      // Its claim on the free space is given up and made again, since the disk may have filled meanwhile.
      staged.admitted = false;
      await this.space.admit(upload.sizeBytes - staged.bytesDone, async () => {
        staged.admitted = true;
        staged.touchedAt = core.volume.clock.now();
      });
      return stateOf(staged);
    }
    await staging.drop(key);
    return stateOf(
      await this.space.admit(upload.sizeBytes, () => staging.begin(key, caller.deviceId, upload)),
    );
  }

  /** Staging that cannot be believed is dropped. After any other refusal it stays, to be finished later. */
  private async store(caller: Caller, staged: StagedUpload): Promise<Placement> {
    let proven = false;
    try {
      return await staged.finish((stat) => {
        proven = true;
        return this.intake.store(caller, staged.upload, staged.contentPath, stat);
      });
    } catch (error) {
      if (hasCode(error, "transfer_incomplete")) throw error;
      await this.core.volume.assertPresent();
      const gone = !(await this.core.volume.disk.stat(staged.contentPath));
      if (!proven || gone) await this.end(staged.key);
      throw gone && isAbsence(error) ? unknownTransfer() : error;
    }
  }

  /** The answer that was given before, if it still holds. */
  private async repeat(caller: Caller, key: string): Promise<{ upload: Upload; placement: Placement }> {
    const before = this.finished.get(key);
    const now = before && (await standingOf(this.core, caller, before.upload));
    if (!before || !now) throw unknownTransfer();
    const outcome = now.outcome === "held" && before.outcome === "stored" ? "stored" : now.outcome;
    return { upload: before.upload, placement: { ...now, outcome } };
  }

  private async downloadState(caller: Caller, download: Download): Promise<TransferState> {
    const file = await this.core.scanner.retryIfStale(() => findDownload(this.core, caller, download));
    return { sizeBytes: file.size, lastConfirmedChunk: -1, alsoConfirmed: [], placement: null };
  }
}
