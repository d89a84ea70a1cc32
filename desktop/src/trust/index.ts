import { EventEmitter } from "node:events";
import { bytesToHex, type Crypto } from "@homeward/protocol";
import type { Clock } from "../library/ports";
import { type Devices, openDevices } from "./devices";
import { type Identity, loadIdentity, makeIdentity, saveIdentity } from "./identity";
import { openPairing, type Pairing } from "./pairing";
import type { Storage } from "./storage";

interface TrustEvents {
  /** The code, the devices or the identity may have changed. */
  changed: [];
  removed: [deviceId: string];
  identity: [];
}

export interface Trust {
  identity(): Identity;
  readonly devices: Devices;
  readonly pairing: Pairing;
  readonly events: EventEmitter<TrustEvents>;
  /** A new key and certificate under the same id. Every device must pair again. */
  resetIdentity(): Promise<Identity>;
  close(): void;
}

export interface TrustOptions {
  storage: Storage;
  clock: Clock;
  crypto: Crypto;
  onError(error: unknown): void;
}

export async function openTrust({ storage, clock, crypto, onError }: TrustOptions): Promise<Trust> {
  const events = new EventEmitter<TrustEvents>();
  const changed = () => void events.emit("changed");
  const devices = openDevices({
    storage,
    clock,
    crypto,
    onError,
    onChange(removedIds) {
      for (const id of removedIds) events.emit("removed", id);
      changed();
    },
  });

  /** The devices go first: a crash between the two writes must not leave old keys valid. */
  function adopt(next: Identity): Identity {
    devices.removeAll();
    saveIdentity(storage, next);
    return next;
  }

  let identity = loadIdentity(storage) ?? adopt(await makeIdentity(bytesToHex(crypto.randomBytes(16))));
  const pairing = openPairing({
    storage,
    clock,
    crypto,
    devices,
    channel: () => identity,
    onChange: changed,
  });

  return {
    identity: () => identity,
    devices,
    pairing,
    events,
    async resetIdentity() {
      identity = adopt(await makeIdentity(identity.serverId));
      events.emit("identity");
      pairing.open();
      return identity;
    },
    close: devices.close,
  };
}
