import type { Clock } from "@homeward/engine";

/** One run of a process. Once it is killed, none of its timers or listeners is called again. */
export class Life {
  alive = true;
  private readonly cleanups = new Set<() => void>();

  constructor(private readonly time: Clock) {}

  readonly clock: Clock = {
    now: () => this.time.now(),
    after: (ms, run) => {
      if (!this.alive) return () => {};
      const cancel = this.until(
        this.time.after(ms, () => {
          cancel();
          run();
        }),
      );
      return cancel;
    },
  };

  /** Runs `cleanup` at the end of this life, or earlier through the function that it returns. */
  until(cleanup: () => void): () => void {
    const run = () => void (this.cleanups.delete(run) && cleanup());
    this.cleanups.add(run);
    if (!this.alive) run();
    return run;
  }

  end(): void {
    this.alive = false;
    for (const cleanup of this.cleanups) cleanup();
  }
}
