import { type ErrorCode, HomewardError, WINDOW_CHUNKS } from "@homeward/protocol";
import { createStore } from "zustand/vanilla";
import type { Runtime } from "../base";
import type { ServerClient } from "../client/server-client";
import { onAbort } from "../lib/abort";
import { coalesce, sleep } from "../lib/async";
import type { Connection } from "../trust/connection";
import { isConnectionError } from "../trust/reasons";
import { downloadBatch } from "./download-batch";
import { downloadLarge } from "./download-large";
import { Room } from "./download-target";
import { hashQueuedFiles } from "./file-origin";
import { isChunked, type JobResult, type ReadyJob } from "./jobs";
import type { Ledger } from "./ledger";
import { LinkWindow } from "./link-window";
import { type Exclusions, nextWork } from "./next-work";
import type { Progress } from "./progress";
import { type Slot, Slots } from "./slots";
import type { Task } from "./task";
import { uploadBatch } from "./upload-batch";
import { uploadLarge } from "./upload-large";

/** After requests fail although the computer answers its status, the queue holds off for longer and longer. */
const HOLD_OFF_MS = [100, 500, 1000, 2000, 5000];
const LONGEST_HOLD_OFF_MS = 30_000;

const BATCHES_THAT_FILL_THE_LINK = 3;
const CONNECTIONS_AHEAD = 2;

interface Underway {
  jobs: ReadyJob[];
  stop(): void;
  ended: Promise<void>;
}

/** Works the queue: hands each free slot the next batch or large file, for as long as there is a connection. */
export class Runner {
  /** Set once the queue has held off many times in a row with nothing moving in between. */
  readonly stall = createStore<{ cause: ErrorCode | null }>(() => ({ cause: null }));
  /** Called whenever jobs have ended. */
  onWorkEnded = (_allSucceeded: boolean) => {};

  private readonly slots: Slots;
  private readonly window: LinkWindow;
  private readonly room: Room;
  private readonly underway = new Set<Underway>();
  private shift = new AbortController();
  private hashing = new AbortController();
  /** The best that the next job can rank, by which it competes for a slot with large files under way. */
  private rank = Infinity;
  private lastCount = 0;
  private holdOffs = 0;
  private obstacle: ErrorCode | null = null;
  /** Rises when jobs are taken off the queue, so that a choice made before then is made again. */
  private interruptions = 0;

  constructor(
    private readonly runtime: Runtime,
    private readonly connection: Connection,
    private readonly ledger: Ledger,
    private readonly progress: Progress,
  ) {
    this.slots = new Slots(runtime.options.slots ?? WINDOW_CHUNKS);
    this.window = new LinkWindow(runtime.ports.clock);
    this.room = new Room(runtime.ports.files);
    runtime.activity.state.subscribe(() => this.beginShift());
    connection.state.subscribe((state, before) => state.status !== before.status && this.beginShift());
    this.shift.abort();
  }

  /** Looks for work. @param rank of a job just added, which may go ahead of the one that waits for a slot. */
  kick(rank = Infinity): void {
    this.rank = Math.min(this.rank, rank);
    if (this.shift.signal.aborted) return;
    this.runtime.activity.work(this.dispatch());
  }

  kickHashing(): void {
    if (!this.shift.signal.aborted) this.runtime.activity.work(this.hashFiles());
  }

  /** Stops the work that holds any such job, and waits for it. Its other jobs go on in new work. */
  async interrupt(matches: (job: ReadyJob) => boolean): Promise<void> {
    this.interruptions++;
    const affected = [...this.underway].filter(({ jobs }) => jobs.some(matches));
    for (const work of affected) work.stop();
    await Promise.all(affected.map((work) => work.ended));
  }

  /** For when the file being hashed may have left the queue. */
  restartHashing(): void {
    this.hashing.abort();
    this.kickHashing();
  }

  /** A shift is one stretch of being both active and online. */
  private beginShift(): void {
    this.shift.abort();
    this.window.reset();
    this.noteProgress();
    const client = this.connection.clientNow("bulk");
    if (!this.runtime.activity.state.getState().active || !client) return;
    this.shift = new AbortController();
    // Only for the handshakes, which are then over by the time that the first files are hashed.
    for (let count = 0; count < CONNECTIONS_AHEAD; count++)
      client.call("status", {}, { signal: this.shift.signal }).catch(() => {});
    this.kickHashing();
    this.kick();
  }

  private noteProgress(): void {
    this.holdOffs = 0;
    if (this.stall.getState().cause) this.stall.setState({ cause: null });
  }

  private readonly hashFiles = coalesce(async () => {
    if (this.runtime.settings.state.getState().paused) return;
    const hashing = new AbortController();
    this.hashing = hashing;
    const stopListening = onAbort(this.shift.signal, () => hashing.abort());
    await hashQueuedFiles(this.runtime, {
      progress: this.progress,
      signal: hashing.signal,
      hashed: async (failures) => {
        await this.ledger.record(failures, () => 0);
        if (failures.length > 0) this.onWorkEnded(false);
        this.kick(0);
      },
    }).finally(stopListening);
  });

