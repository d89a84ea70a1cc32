/** Counts who is using each of some things. */
export class Holders {
  private readonly counts = new Map<string, number>();

  get keys(): string[] {
    return [...this.counts.keys()];
  }

  has(key: string): boolean {
    return this.counts.has(key);
  }

  /** Returns the function that lets go, which may be called twice. The last holder's calls `onFree`. */
  hold(key: string, onFree: () => void): () => void {
    let held = true;
    this.counts.set(key, (this.counts.get(key) ?? 0) + 1);
    return () => {
      if (!held) return;
      held = false;
      const left = (this.counts.get(key) ?? 0) - 1;
      if (left > 0) return void this.counts.set(key, left);
      this.counts.delete(key);
      onFree();
    };
  }
}
