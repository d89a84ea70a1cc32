import { deviceDatabases } from "../../device/open-engine";
import { report } from "../output";
import { withEngine } from "./session";

export function forget(): Promise<void> {
  return withEngine(async ({ trust }) => {
    // Connected, it can tell the computer to drop this device's key too.
    const state = await trust.check();
    await trust.forget();
    deviceDatabases().clear();
    if (state.status === "unpaired") report({ forgotten: false }, "No computer was paired.");
    else report({ forgotten: true }, `Forgot ${state.server.name}. No file was removed, here or there.`);
  });
}
