import { X509Certificate } from "node:crypto";
import { type Library, openLibrary } from "@homeward/desktop/library/index";
import { createApp } from "@homeward/desktop/server/app";
import { type Identity, makeIdentity, saveIdentity } from "@homeward/desktop/trust/identity";
import { openTrust, type Trust } from "@homeward/desktop/trust/index";
import type { Storage } from "@homeward/desktop/trust/storage";
import type { FoundService } from "@homeward/engine";
import { DEFAULT_PORT, encodeAdvert, PROTOCOL_VERSION } from "@homeward/protocol";
import { testCrypto } from "../bytes";
import type { FakeClock } from "../fakes/clock";
import { MemoryDisk, type Spared } from "../memory-disk";
import { Life } from "./life";

const SERVER_ID = "5".repeat(32);
const NAME = "Study PC";
const IDENTITIES = 4;

/** Made once and ahead, as making a certificate takes real time, which no seed would replay. */
const identities = await Promise.all(Array.from({ length: IDENTITIES }, () => makeIdentity(SERVER_ID)));
const certificates = identities.map(({ certificate }) => new X509Certificate(certificate).raw);

interface Running {
  life: Life;
  library: Library;
  trust: Trust;
  fetch(request: Request): Response | Promise<Response>;
}

/** The real companion, less its sockets, on a disk in memory. */
export class Computer {
  readonly disk = new MemoryDisk();
  /** What the companion took for its own fault. */
  readonly errors: unknown[] = [];
  host = "192.168.1.20";
  unplugged = false;
  running: Running | null = null;

  private life: Life | null = null;
  private libraryId: string | undefined;
  private identityNumber = 0;
  private readonly texts = new Map<string, string>();
  private readonly storage: Storage = {
    locate: (name) => name,
    read: (name) => this.texts.get(name) ?? null,
    write: (name, text) => void this.texts.set(name, text),
  };

  constructor(
    private readonly clock: FakeClock,
    private readonly observe: (library: Library, life: Life) => Library,
  ) {
    saveIdentity(this.storage, this.identity);
  }

  get identity(): Identity {
    return identities[this.identityNumber] as Identity;
  }

  get certificate(): Uint8Array {
    return certificates[this.identityNumber] as Uint8Array;
  }

  service(): FoundService {
    const advert = { id: SERVER_ID, name: NAME, protocol: PROTOCOL_VERSION, addresses: [this.host] };
    return {
      instance: NAME,
      port: DEFAULT_PORT,
      addresses: [],
      txt: encodeAdvert({ ...advert, os: "linux" }),
    };
  }

  /** It may be killed again before it is up. */
  async start(): Promise<void> {
    if (this.life?.alive) return;
    const life = new Life(this.clock);
    this.life = life;
    const { clock } = life;
    const onError = (error: unknown) => void (life.alive && this.errors.push(error));
    const open = async () => {
      const trust = await openTrust({ storage: this.storage, clock, crypto: testCrypto, onError });
      const library = await openLibrary({
        root: this.disk.root,
        expectedId: this.libraryId,
        ports: { ...this.disk.ports(), clock },
        readMediaFacts: async () => ({
          takenAt: "2020-01-01T00:00:00",
          width: 1,
          height: 1,
          durationSec: null,
        }),
        onError,
      });
      this.libraryId = library.id;
      const app = createApp({
        name: NAME,
        os: "linux",
        trust,
        library: this.observe(library, life),
        clock,
        onError,
      });
      if (life.alive) this.running = { life, library, trust, fetch: (request) => app.fetch(request) };
    };
    await this.during(life, open());
  }

  /** Awaits work of one run of the companion. Null if it was killed first. */
  during<T>(life: Life, work: Promise<T>): Promise<T | null> {
    const killed = new Promise<null>((resolve) => life.until(() => resolve(null)));
    return this.clock.finish(Promise.race([killed, work]));
  }

  /** @param spared what a power cut leaves of the unflushed; without it, only the process dies. */
  kill(spared?: Spared): void {
    this.running = null;
    this.life?.end();
    if (spared) this.disk.losePower(spared);
    else this.disk.kill();
  }

  /** As `homeward reset-identity` does while the companion is stopped. */
  changeIdentity(): void {
    if (this.identityNumber === IDENTITIES - 1) return;
    this.kill();
    this.identityNumber++;
    this.texts.clear();
    saveIdentity(this.storage, this.identity);
  }
}
