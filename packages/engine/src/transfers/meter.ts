const AVERAGE_OVER_MS = 3000;
const SILENCE_MS = 6000;

/** Speed from a running total that rises a chunk at a time. */
export class Meter {
  total = 0;
  private samples: { at: number; total: number }[] = [];

  /** Marks the start of a stretch of work, unless one is under way. */
  begin(now: number): void {
    const last = this.samples[this.samples.length - 1];
    if (!last || now - last.at > SILENCE_MS) this.samples = [{ at: now, total: this.total }];
  }

  add(bytes: number, now: number): void {
    this.total += bytes;
    this.samples.push({ at: now, total: this.total });
    // One sample from before the window stays, as a slow link may finish no chunk inside it.
    while ((this.samples[1]?.at ?? now) < now - AVERAGE_OVER_MS) this.samples.shift();
  }

  bytesPerSecond(now: number): number | null {
    const [first] = this.samples;
    const last = this.samples[this.samples.length - 1];
    if (!first || !last || last.at === first.at || now - last.at > SILENCE_MS) return null;
    return ((last.total - first.total) * 1000) / (last.at - first.at) || null;
  }
}

export function secondsFor(bytes: number, bytesPerSecond: number | null): number | null {
  return bytesPerSecond && Math.ceil(bytes / bytesPerSecond);
}
