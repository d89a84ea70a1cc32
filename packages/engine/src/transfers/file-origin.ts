import { HomewardError, type UploadTarget } from "@homeward/protocol";
import type { Runtime } from "../base";
import { among, insertRows, updateRows } from "../database/bulk";
import { indexed } from "../database/core-schema";
import type { JobRow } from "../database/tables";
import { produceAndSave } from "../lib/async";
import type { JobResult } from "./jobs";
import type { Progress } from "./progress";
import { type Origin, sourceChanged } from "./task";

const PAGE = 1024;
/** A date on the wire has a four-digit year, and one that does not would fail its whole batch. */
const EARLIEST_MS = Date.UTC(1000, 0);
const LATEST_MS = Date.UTC(9999, 0);

export interface FileSpec {
  uri: string;
  folder: string;
  onClash: "keepBoth" | "replace";
  modifiedAt: number | null;
  /** The engine's own copy, removed when the job ends. */
  owned: boolean;
  /** Once hashed: the file as it was then. */
  hashed?: { version: string; modifiedAt: number };
}

const specOf = (job: JobRow): FileSpec => JSON.parse(job.spec);
const missing = (job: JobRow) => new HomewardError("source_missing", `${job.sourcePath} is no longer there.`);

export function fileOrigin({ db, ports: { files } }: Runtime): Origin {
  return {
    open: async (job) => specOf(job).uri,
    target(job): UploadTarget {
      const { folder, onClash, modifiedAt, hashed } = specOf(job);
      const time = modifiedAt ?? hashed?.modifiedAt ?? 0;
      const date = new Date(Math.min(Math.max(time, EARLIEST_MS), LATEST_MS)).toISOString();
      return { kind: "file", folder, name: job.name, modifiedAt: date, onClash };
    },
    async assertUnchanged(job) {
      const { uri, hashed } = specOf(job);
      const info = await files.stat(uri);
      if (!info) throw missing(job);
      if (info.version !== hashed?.version) throw sourceChanged(job);
    },
    wasJustAbsent: () => false,
    sending: async () => {},
    expectAnswers: () => async () => {},
    async startOver(job) {
      await db.deleteFrom("fileHashes").where("uri", "=", specOf(job).uri).execute();
      await db.updateTable("jobs").set({ sha256: null, bytesDone: 0 }).where("id", "=", job.id).execute();
    },
    async release(job) {
      const { uri, owned } = specOf(job);
      if (owned) await files.remove(uri);
    },
  };
}

interface HashingHooks {
  progress: Progress;
  signal: AbortSignal;
  /** Some jobs are ready to run, and these failed. */
  hashed(failures: JobResult[]): Promise<void>;
}

/** Hashes the queued uploads ahead of their turn, and keeps each hash for as long as its file is unchanged. */
export async function hashQueuedFiles(
  runtime: Runtime,
  { progress, signal, hashed }: HashingHooks,
): Promise<void> {
  const { db, options, ports } = runtime;
  while (!signal.aborted) {
    const jobs = await db
      .selectFrom("jobs")
      .selectAll()
      .where(indexed("awaitingHash"))
      .orderBy("rank")
      .limit(PAGE)
      .execute();
    if (jobs.length === 0) return;
    const uris = jobs.map((job) => specOf(job).uri);
    const rows = await db.selectFrom("fileHashes").selectAll().where("uri", "in", among(uris)).execute();
    const known = new Map(rows.map((row) => [row.uri, row]));

    async function hash(job: JobRow) {
      const spec = specOf(job);
      const info = await ports.files.stat(spec.uri);
      if (!info) throw missing(job);
      const kept = known.get(spec.uri);
      const { sha256, sizeBytes } =
        kept?.version === info.version ? { ...info, ...kept } : await ports.files.hash(spec.uri, signal);
      const { version, modifiedAt } = info;
      return {
        row: {
          id: job.id,
          sha256,
          sizeBytes,
          spec: JSON.stringify({ ...spec, hashed: { version, modifiedAt } }),
        },
        fileHash: spec.owned ? [] : [{ uri: spec.uri, version, sha256 }],
      };
    }

    await produceAndSave(jobs, options.hashers ?? 1, {
      clock: ports.clock,
      shouldStop: () => signal.aborted,
      produce(job) {
        progress.begin(job, "hashing");
        return hash(job)
          .catch((error) => ({ job, error: HomewardError.from(error, "source_unreadable") }))
          .finally(() => progress.end(job));
      },
      async save(results) {
        const done = results.filter((result) => "row" in result);
        await insertRows(
          db,
          "fileHashes",
          done.flatMap((result) => result.fileHash),
        );
        await updateRows(
          db,
          "jobs",
          done.map((result) => result.row),
        );
        await hashed(results.filter((result) => "error" in result));
      },
    });
  }
}
