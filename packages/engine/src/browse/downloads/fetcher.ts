import { baseName, HomewardError, safeName } from "@homeward/protocol";
import type { OpenOptions, RemoteFile, TransferJob } from "../../api";
import type { Core } from "../../core";
import { insertRows } from "../../database/bulk";
import { cancelled, onAbort } from "../../lib/abort";
import { connectionError, reasonOf } from "../../trust/reasons";
import type { Cache, Held } from "../cache/cache";
import { fileSlot } from "../cache/layout";
import type { Gates } from "../gates";
import { idOf } from "../keys";
import type { FileRow } from "../tables";
import { incomingFolder, incomingId } from "./incoming";
import type { KeptFiles } from "./kept-files";

const PURPOSE = "download";

interface Waiter {
  id: string;
  file: RemoteFile;
  jobId?: string;
  arrived(file: Held): void;
  failed(error: unknown): void;
}

/** A file that nothing evicts. */
export function steady(uri: string, name: string): Held {
  return { uri, name, release() {}, again: () => steady(uri, name) };
}

/** Brings whole files from the computer through the queue, and stores each as the storage mode says. */
export class Fetcher {
  private readonly waiters = new Set<Waiter>();

  constructor(
    private readonly core: Core,
    private readonly parts: { cache: Cache; kept: KeptFiles; gates: Gates },
  ) {
    const { queue, spawn } = core;
    queue.onDownloaded(PURPOSE, (_job, uri) => this.receive(uri));
    queue.onSettled((job) => {
      if (job.purpose === PURPOSE) spawn(job.state === "done" ? this.serveLatecomers(job) : this.giveUp(job));
    });
  }

  rowOf({ path, sha256, sizeBytes, modifiedAt }: RemoteFile): FileRow {
    return { id: idOf(this.core.ports.crypto, path, sha256), path, sha256, sizeBytes, modifiedAt };
  }

  /** Gives the job ids. @param fetched whether the download goes on when nobody waits for it. */
  async enqueue(files: RemoteFile[], fetched: boolean): Promise<string[]> {
    const { db, ports, queue } = this.core;
    const rows = files.map((file) => ({
      ...this.rowOf(file),
      fetched: fetched ? (1 as const) : (0 as const),
    }));
    await insertRows(db, "wantedFiles", rows, "DO UPDATE SET fetched = max(fetched, excluded.fetched)");
    const jobIds = await queue.download(
      rows.map(({ id, path, sha256, sizeBytes, modifiedAt }) => {
        const target = { folderUri: incomingFolder(ports, id), name: safeName(baseName(path)) };
        return { path, sha256, sizeBytes, modifiedAt, ...target, purpose: PURPOSE };
      }),
    );
    for (const [index, { id }] of rows.entries()) {
      await db.updateTable("wantedFiles").set({ jobId: jobIds[index] }).where("id", "=", id).execute();
    }
    return jobIds;
  }

  /** If the computer goes away this rejects, and the download stays queued for the next try. */
  async download(file: RemoteFile, { onProgress, signal }: OpenOptions): Promise<Held> {
    const { link, queue, closing, spawn } = this.core;
    await link.client();
    const stops: (() => void)[] = [];
    return new Promise<Held>((arrived, failed) => {
      const waiter: Waiter = { id: this.rowOf(file).id, file, arrived, failed };
      this.waiters.add(waiter);
      const fail = (error: unknown) => this.waiters.delete(waiter) && failed(error);
      const queued = this.enqueue([file], false).then(([jobId]) => {
        waiter.jobId = jobId;
      }, fail);
      stops.push(
        queue.state.subscribe(({ running }) => {
          const progress = running[waiter.jobId ?? ""];
          if (progress?.stage === "moving") onProgress?.(progress.bytesDone, file.sizeBytes);
        }),
        link.state.subscribe((state) => {
          const reason = reasonOf(state);
          if (reason) fail(connectionError(reason));
        }),
        onAbort(closing, () => fail(cancelled())),
        onAbort(signal, () => {
          fail(cancelled());
          spawn(queued.then(() => this.abandon(waiter)));
        }),
      );
    }).finally(() => {
      for (const stop of stops) stop();
    });
  }

  private async receive(uri: string): Promise<void> {
    const { db, ports } = this.core;
    const id = incomingId(uri);
    const file = await db.selectFrom("wantedFiles").selectAll().where("id", "=", id).executeTakeFirst();
    const held = file && (await this.store(file, uri));
    try {
      await ports.files.remove(incomingFolder(ports, id));
      await db.deleteFrom("wantedFiles").where("id", "=", id).execute();
    } finally {
      for (const waiter of this.take((candidate) => candidate.id === id)) {
        if (held) waiter.arrived(held.again());
        else waiter.failed(cancelled());
      }
      held?.release();
    }
  }

  private async store(file: FileRow, uri: string): Promise<Held> {
    const { ports, settings, changed } = this.core;
    const { cache, kept, gates } = this.parts;
    if (settings.state.getState().storageMode === "both" || (await kept.superseded(file)).length > 0) {
      const row = await kept.keep(file, uri);
      return steady(kept.uriOf(row), row.fileName);
    }
    const slot = fileSlot(file.sha256, safeName(baseName(file.path)));
    const arrival = {
      slot,
      sizeBytes: file.sizeBytes,
      write: (draft: string) => ports.files.place(uri, draft),
    };
    const held = await cache.add(arrival, gates.hiding(file.path) === null ? cache.generation : null);
    changed("files");
    return held;
  }

  /** Asking for a job between its hand-over and its end starts nothing, and the file may have gone again. */
  private async serveLatecomers({ sourcePath }: TransferJob): Promise<void> {
    const late = [...this.waiters].filter(({ file }) => file.path === sourcePath);
    if (late.length > 0)
      await this.enqueue(
        late.map(({ file }) => file),
        false,
      );
  }

  private async giveUp(job: TransferJob): Promise<void> {
    const { db, ports } = this.core;
    const error = job.error ? new HomewardError(job.error, job.errorMessage ?? "") : cancelled();
    // Its row stays, since the job may be retried.
    const rows = await db.selectFrom("wantedFiles").select("id").where("jobId", "=", job.id).execute();
    const isOfJob = ({ id, jobId }: Waiter) =>
      jobId === job.id || (job.state === "failed" && id === rows[0]?.id);
    if ((await this.core.queue.get(job.id))?.state !== job.state) return;
    for (const waiter of this.take(isOfJob)) waiter.failed(error);
    if (job.state === "cancelled" && rows[0]) await ports.files.remove(incomingFolder(ports, rows[0].id));
  }

  private async abandon({ id, jobId }: Waiter): Promise<void> {
    const row = await this.core.db
      .selectFrom("wantedFiles")
      .select("fetched")
      .where("id", "=", id)
      .executeTakeFirst();
    const isAwaited = [...this.waiters].some((waiter) => waiter.id === id);
    if (jobId && row?.fetched === 0 && !isAwaited) await this.core.queue.cancel(jobId);
  }

  private take(which: (waiter: Waiter) => boolean): Waiter[] {
    const taken = [...this.waiters].filter(which);
    for (const waiter of taken) this.waiters.delete(waiter);
    return taken;
  }
}
