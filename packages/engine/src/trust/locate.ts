import { isLoopbackAddress, type PresentedIdentity } from "@homeward/protocol";
import type { TrustedServer } from "../api";
import { onAbort } from "../lib/abort";
import { sleep } from "../lib/async";
import type { Clock, Endpoint } from "../ports";
import type { Finder } from "./finder";

const SEARCH_MS = 4000;

/** Anyone can claim an id, so this is a reason to warn and never to connect. */
export function claimsToBe(server: TrustedServer, identity: PresentedIdentity): boolean {
  return identity.serverId === server.id && identity.fingerprint !== server.fingerprint;
}

export interface Whereabouts {
  /** Where the pinned certificate answered. */
  endpoint: Endpoint | null;
  /** Something has the computer's id and another certificate. */
  sawImpostor: boolean;
  denied: boolean;
}

/** Looks for the paired computer by mDNS, for a few seconds. */
export async function locate(
  finder: Finder,
  clock: Clock,
  server: TrustedServer,
  signal: AbortSignal,
): Promise<Whereabouts> {
  const found: Whereabouts = { endpoint: null, sawImpostor: false, denied: false };
  if (isLoopbackAddress(server.host)) return found;

  const search = new AbortController();
  const stopListening = onAbort(signal, () => search.abort());
  const isPinned = (identity: PresentedIdentity) => {
    found.sawImpostor ||= claimsToBe(server, identity);
    return identity.fingerprint === server.fingerprint;
  };
  const stopWatching = finder.watch({
    async seen({ id, endpoints }) {
      const endpoint = id === server.id && (await finder.firstAnswering(endpoints, isPinned));
      if (!endpoint) return;
      found.endpoint ??= endpoint;
      search.abort();
    },
    failed(error) {
      found.denied ||= error.code === "local_network_denied";
    },
  });
  await sleep(clock, SEARCH_MS, search.signal);
  stopWatching();
  stopListening();
  return found;
}
