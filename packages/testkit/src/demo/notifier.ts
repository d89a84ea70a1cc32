import { type Notice, type Notifier, systemClock } from "@homeward/engine";
import type { ShownNotice } from "../bridge/api";
import { RecordingNotifier } from "../fakes/notifier";

/** The demo's notification centre. It outlives the page, which only draws it. */
export class DemoNotifier extends RecordingNotifier {
  readonly #watchers = new Set<(sounded?: string) => void>();

  constructor(private readonly isAllowed: () => boolean) {
    super(systemClock);
  }

  list(): ShownNotice[] {
    return [...this.showing].map(([id, notice]) => ({ id, notice }));
  }

  /** `sounded` is the id of a notice that has just arrived with a sound. */
  watch(watcher: (sounded?: string) => void): () => void {
    this.#watchers.add(watcher);
    return () => void this.#watchers.delete(watcher);
  }

  override async show(id: string, notice: Notice, options: Parameters<Notifier["show"]>[2]): Promise<void> {
    if (!this.isAllowed()) return;
    await super.show(id, notice, options);
    for (const watcher of this.#watchers) watcher(options.silent ? undefined : id);
  }

  override async dismiss(id: string): Promise<void> {
    await super.dismiss(id);
    for (const watcher of this.#watchers) watcher();
  }
}
