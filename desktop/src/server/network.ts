import type { Socket } from "node:net";
import { networkInterfaces } from "node:os";
import { type Advert, isPrivateAddress } from "@homeward/protocol";
import type { Clock } from "../library/ports";
import { isWelcome } from "./connections";
import { createListeners } from "./listeners";

const LOOK_EVERY_MS = 5000;
/** A look that comes this late means that the computer slept, and may have woken on another network. */
const SLEPT_MS = 30_000;
const VIRTUAL_ADAPTER = /^(docker|br-|bridge|virbr|veth|vmnet|vbox|virtualbox|vmware|u?tun|tap|wg|zt)/i;

/** Real adapters first: phones try addresses in order, and an advert holds only so many. */
export function privateAddresses(adapters = networkInterfaces()): string[] {
  const addresses = Object.entries(adapters)
    .sort(([a], [b]) => Number(VIRTUAL_ADAPTER.test(a)) - Number(VIRTUAL_ADAPTER.test(b)))
    .flatMap(([, infos = []]) => infos.map(({ address }) => address));
  return [...new Set(addresses.filter(isPrivateAddress))];
}

export interface NetworkOptions {
  /** The only address to use. Without it: loopback and every private address, as they come and go. */
  host?: string;
  port: number;
  advert: Omit<Advert, "addresses">;
  clock: Clock;
  onConnection(socket: Socket): void;
  onAddresses(addresses: string[]): void;
  onError(error: unknown): void;
}

export interface Network {
  readonly port: number;
  /** Where a phone can reach the companion. */
  addresses(): string[];
  close(): Promise<void>;
}

/** Keeps the listeners and the mDNS advert in step with the computer's addresses. */
export async function joinNetwork({
  host,
  port,
  advert,
  clock,
  onConnection,
  onAddresses,
  onError,
}: NetworkOptions): Promise<Network> {
  if (host !== undefined && !isWelcome(host)) {
    throw new Error(`${host} is not a private or loopback IPv4 address, and Homeward listens on no other.`);
  }
  const listeners = createListeners(port, onConnection, onError);
  let reachable: string[] = [];
  let lastFailures = "";
  let sayGoodbye: (() => Promise<void>) | undefined;
  let cancelLook = () => {};
  let looking = Promise.resolve();

  async function announce(present: string[], again: boolean): Promise<void> {
    const addresses = present.filter((address) => listeners.addresses().includes(address));
    const changed = addresses.join() !== reachable.join();
    if (!changed && !again) return;
    reachable = addresses;
    if (changed) onAddresses(addresses);
    await sayGoodbye?.().catch(onError);
    sayGoodbye = undefined;
    if (addresses.length === 0) return;
    const { advertise } = await import("./mdns");
    sayGoodbye = advertise({ ...advert, addresses }, listeners.port(), onError);
  }

  const wanted = (present: string[]) => (host ? [host] : ["127.0.0.1", ...present]);

  async function look(slept: boolean): Promise<void> {
    const present = privateAddresses();
    const failures = await listeners.follow(wanted(present));
    if (failures.join() !== lastFailures) failures.forEach(onError);
    lastFailures = failures.join();
    await announce(present, slept || !sayGoodbye);
  }

  function lookLater(): void {
    const due = clock.now() + LOOK_EVERY_MS;
    cancelLook = clock.after(LOOK_EVERY_MS, () => {
      looking = look(clock.now() - due > SLEPT_MS)
        .catch(onError)
        .then(lookLater);
    });
  }

  const present = privateAddresses();
  const failures: NodeJS.ErrnoException[] = await listeners.follow(wanted(present));
  // An adapter that is still coming up refuses its own address for a moment.
  const fatal = failures.find(({ code }) => host || code !== "EADDRNOTAVAIL");
  if (fatal) {
    listeners.close();
    throw fatal;
  }
  await announce(present, false).catch(onError);
  lookLater();

  return {
    port: listeners.port(),
    addresses: () => reachable,
    async close() {
      cancelLook();
      await looking;
      cancelLook();
      listeners.close();
      await sayGoodbye?.().catch(onError);
    },
  };
}
