import type { FoundService } from "@homeward/engine";
import { encodeAdvert, PROTOCOL_VERSION, readIdentity } from "@homeward/protocol";
import type { TestCompanion } from "../companion";
import type { DemoPhone } from "./phone";

/** The record that a companion would advertise. On loopback it sends no mDNS, so the demo announces it. */
export async function serviceOf(companion: TestCompanion, phone: DemoPhone): Promise<FoundService> {
  const { name, os } = await companion.admin("overview");
  const id = readIdentity(await phone.ports.transport.probe(companion, 30_000)).serverId ?? "";
  const txt = encodeAdvert({ id, name, os, protocol: PROTOCOL_VERSION, addresses: [] });
  return { instance: id, port: companion.port, addresses: [companion.host], txt };
}
