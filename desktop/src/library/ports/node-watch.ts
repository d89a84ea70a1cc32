import { readdir } from "node:fs/promises";
import { join } from "node:path";
import type { AsyncSubscription, BackendType, Event } from "@parcel/watcher";
import { HIDDEN_FOLDER } from "../marker";
import type { LibraryPorts } from ".";

/** Named, because by default the watcher first looks for a Watchman server. */
const BACKENDS: Partial<Record<NodeJS.Platform, BackendType>> = {
  linux: "inotify",
  darwin: "fs-events",
  win32: "windows",
};
const RENEW_AFTER_MS = 1000;

async function holdsFolders(path: string): Promise<boolean> {
  const entries = await readdir(path, { withFileTypes: true }).catch(() => []);
  return entries.some((entry) => entry.isDirectory());
}

export const nodeWatch: LibraryPorts["watch"] = async (root, onChange, isKnownFile) => {
  const { default: watcher } = await import("@parcel/watcher");
  const backend = BACKENDS[process.platform];
  const created = new Set<string>();
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  const onEvents = (error: Error | null, events: Event[]) => {
    if (stopped) return;
    onChange(error ? [root] : events.map((event) => event.path));
    if (error || backend !== "inotify") return;
    for (const event of events) if (event.type === "create") created.add(event.path);
    if (created.size > 0) timer ??= setTimeout(renewIfNeeded, RENEW_AFTER_MS);
  };
  const subscribe = () => watcher.subscribe(root, onEvents, { backend, ignore: [join(root, HIDDEN_FOLDER)] });
  let subscription: Promise<AsyncSubscription | null> = subscribe();

  // On Linux a folder that arrives with folders inside gets no watches on those, until the tree is read afresh.
  function renewIfNeeded(): void {
    subscription = subscription
      .then(async (current) => {
        const candidates = [...created].filter((path) => !isKnownFile(path));
        created.clear();
        timer = undefined;
        for (const path of candidates) {
          if (stopped || !(await holdsFolders(path))) continue;
          await current?.unsubscribe();
          return subscribe().finally(() => onChange([root]));
        }
        return current;
      })
      .catch(() => null);
  }

  await subscription;
  return async () => {
    stopped = true;
    clearTimeout(timer);
    await (await subscription)?.unsubscribe();
  };
};
