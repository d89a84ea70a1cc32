import { join } from "node:path";
import { discard } from "@homeward/desktop/buffers";
import { nodeFiles, nodeNetwork, nodeTransport, openSql } from "@homeward/desktop/device/index";
import { createEngine, type Ports, systemClock } from "@homeward/engine";
import { createFakePorts } from "./fakes/ports";

/** An engine with a phone's options on a real disk, clock and transport, in `folder`. It has no photos or mDNS. */
export async function openNodePhone(folder: string) {
  const files = nodeFiles();
  const transport = nodeTransport();
  const sql = openSql(join(folder, "engine.db"));
  const ports: Ports = {
    ...createFakePorts(),
    clock: systemClock,
    files,
    folders: { data: join(folder, "data"), cache: join(folder, "cache") },
    sql,
    transport,
    network: nodeNetwork,
    browser: { browse: () => () => {} },
    discard,
    report: console.error,
  };
  const engine = await createEngine(ports);
  async function close() {
    await engine.close();
    transport.close();
    sql.close();
    await files.close();
  }
  return { engine, ports, close };
}
