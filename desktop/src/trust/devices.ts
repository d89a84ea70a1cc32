import {
  type Crypto,
  createSealer,
  type DeviceCredentials,
  HomewardError,
  hexBytes,
  hexToBytes,
  type Sealer,
  Sha256,
  sha256Hex,
} from "@homeward/protocol";
import * as z from "zod";
import type { PairedDevice } from "../admin/api";
import type { Clock } from "../library/ports";
import { type Storage, stored } from "./storage";

/** The times of a device's visits and backups are saved at most this long after they change. */
const SAVE_ACTIVITY_MS = 60_000;

const SavedDevice = z.object({
  id: z.string(),
  name: z.string(),
  tokenHash: Sha256,
  sessionKey: hexBytes(32),
  pairedAt: z.number(),
  lastSeenAt: z.number(),
  lastBackupAt: z.number().nullable(),
});
type SavedDevice = z.infer<typeof SavedDevice>;

export interface Devices {
  list(): PairedDevice[];
  add(name: string, credentials: DeviceCredentials): void;
  /** The device that holds this token, which counts as a visit. */
  recognise(token: string): { deviceId: string; sealer: Sealer } | null;
  noteBackup(id: string): void;
  /** Throws `not_found` for an unknown id. */
  remove(id: string): void;
  removeAll(): void;
  /** Saves the activity that is still pending. */
  close(): void;
}

interface DevicesOptions {
  storage: Storage;
  clock: Clock;
  crypto: Crypto;
  onChange(removedIds: string[]): void;
  onError(error: unknown): void;
}

const iso = (time: number) => new Date(time).toISOString();

export function openDevices({ storage, clock, crypto, onChange, onError }: DevicesOptions): Devices {
  const document = stored(storage, "devices.json", z.object({ devices: z.array(SavedDevice) }));
  const hashOf = (token: string) => sha256Hex(crypto, new TextEncoder().encode(token));
  let devices = document.read()?.devices ?? [];
  let cancelSave: (() => void) | null = null;

  function replace(next: SavedDevice[]): void {
    document.write({ devices: next });
    const removed = devices.filter((device) => !next.includes(device));
    devices = next;
    onChange(removed.map(({ id }) => id));
  }

  function saveActivity(): void {
    if (!cancelSave) return;
    cancelSave();
    cancelSave = null;
    try {
      document.write({ devices });
    } catch (error) {
      onError(error);
    }
  }

  function touch(device: SavedDevice, field: "lastSeenAt" | "lastBackupAt"): void {
    device[field] = clock.now();
    cancelSave ??= clock.after(SAVE_ACTIVITY_MS, saveActivity);
  }

  return {
    list: () =>
      devices.map(({ id, name, pairedAt, lastSeenAt, lastBackupAt }) => ({
        id,
        name,
        pairedAt: iso(pairedAt),
        lastSeenAt: iso(lastSeenAt),
        lastBackupAt: lastBackupAt === null ? null : iso(lastBackupAt),
      })),
    add(name, { deviceId, token, sessionKey }) {
      const now = clock.now();
      const times = { pairedAt: now, lastSeenAt: now, lastBackupAt: null };
      replace([...devices, { id: deviceId, name, tokenHash: hashOf(token), sessionKey, ...times }]);
    },
    recognise(token) {
      // Comparing hashes tells a guesser nothing, however long it takes.
      const tokenHash = hashOf(token);
      const device = devices.find((known) => known.tokenHash === tokenHash);
      if (!device) return null;
      touch(device, "lastSeenAt");
      return { deviceId: device.id, sealer: createSealer(crypto, hexToBytes(device.sessionKey)) };
    },
    noteBackup(id) {
      const device = devices.find((known) => known.id === id);
      if (device) touch(device, "lastBackupAt");
    },
    remove(id) {
      const rest = devices.filter((device) => device.id !== id);
      if (rest.length === devices.length)
        throw new HomewardError("not_found", `No paired device has the id ${id}.`);
      replace(rest);
    },
    removeAll: () => replace([]),
    close: saveActivity,
  };
}
