import { createStore } from "zustand/vanilla";
import type { DiscoveredServer, DiscoveryScan, DiscoveryState } from "../api";
import type { Base } from "../core";
import { onAbort } from "../lib/abort";
import { Alarm, coalesce } from "../lib/async";
import type { Finder, Sighting } from "./finder";

const EMPTY_AFTER_MS = 15_000;
/** A lost query, a refused permission or a firewall may have been mended since. */
const LOOK_AGAIN_MS = 5000;

export function startDiscovery({ ports, spawn, closing }: Base, finder: Finder): DiscoveryScan {
  const state = createStore<DiscoveryState>(() => ({ phase: "scanning", servers: [] }));
  const byInstance = new Map<string, DiscoveredServer>();
  let quietPhase: Exclude<DiscoveryState["phase"], "found"> = "scanning";
  let denied = false;
  let stopped = false;
  let stopWatching: (() => void) | null = null;

  function publish() {
    const byId = new Map<string, DiscoveredServer>();
    for (const server of byInstance.values())
      if (!byId.get(server.id)?.reachable) byId.set(server.id, server);
    const servers = [...byId.values()].sort((a, b) => (a.name < b.name ? -1 : 1));
    state.setState({ servers, phase: servers.length > 0 ? "found" : denied ? "denied" : quietPhase });
  }

  async function admit({ instance, id, name, os, endpoints }: Sighting) {
    const answering = await finder.firstAnswering(endpoints, ({ serverId }) => serverId === id);
    const endpoint = answering ?? endpoints[0];
    if (!stopWatching || !endpoint) return;
    byInstance.set(instance, { id, name, os, ...endpoint, reachable: answering !== null });
    publish();
  }

  function watch() {
    stopWatching?.();
    stopWatching = finder.watch({
      seen: (sighting) => spawn(admit(sighting)),
      gone(instance) {
        byInstance.delete(instance);
        publish();
      },
      failed(error) {
        denied = error.code === "local_network_denied";
        publish();
      },
    });
    lookAgain.set(LOOK_AGAIN_MS);
  }

  const lookAgain = new Alarm(ports.clock, () => {
    const { servers } = state.getState();
    if (servers.length === 0 || servers.some((server) => !server.reachable)) watch();
    else lookAgain.set(LOOK_AGAIN_MS);
  });
  const giveUp = new Alarm(ports.clock, () => {
    quietPhase = "empty";
    publish();
  });

  function pause() {
    stopWatching?.();
    stopWatching = null;
    lookAgain.clear();
    giveUp.clear();
  }

  const followNetwork = coalesce(async () => {
    const isLocal = await ports.network.isLocal();
    if (stopped) return;
    pause();
    byInstance.clear();
    denied = false;
    quietPhase = isLocal ? "scanning" : "no_wifi";
    publish();
    if (!isLocal) return;
    giveUp.set(EMPTY_AFTER_MS);
    watch();
  });

  const unsubscribe = ports.network.subscribe(() => spawn(followNetwork()));
  function stop() {
    stopped = true;
    unsubscribe();
    pause();
  }
  const stopListening = onAbort(closing, stop);
  spawn(followNetwork());
  return {
    state,
    stop() {
      stopListening();
      stop();
    },
  };
}
