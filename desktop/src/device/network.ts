import type { Network } from "@homeward/engine";
import { privateAddresses } from "../server/network";

const POLL_MS = 2000;

/** A computer may use any link, loopback included, so there is always one. */
export const nodeNetwork: Network = {
  allowsLoopback: true,
  isLocal: async () => true,
  subscribe(listener) {
    let last = privateAddresses().join();
    const timer = setInterval(() => {
      const now = privateAddresses().join();
      if (now === last) return;
      last = now;
      listener();
    }, POLL_MS).unref();
    return () => clearInterval(timer);
  },
};
