/** Runs the work of one key in turn, and different keys side by side. */
export class KeyedQueue<Key> {
  private readonly tails = new Map<Key, Promise<unknown>>();

  run<T>(key: Key, work: () => Promise<T>): Promise<T> {
    const result = (this.tails.get(key) ?? Promise.resolve()).then(work);
    const leave = () => this.tails.get(key) === tail && this.tails.delete(key);
    const tail: Promise<unknown> = result.then(leave, leave);
    this.tails.set(key, tail);
    return result;
  }

  /** Resolves when all that has been queued so far has ended. */
  async drained(): Promise<void> {
    await Promise.all(this.tails.values());
  }
}
