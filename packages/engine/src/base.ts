import { HomewardError } from "@homeward/protocol";
import { createStore } from "zustand/vanilla";
import type { EngineOptions, Revisions, Watchable } from "./api";
import type { Base } from "./core";
import { createFacts, openDatabase } from "./database/open-database";
import { Pending } from "./lib/async";
import { throttle } from "./lib/throttle";
import type { Ports } from "./ports";
import { loadSettings } from "./settings";

const REVISION_GAP_MS = 200;

/** Whether anyone wants work done: the started app, a background task or a command. */
export interface Activity {
  state: Watchable<{ active: boolean }>;
  /** Returns the function that lets go. */
  hold(): () => void;
  /** As `spawn`, for scanning, hashing and transferring: a run lasts until none of these is under way. */
  work(work: Promise<unknown>): void;
  pending: Pending;
}

export interface Runtime extends Base {
  activity: Activity;
  revisions: Watchable<Revisions>;
  close(): Promise<void>;
}

export async function openRuntime(ports: Ports, options: EngineOptions): Promise<Runtime> {
  const [db, settings] = await Promise.all([openDatabase(ports.sql), loadSettings(ports.preferences)]);
  const closer = new AbortController();
  const spawned = new Pending();
  const spawn = (work: Promise<unknown>) => {
    const reported = work.catch((error) => {
      const expected =
        error instanceof HomewardError && error.remedy !== "retry" && error.code !== "bad_request";
      if (!expected) ports.report(error);
    });
    void spawned.track(reported);
  };

  const revisions = createStore<Revisions>(() => ({ backup: 0, transfers: 0, media: 0, files: 0 }));
  const stale = new Set<keyof Revisions>();
  const raise = throttle({ ports, spawn, closing: closer.signal }, REVISION_GAP_MS, async () => {
    const next = { ...revisions.getState() };
    for (const topic of stale) next[topic]++;
    stale.clear();
    revisions.setState(next);
  });

  const state = createStore(() => ({ active: false }));
  const pending = new Pending();
  const holders = new Set<symbol>();
  const publish = () => {
    const active = holders.size > 0 && !closer.signal.aborted;
    if (active !== state.getState().active) state.setState({ active });
  };

  return {
    ports,
    options,
    db,
    facts: createFacts(db),
    settings,
    spawn,
    closing: closer.signal,
    revisions,
    changed(...topics) {
      for (const topic of topics) stale.add(topic);
      raise.soon();
    },
    activity: {
      state,
      pending,
      work: (work) => spawn(pending.track(work)),
      hold() {
        const holder = Symbol();
        holders.add(holder);
        publish();
        return () => {
          holders.delete(holder);
          publish();
        };
      },
    },
    async close() {
      closer.abort();
      publish();
      await spawned.idle();
    },
  };
}
