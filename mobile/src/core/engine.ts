import { createEngine, type Engine } from "@homeward/engine";
import { platform } from "./platform";

let starting: Promise<Engine> | null = null;

/** The one engine of this process, for screens and background work alike. A failed start can be tried again. */
export function getEngine(): Promise<Engine> {
  starting ??= platform
    .createPorts()
    .then((ports) => createEngine(ports, {}))
    .catch((error: unknown) => {
      starting = null;
      throw error;
    });
  return starting;
}
