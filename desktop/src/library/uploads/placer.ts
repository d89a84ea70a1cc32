import type { Placement } from "@homeward/protocol";
import { pathOf } from "../catalog/tables";
import type { Core } from "../core";
import { type Move, placeDurably } from "../drive/place";
import { systemCode } from "../lib/system-errors";
import { originalOf, placementAt } from "./standing";
import { type Arrival, type Spot, Wave } from "./wave";

/** Keeps one transaction short enough not to hold up other requests. */
const MAX_ROUND = 1024;

interface Job extends Arrival {
  resolve(placement: Placement): void;
  reject(error: unknown): void;
}

/** Stores all that has arrived, from any request, in one turn: one flush a folder and one transaction. */
export class Placer {
  private readonly waiting: Job[] = [];
  private working = false;

  constructor(
    private readonly core: Core,
    private readonly onStored: (deviceId: string) => void,
  ) {}

  /** Resolves once the outcome is durable. Unless that is `stored`, the file at `from` stays the caller's. */
  place(arrival: Omit<Arrival, "refusedNames">): Promise<Placement> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ ...arrival, refusedNames: new Set(), resolve, reject });
      if (!this.working) void this.work();
    });
  }

  private async work(): Promise<void> {
    this.working = true;
    while (this.waiting.length > 0) {
      let round: Job[] | undefined;
      try {
        await this.core.volume.inTurn(async () => {
          round = this.waiting.splice(0, MAX_ROUND);
          const isPart = (job: Job) => Number(originalOf(job.upload) !== undefined);
          let jobs = round.sort((a, b) => isPart(a) - isPart(b));
          while (jobs.length > 0) jobs = await this.placeWave(jobs);
        });
      } catch (error) {
        this.core.scanner.scanAfter(error);
        for (const job of round ?? this.waiting.splice(0)) job.reject(error);
      }
    }
    this.working = false;
  }

  /** Gives the jobs that need another wave. */
  private async placeWave(jobs: Job[]): Promise<Job[]> {
    const { core } = this;
    const { volume, catalog, deletions } = core;
    const wave = new Wave(core);
    const later = new Set<Job>();
    const moves: (Move & { job: Job; spot: Spot })[] = [];
    for (const job of jobs) {
      try {
        const plan = await wave.plan(job);
        if (plan === "later") later.add(job);
        else if ("outcome" in plan) job.resolve(plan);
        else moves.push({ job, spot: plan, from: job.from, to: volume.absolute(pathOf(plan)) });
      } catch (error) {
        core.scanner.scanAfter(error);
        job.reject(error);
      }
    }

    const failures = await placeDurably(volume, moves);
    for (const [{ job, spot }, error] of failures) {
      job.refusedNames.add(spot.name);
      if (systemCode(error) === "EEXIST") later.add(job);
      else job.reject(error);
    }
    const placed = moves.filter((move) => !failures.has(move));
    if (placed.length > 0) {
      catalog.change((change) => {
        for (const { job, spot } of placed) change.putFile(pathOf(spot), job.content);
      });
      await deletions.forgetHeld(placed.map(({ job }) => job.upload.sha256));
    }
    for (const { job, spot } of placed) job.resolve(placementAt(core, job.caller, "stored", spot));
    for (const deviceId of new Set(placed.map(({ job }) => job.caller.deviceId))) this.onStored(deviceId);
    return jobs.filter((job) => later.has(job));
  }
}
