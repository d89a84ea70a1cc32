import {
  type Advert,
  decodeAdvert,
  HomewardError,
  isLoopbackAddress,
  isPrivateAddress,
  type PresentedIdentity,
  readIdentity,
} from "@homeward/protocol";
import type { Endpoint, Ports } from "../ports";

const PROBE_TIMEOUT_MS = 3000;
/** More than a home network has, so that a flood of adverts costs nothing further. */
const MAX_SIGHTINGS = 64;
const MAX_ADDRESSES = 16;

export interface Sighting extends Omit<Advert, "addresses"> {
  instance: string;
  endpoints: Endpoint[];
}

export interface Watcher {
  seen(sighting: Sighting): void;
  gone?(instance: string): void;
  failed?(error: HomewardError): void;
}

/** Finds companions and reads who they are, and sends no request in doing so. */
export class Finder {
  private readonly watchers = new Set<Watcher>();
  private readonly sightings = new Map<string, Sighting>();
  private stopBrowsing: (() => void) | null = null;

  constructor(private readonly ports: Pick<Ports, "browser" | "network" | "transport">) {}

  isAllowed(host: string): boolean {
    return isPrivateAddress(host) || (this.ports.network.allowsLoopback && isLoopbackAddress(host));
  }

  /** The one gate before any connection. */
  async assertContactable({ host }: Endpoint): Promise<void> {
    if (!this.isAllowed(host)) {
      const ranges = "10.x.x.x, 172.16-31.x.x or 192.168.x.x";
      throw new HomewardError(
        "forbidden_address",
        `${host} is not an address on a private network (${ranges}).`,
      );
    }
    if (!(await this.ports.network.isLocal()))
      throw new HomewardError("no_wifi", "There is no local network.");
  }

  async identify(endpoint: Endpoint): Promise<PresentedIdentity> {
    await this.assertContactable(endpoint);
    return readIdentity(await this.ports.transport.probe(endpoint, PROBE_TIMEOUT_MS));
  }

  /** The first endpoint to answer with an identity that `accept` takes, or null once all have answered. */
  firstAnswering(
    endpoints: Endpoint[],
    accept: (identity: PresentedIdentity) => boolean,
  ): Promise<Endpoint | null> {
    return new Promise((resolve) => {
      const attempts = endpoints.map(async (endpoint) => {
        if (accept(await this.identify(endpoint))) resolve(endpoint);
      });
      void Promise.allSettled(attempts).then(() => resolve(null));
    });
  }

  /** Watchers share one browse. Returns the function that stops watching. */
  watch(watcher: Watcher): () => void {
    this.watchers.add(watcher);
    for (const sighting of this.sightings.values()) watcher.seen(sighting);
    this.stopBrowsing ??= this.browse();
    return () => {
      if (!this.watchers.delete(watcher) || this.watchers.size > 0) return;
      this.stopBrowsing?.();
      this.stopBrowsing = null;
      this.sightings.clear();
    };
  }

  private browse(): () => void {
    return this.ports.browser.browse({
      found: ({ instance, port, addresses, txt }) => {
        const advert = decodeAdvert(txt);
        if (!advert || (this.sightings.size >= MAX_SIGHTINGS && !this.sightings.has(instance))) return;
        const hosts = [...new Set([...addresses, ...advert.addresses])].filter((host) =>
          this.isAllowed(host),
        );
        const endpoints = hosts.slice(0, MAX_ADDRESSES).map((host) => ({ host, port }));
        if (endpoints.length === 0) return;
        const sighting = { ...advert, instance, endpoints };
        this.sightings.set(instance, sighting);
        for (const watcher of this.watchers) watcher.seen(sighting);
      },
      lost: (instance) => {
        this.sightings.delete(instance);
        for (const watcher of this.watchers) watcher.gone?.(instance);
      },
      failed: (error) => {
        for (const watcher of this.watchers) watcher.failed?.(HomewardError.from(error, "unreachable"));
      },
    });
  }
}
