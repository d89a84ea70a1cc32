import { createEngine, type Engine } from "@homeward/engine";
import { followLanguage } from "@/i18n";
import { platform } from "./platform";

let starting: Promise<Engine> | null = null;

async function start(): Promise<Engine> {
  const engine = await createEngine(await platform.createPorts(), {});
  // Notifications need the language also when no screen is mounted.
  followLanguage(engine.settings.state);
  return engine;
}

/** The one engine of this process, for screens and background work alike. A failed start can be tried again. */
export function getEngine(): Promise<Engine> {
  starting ??= start().catch((error: unknown) => {
    starting = null;
    throw error;
  });
  return starting;
}
