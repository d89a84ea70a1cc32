/** Those who wait for something scarce. The lowest rank goes first, and of equals the earliest. */
export class RankedQueue<Waiter extends { rank(): number }> {
  private readonly waiting: Waiter[] = [];

  add(waiter: Waiter): void {
    this.waiting.push(waiter);
  }

  remove(waiter: Waiter): void {
    const place = this.waiting.indexOf(waiter);
    if (place >= 0) this.waiting.splice(place, 1);
  }

  /** Ranks are read anew each time. */
  take(): Waiter | undefined {
    if (this.waiting.length === 0) return undefined;
    const first = this.waiting.reduce((best, other) => (other.rank() < best.rank() ? other : best));
    this.remove(first);
    return first;
  }
}
