import { createSocket } from "node:dgram";
import type { BrowseListener, ServiceBrowser } from "@homeward/engine";
import { SERVICE_TYPE } from "@homeward/protocol";
import type { Service } from "bonjour-service";
import { privateAddresses } from "../server/network";
import { nodeNetwork } from "./network";

const MDNS_GROUP = "224.0.0.251";
const MDNS_PORT = 5353;
const FIRST_REPEAT_MS = 1000;
const LAST_REPEAT_MS = 8000;

/** The system sends a multicast through one adapter only, so each gets a socket of its own. */
function browseThrough(address: string, listener: BrowseListener): () => void {
  const socket = createSocket({ type: "udp4", reuseAddr: true });
  let repeat: NodeJS.Timeout | undefined;
  let stopped = false;

  async function start(): Promise<void> {
    const { default: Bonjour } = await import("bonjour-service");
    if (stopped) return;
    try {
      socket.addMembership(MDNS_GROUP, address);
      socket.setMulticastInterface(address);
      socket.setMulticastTTL(255);
    } catch {
      // An adapter without multicast, such as a VPN's.
      return;
    }
    const options = { socket, port: MDNS_PORT, bind: false, multicast: false };
    const browser = new Bonjour(options).find({ type: SERVICE_TYPE });
    const found = ({ fqdn, port, addresses = [], txt = {} }: Service) =>
      listener.found({ instance: fqdn, port, addresses, txt });
    browser.on("up", found).on("txt-update", found).on("srv-update", found);
    browser.on("down", ({ fqdn }) => listener.lost(fqdn));
    const askAgain = (delayMs: number) => {
      repeat = setTimeout(() => {
        browser.update();
        askAgain(Math.min(delayMs * 2, LAST_REPEAT_MS));
      }, delayMs);
    };
    askAgain(FIRST_REPEAT_MS);
  }

  socket.on("error", listener.failed).bind(MDNS_PORT, () => start().catch(listener.failed));
  return () => {
    stopped = true;
    clearTimeout(repeat);
    socket.close();
  };
}

/** Asks on every private network that this computer is on, as they come and go. */
export const mdnsBrowser: ServiceBrowser = {
  browse(listener) {
    let stops: (() => void)[] = [];
    const browseOn = (addresses: string[]) => {
      for (const stop of stops) stop();
      stops = addresses.map((address) => browseThrough(address, listener));
    };
    browseOn(privateAddresses());
    const unsubscribe = nodeNetwork.subscribe(() => browseOn(privateAddresses()));
    return () => {
      unsubscribe();
      browseOn([]);
    };
  },
};
