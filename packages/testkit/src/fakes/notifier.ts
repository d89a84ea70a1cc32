import type { Clock, Notice, Notifier } from "@homeward/engine";

/** The system's notification centre. What is scheduled fires on the clock, whether or not an engine runs. */
export class RecordingNotifier implements Notifier {
  readonly showing = new Map<string, Notice>();
  readonly scheduled = new Map<string, { notice: Notice; at: number; cancel(): void }>();
  /** Everything ever shown, updates included. */
  readonly history: { id: string; notice: Notice; silent: boolean }[] = [];
  readonly #clock: Clock;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  /** What is showing now, of one kind or of all. */
  shown(kind?: Notice["kind"]): Notice[] {
    return [...this.showing.values()].filter((notice) => !kind || notice.kind === kind);
  }

  /** How often the phone made a sound. */
  sounded(kind?: Notice["kind"]): number {
    return this.history.filter(({ notice, silent }) => !silent && (!kind || notice.kind === kind)).length;
  }

  async show(id: string, notice: Notice, { silent }: { silent: boolean }): Promise<void> {
    this.showing.set(id, notice);
    this.history.push({ id, notice, silent });
  }

  async schedule(id: string, notice: Notice, at: number): Promise<void> {
    this.#unschedule(id);
    const cancel = this.#clock.after(at - this.#clock.now(), () => {
      this.scheduled.delete(id);
      void this.show(id, notice, { silent: false });
    });
    this.scheduled.set(id, { notice, at, cancel });
  }

  async dismiss(id: string): Promise<void> {
    this.#unschedule(id);
    this.showing.delete(id);
  }

  #unschedule(id: string): void {
    this.scheduled.get(id)?.cancel();
    this.scheduled.delete(id);
  }
}
