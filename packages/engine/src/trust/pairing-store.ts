import { type DeviceCredentials, Os } from "@homeward/protocol";
import * as z from "zod";
import type { TrustedServer } from "../api";
import type { Ports } from "../ports";

const RECORD_KEY = "server.v1";
const CREDENTIALS_KEY = "credentials.v1";

export type Distrust = "identity_changed" | "device_removed";

export interface PairingRecord {
  server: TrustedServer;
  /** Lasts until the pinned computer accepts this device again. */
  distrust: Distrust | null;
}

const StoredRecord = z.object({
  server: z.object({
    id: z.string(),
    name: z.string(),
    os: Os,
    host: z.string(),
    port: z.int(),
    fingerprint: z.string(),
    pairedAt: z.number(),
    lastSeenAt: z.number(),
  }),
  distrust: z.enum(["identity_changed", "device_removed"]).nullable(),
});
const StoredCredentials = z.object({ deviceId: z.string(), token: z.string(), sessionKey: z.string() });

/** The record says whether a computer is paired: iOS keeps secrets across a reinstall. */
export function pairingStore({ preferences, secrets }: Ports) {
  async function record(): Promise<PairingRecord | null> {
    const stored = await preferences.get(RECORD_KEY);
    return stored ? StoredRecord.parse(JSON.parse(stored)) : null;
  }

  return {
    record,
    async credentials(): Promise<DeviceCredentials | null> {
      const stored = await secrets.get(CREDENTIALS_KEY);
      return stored ? StoredCredentials.parse(JSON.parse(stored)) : null;
    },
    async create(paired: PairingRecord, credentials: DeviceCredentials) {
      await secrets.set(CREDENTIALS_KEY, JSON.stringify(credentials));
      await preferences.set(RECORD_KEY, JSON.stringify(paired));
    },
    /** Does nothing if another command has forgotten or replaced that pairing meanwhile. */
    async update(paired: PairingRecord) {
      if ((await record())?.server.pairedAt !== paired.server.pairedAt) return;
      await preferences.set(RECORD_KEY, JSON.stringify(paired));
    },
    async remove() {
      await preferences.remove(RECORD_KEY);
      await secrets.remove(CREDENTIALS_KEY);
    },
  };
}
