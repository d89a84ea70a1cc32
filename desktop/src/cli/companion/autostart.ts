import { systemAutostart } from "../../companion/autostart";
import { reachCompanion } from "../../companion/reach";
import { report } from "../output";

/** A running companion writes the entry itself, so that its --host and --port are kept. */
export async function autostart(on: boolean): Promise<void> {
  await reachCompanion({
    running: (call) => call("setAutostart", { on }),
    stopped: async () => systemAutostart().set(on),
  });
  report(
    { autostart: on },
    on ? "Homeward will start when you log in." : "Homeward will not start at login.",
  );
}
