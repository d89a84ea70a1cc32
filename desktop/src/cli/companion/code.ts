import { reachCompanion } from "../../companion/reach";
import { report } from "../output";
import { pairingLines } from "./pairing-lines";

export async function code(): Promise<void> {
  const opened = await reachCompanion({ running: (call) => call("newCode") });
  report(opened, pairingLines(opened.code, opened.fingerprint));
}
