import { pageLink } from "../../admin/address";
import type { PairingState } from "../../admin/api";
import type { Companion } from "../../companion";
import { report, warn } from "../output";
import { pairingLines } from "./pairing-lines";

export function reachLine(addresses: string[], port: number): string {
  const reach = addresses.map((address) => `${address}:${port}`).join(", ");
  return `Address       ${reach || `127.0.0.1:${port}, which phones cannot reach: no private address is in use`}`;
}

function stateLines(state: PairingState, fingerprint: string): string[] {
  if (state.kind === "open") return pairingLines(state.code, fingerprint);
  if (state.kind === "idle") return ["Paired. Run `homeward code` to add another device."];
  return ["Too many wrong codes closed pairing. Run `homeward code` to open it."];
}

/** Prints where the companion is, and then each new code for as long as no device is paired. */
export async function narrate({ admin, adminAddress, trust }: Companion): Promise<void> {
  const { name, library, addresses, port } = await admin.overview();
  const page = pageLink(adminAddress);
  let lastTold = "";
  let renewal: NodeJS.Timeout | undefined;

  function tell(opening: string[] = []): void {
    const state: PairingState = trust.devices.list().length === 0 ? trust.pairing.state() : { kind: "idle" };
    const { fingerprint } = trust.identity();
    clearTimeout(renewal);
    if (state.kind === "open") renewal = setTimeout(() => tell(), Date.parse(state.expiresAt) - Date.now());
    const lines = stateLines(state, fingerprint);
    if (lines.join() === lastTold) return;
    lastTold = lines.join();
    const code = state.kind === "open" ? state.code : null;
    report({ port, library: library.root, page, fingerprint, code }, [...opening, "", ...lines]);
  }

  if (library.driveMissing) {
    warn(
      `Drive missing: the library is not at ${library.root}. Work resumes when it is back.`,
      "If it has moved, start with --library and its new folder. To start anew in this one, add --new-library.",
    );
  }
  tell([
    `Homeward is running on ${name}. Ctrl+C stops it.`,
    "",
    `Library       ${library.root}`,
    reachLine(addresses, port),
    `Page          ${page}`,
  ]);
  trust.events.on("changed", () => tell());
}
