import { createEngine, type Engine, type Ports } from "@homeward/engine";
import type { FakeClock } from "../fakes/clock";
import { FakeNetwork } from "../fakes/network";
import { type AssetOptions, CAMERA_ALBUM } from "../fakes/photos";
import { createFakePorts, type FakePorts } from "../fakes/ports";
import { Life } from "./life";
import type { Wire } from "./wire";

export type Asset = AssetOptions & { name: string; bytes: Uint8Array };

const never = () => new Promise<never>(() => {});

/** The real engine on fake ports, which can be killed between any two calls to them. */
export class Phone {
  readonly ports: FakePorts;
  /** What is in the gallery now. */
  readonly assets = new Map<string, Asset>();
  engine: Engine | null = null;
  /** Kills the app at that many more calls to its ports. */
  fuse = Infinity;
  private life: Life;

  constructor(
    readonly name: string,
    private readonly clock: FakeClock,
    wire: Wire,
    beforeRemoval: (assets: Asset[]) => void,
  ) {
    const network = new FakeNetwork();
    this.ports = createFakePorts({ clock, network, transport: wire.transportFor(network) });
    this.ports.browser.withdraw(this.ports.server.trust.id);
    this.life = new Life(clock);
    this.life.end();
    const { photos } = this.ports;
    const { remove } = photos;
    photos.remove = async (ids) => {
      beforeRemoval(ids.flatMap((id) => this.assets.get(id) ?? []));
      for (const id of ids) this.assets.delete(id);
      return remove(ids);
    };
  }

  async start(): Promise<void> {
    if (this.life.alive) return;
    await this.ports.sql.execute("ROLLBACK", []).catch(() => {});
    this.life = new Life(this.clock);
    const open = async (life: Life) => {
      const engine = await createEngine(this.mortalPorts(life));
      if (!engine.backup.state.getState().configured) await engine.backup.setAlbums([CAMERA_ALBUM]);
      if (life.alive) this.engine = engine;
      engine.start();
    };
    await this.during(open(this.life));
  }

  kill(): void {
    this.engine = null;
    this.fuse = Infinity;
    this.life.end();
  }

  /** Awaits a call to the engine. Null if the app was killed first. */
  during<T>(work: Promise<T>): Promise<T | null> {
    const killed = new Promise<null>((resolve) => this.life.until(() => resolve(null)));
    return this.clock.finish(Promise.race([killed, work]));
  }

  private mortalPorts(life: Life): Ports {
    const survives = () => {
      if (life.alive && --this.fuse <= 0) this.kill();
      return life.alive;
    };
    const mortal = <Port extends object>(port: Port): Port =>
      new Proxy(port, {
        get(target, key) {
          const member = Reflect.get(target, key);
          if (typeof member !== "function" || key === "join") return member;
          if (key === "subscribe" || key === "browse")
            return (listener: unknown) => life.until(member.call(target, listener));
          return async (...parameters: unknown[]) => {
            if (!survives()) return never();
            try {
              return await member.apply(target, parameters);
            } finally {
              if (!life.alive) await never();
            }
          };
        },
      });
    const { ports } = this;
    return {
      ...ports,
      clock: life.clock,
      sql: mortal(ports.sql),
      preferences: mortal(ports.preferences),
      secrets: mortal(ports.secrets),
      files: mortal(ports.files),
      transport: mortal(ports.transport),
      network: mortal(ports.network),
      browser: mortal(ports.browser),
      photos: mortal(ports.photos),
      notifier: mortal(ports.notifier),
    };
  }
}