  private exclusions(): Exclusions {
    const jobs = [...this.underway].flatMap((work) => work.jobs);
    const batches = [...this.underway].filter((work) => !work.jobs.some(isChunked));
    return {
      runningIds: jobs.map((job) => job.id),
      uploadingHashes: jobs
        .filter((job) => job.direction === "up" && isChunked(job))
        .map((job) => job.sha256),
      fullBatchesOnly: batches.length >= BATCHES_THAT_FILL_THE_LINK,
      downloadsOnly: this.runtime.settings.state.getState().paused,
    };
  }

  private readonly dispatch = coalesce(async () => {
    const { db, ports } = this.runtime;
    const { signal } = this.shift;
    while (!signal.aborted) {
      if (this.obstacle) {
        const wait = HOLD_OFF_MS[this.holdOffs++];
        if (wait === undefined) this.stall.setState({ cause: this.obstacle });
        await sleep(ports.clock, wait ?? LONGEST_HOLD_OFF_MS, signal);
        this.obstacle = null;
      }
      const slot = await this.slots.acquire(() => this.rank);
      const { interruptions } = this;
      this.rank = Infinity;
      const jobs = await nextWork(db, this.exclusions(), this.lastCount).catch((error) => {
        slot.release();
        throw error;
      });
      this.lastCount = jobs.length || this.lastCount;
      // What follows comes after these jobs, and so after their own chunks.
      this.rank = Math.min(this.rank, (jobs[jobs.length - 1]?.rank ?? Infinity) + 1);
      const client = this.connection.clientNow("bulk");
      const stillWanted = !signal.aborted && !this.obstacle && interruptions === this.interruptions;
      if (jobs[0] && client && stillWanted) this.start(jobs[0], jobs, client, slot, signal);
      else slot.release();
      if (!client || jobs.length === 0) return;
    }
  });

  private start(
    first: ReadyJob,
    jobs: ReadyJob[],
    client: ServerClient,
    slot: Slot,
    shift: AbortSignal,
  ): void {
    const stopper = new AbortController();
    const stopListening = onAbort(shift, () => stopper.abort());
    const task: Task = {
      ports: this.runtime.ports,
      client,
      signal: stopper.signal,
      slot,
      nextSlot: () => this.slots.acquire(() => first.rank),
      asking: { signal: stopper.signal, lane: "browse" },
      carrying: (bytes) => ({
        signal: stopper.signal,
        inTurn: (send) => this.window.carry(bytes, first.rank, stopper.signal, send),
      }),
      progress: (job, bytesDone, moved) => {
        if (moved > 0) this.noteProgress();
        this.progress.advance(job, bytesDone, moved);
      },
      hashing: (job) => this.progress.begin(job, "hashing"),
    };
    for (const job of jobs) this.progress.begin(job, "moving");

    let allSucceeded = false;
    const ended = this.perform(task, first, jobs)
      .catch((thrown): JobResult[] => {
        const error = HomewardError.from(thrown);
        return jobs.map((job) => ({ job, error }));
      })
      .then((results) => {
        slot.release();
        allSucceeded = results.every((result) => "outcome" in result);
        for (const result of results) {
          if (!("error" in result)) this.noteProgress();
          else if (isConnectionError(result.error.code) && !stopper.signal.aborted)
            this.obstacle = result.error.code;
        }
        return this.ledger.record(results, (job) => (isChunked(job) && this.progress.bytesDone(job.id)) || 0);
      })
      .catch((error) => {
        // The outcome could not be written down, so the same jobs come up again: not at once.
        this.obstacle = "internal";
        this.runtime.ports.report(error);
      })
      .finally(() => {
        stopListening();
        this.underway.delete(work);
        for (const job of jobs) this.progress.end(job);
        if (!allSucceeded) this.kickHashing();
        // Jobs that stay queued keep their place.
        this.kick(allSucceeded ? Infinity : first.rank);
        this.onWorkEnded(allSucceeded);
      });
    const work = { jobs, ended, stop: () => stopper.abort() };
    this.underway.add(work);
    this.runtime.activity.work(ended);
  }

  private async perform(task: Task, first: ReadyJob, jobs: ReadyJob[]): Promise<JobResult[]> {
    if (first.direction === "down") {
      return isChunked(first)
        ? [await downloadLarge(task, this.room, first)]
        : downloadBatch(task, this.room, jobs);
    }
    const origin = this.ledger.originOf(first);
    const freeBytes = this.connection.status.getState().current?.freeBytes ?? Infinity;
    return isChunked(first)
      ? [await uploadLarge(task, origin, first)]
      : uploadBatch(task, origin, jobs, freeBytes);
  }
}
