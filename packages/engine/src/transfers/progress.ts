import { sql } from "kysely";
import { createStore } from "zustand/vanilla";
import type { JobProgress, TransfersState } from "../api";
import type { Runtime } from "../base";
import type { Link } from "../core";
import type { JobRow } from "../database/tables";
import { onAbort } from "../lib/abort";
import { Alarm } from "../lib/async";
import { type Refresher, throttle } from "../lib/throttle";
import { reasonOf } from "../trust/reasons";
import { Meter, secondsFor } from "./meter";

const EMIT_GAP_MS = 200;
/** So that a speed goes blank although nothing happens. */
const SILENT_EMIT_MS = 1000;

interface Running {
  job: JobRow;
  stage: JobProgress["stage"];
  bytesDone: number;
  meter: Meter;
}

/** What is running now, and the totals of the queue, as screens watch them. */
export class Progress {
  readonly state = createStore<TransfersState>(() => ({
    running: {},
    unfinished: 0,
    failed: 0,
    bytesLeft: 0,
    bytesMoved: 0,
    bytesPerSecond: null,
    secondsLeft: null,
    waitingFor: null,
  }));
  readonly refresh: Refresher;
  private readonly running = new Map<string, Running>();
  private readonly meter = new Meter();
  private readonly tick: Alarm;

  constructor(
    private readonly runtime: Runtime,
    private readonly link: Link,
  ) {
    this.refresh = throttle(runtime, EMIT_GAP_MS, () => this.emit());
    this.tick = new Alarm(runtime.ports.clock, this.refresh.soon);
    link.state.subscribe(this.refresh.soon);
    onAbort(runtime.closing, () => this.tick.clear());
  }

  /** Null for a job that is not running. */
  bytesDone(id: string): number | null {
    return this.running.get(id)?.bytesDone ?? null;
  }

  runningIds(): string[] {
    return [...this.running.keys()];
  }

  begin(job: JobRow, stage: JobProgress["stage"]): void {
    const now = this.runtime.ports.clock.now();
    const meter = new Meter();
    meter.begin(now);
    if (stage === "moving") this.meter.begin(now);
    this.running.set(job.id, { job, stage, bytesDone: this.bytesDone(job.id) ?? job.bytesDone, meter });
    this.refresh.soon();
  }

  advance(job: JobRow, bytesDone: number, moved: number): void {
    const running = this.running.get(job.id);
    if (running) running.bytesDone = bytesDone;
    if (moved > 0) {
      const now = this.runtime.ports.clock.now();
      running?.meter.add(moved, now);
      this.meter.add(moved, now);
    }
    this.refresh.soon();
  }

  end(job: JobRow): void {
    this.running.delete(job.id);
    this.refresh.soon();
  }

  private async emit(): Promise<void> {
    const totals = await this.runtime.db
      .selectFrom("jobs")
      .select([
        sql<number>`total(state = 'queued')`.as("unfinished"),
        sql<number>`total(state = 'failed')`.as("failed"),
        sql<number>`total((state = 'queued') * (sizeBytes - bytesDone))`.as("bytesLeft"),
        sql<number>`total(state = 'queued' AND error IS 'disk_full')`.as("withoutRoom"),
      ])
      .where("state", "in", ["queued", "failed"])
      .executeTakeFirstOrThrow();

    const now = this.runtime.ports.clock.now();
    const running: TransfersState["running"] = {};
    let { bytesLeft } = totals;
    for (const { job, stage, bytesDone, meter } of this.running.values()) {
      const bytesPerSecond = meter.bytesPerSecond(now);
      const secondsLeft = secondsFor(job.sizeBytes - bytesDone, bytesPerSecond);
      running[job.id] = { stage, assetId: job.assetId, bytesDone, bytesPerSecond, secondsLeft };
      bytesLeft = Math.max(0, bytesLeft - (bytesDone - job.bytesDone));
    }
    const { unfinished, failed, withoutRoom } = totals;
    const bytesPerSecond = unfinished > 0 ? this.meter.bytesPerSecond(now) : null;
    const obstacle = reasonOf(this.link.state.getState()) ?? (withoutRoom > 0 ? "disk_full" : null);
    this.state.setState({
      running,
      unfinished,
      failed,
      bytesLeft,
      bytesMoved: this.meter.total,
      bytesPerSecond,
      secondsLeft: secondsFor(bytesLeft, bytesPerSecond),
      waitingFor: unfinished > 0 ? obstacle : null,
    });
    if (bytesPerSecond && !this.runtime.closing.aborted) this.tick.set(SILENT_EMIT_MS);
  }
}
