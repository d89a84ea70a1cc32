import type { DiscoveredServer, Engine } from "@homeward/engine";
import { privateAddresses } from "../../server/network";
import { formatTable } from "../format";
import { fail, report, showStatus } from "../output";
import { withEngine } from "./session";

/** With start-up, within the 15 s that a phone waits. */
const SEARCH_MS = 12_000;
/** After the first answer, for any others. */
const STRAGGLERS_MS = 2000;

export async function findServers({ trust }: Engine): Promise<DiscoveredServer[]> {
  if (privateAddresses().length === 0) return [];
  showStatus("Looking for computers…");
  const scan = trust.discover();
  const timers: NodeJS.Timeout[] = [];
  await new Promise((resolve) => {
    timers.push(setTimeout(resolve, SEARCH_MS));
    scan.state.subscribe(
      ({ servers }) => servers.length > 0 && timers.push(setTimeout(resolve, STRAGGLERS_MS)),
    );
  });
  const { servers } = scan.state.getState();
  scan.stop();
  timers.forEach(clearTimeout);
  showStatus("");
  return servers;
}

export function nothingFoundHint(): string {
  return privateAddresses().length === 0
    ? "This computer is on no private network. Join the same Wi-Fi or wired network as the companion."
    : "No computer found. Open the desktop companion on the same Wi-Fi. A guest network keeps devices apart, so use the main one.";
}

export function firewallHint({ name, host, port }: DiscoveredServer): string {
  return `${name} was found, but does not answer at ${host}:${port}. Let Homeward through the firewall on that computer.`;
}

export const serverRow = ({ name, os, host, port }: DiscoveredServer) => [name, os, `${host}:${port}`];

export function discover(): Promise<void> {
  return withEngine(async (engine) => {
    const found = await findServers(engine);
    if (found.length === 0) fail(nothingFoundHint());
    for (const server of found) if (!server.reachable) fail(firewallHint(server));
    const servers = found.map(({ id, name, os, host, port }) => ({ id, name, os, host, port }));
    report({ servers }, formatTable(found.map(serverRow)));
  });
}
