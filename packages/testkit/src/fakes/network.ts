import type { BrowseListener, FoundService, Network, ServiceBrowser } from "@homeward/engine";
import { Subscribable } from "./listeners";

export class FakeNetwork extends Subscribable implements Network {
  allowsLoopback = false;
  onWifi = true;

  isLocal = async () => this.onWifi;

  /** False is cellular, or no network at all. */
  setLocal(onWifi: boolean): void {
    this.onWifi = onWifi;
    this.notify();
  }
}

export class FakeBrowser implements ServiceBrowser {
  /** How many browses were ever started. */
  browses = 0;
  readonly #services = new Map<string, FoundService>();
  readonly #listeners = new Set<BrowseListener>();

  get browsing(): boolean {
    return this.#listeners.size > 0;
  }

  browse = (listener: BrowseListener) => {
    this.browses++;
    this.#listeners.add(listener);
    queueMicrotask(() => {
      for (const service of this.#services.values())
        if (this.#listeners.has(listener)) listener.found(service);
    });
    return () => void this.#listeners.delete(listener);
  };

  announce(service: FoundService): void {
    this.#services.set(service.instance, service);
    for (const listener of [...this.#listeners]) listener.found(service);
  }

  withdraw(instance: string): void {
    this.#services.delete(instance);
    for (const listener of [...this.#listeners]) listener.lost(instance);
  }

  fail(error: unknown): void {
    for (const listener of [...this.#listeners]) listener.failed(error);
  }
}
