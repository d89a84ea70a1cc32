import {
  createEngine,
  type Endpoint,
  type Engine,
  type EngineOptions,
  type Settings,
} from "@homeward/engine";
import { CAMERA_ALBUM } from "./fakes/photos";
import { createFakePorts, type FakePorts } from "./fakes/ports";

export async function pairEngine(engine: Engine, endpoint: Endpoint, code: string): Promise<void> {
  const pairing = await engine.trust.beginPairing(endpoint);
  const state = await pairing.submit(code);
  if (state.step !== "paired") throw new Error(`Pairing ended with ${JSON.stringify(state)}.`);
}

export interface PairedEngineOptions extends EngineOptions {
  ports?: FakePorts;
  /** The camera album by default. */
  albums?: string[];
  settings?: Partial<Settings>;
}

export interface TestPhone extends FakePorts {
  /** Another one after `restart`. */
  engine: Engine;
  ports: FakePorts;
  /** `engine.runOnce`, with the clock moving as it needs. */
  runOnce: Engine["runOnce"];
  /** Closes the engine and makes a new one, not started, on the same ports. */
  restart(): Promise<Engine>;
  close(): Promise<void>;
}

/** An engine on fake ports, paired with their stand-in, with albums chosen. It is not started. */
export async function pairedEngine({
  ports = createFakePorts(),
  albums = [CAMERA_ALBUM],
  settings = {},
  ...options
}: PairedEngineOptions = {}): Promise<TestPhone> {
  const { clock, server } = ports;
  const phone: TestPhone = {
    ...ports,
    ports,
    engine: await createEngine(ports, options),
    runOnce: (signal) => clock.finish(phone.engine.runOnce(signal)),
    async restart() {
      await phone.close();
      phone.engine = await createEngine(ports, options);
      return phone.engine;
    },
    close: () => clock.finish(phone.engine.close()),
  };
  await phone.engine.settings.update(settings);
  await clock.finish(pairEngine(phone.engine, server.endpoint, server.code));
  await clock.finish(phone.engine.backup.setAlbums(albums));
  return phone;
}
