import type { Socket } from "node:net";
import { isLoopbackAddress, isPrivateAddress } from "@homeward/protocol";
import type { Clock } from "../library/ports";
import { rateLimit } from "./rate-limit";

/** A stranger is a connection that has not yet carried a paired device's token. */
export const MAX_STRANGERS = 256;
export const MAX_PER_OWNER = 64;
export const STRANGER_LIFE_MS = 30_000;
/** An address that connects too often waits this long for each handshake, which bounds what it can cost. */
const HANDSHAKE_DELAY_MS = 500;

export function isWelcome(address: string): boolean {
  return isPrivateAddress(address) || isLoopbackAddress(address);
}

interface Connection {
  socket: Socket;
  /** The address of a stranger, or the id of a device. */
  owner: string;
  /** Null once it is no stranger. */
  cancelDeadline: (() => void) | null;
}

export interface Connections {
  /** Takes a fresh, paused connection, and hands it to `serve` unless it is refused. */
  admit(socket: Socket, serve: () => void): void;
  /** Takes the connection itself or the TLS socket over it. */
  recognise(socket: Socket, deviceId: string): void;
  closeAll(): void;
}

const keyOf = (socket: Socket) => `${socket.remoteAddress}:${socket.remotePort}>${socket.localAddress}`;

/** Makes room by closing the oldest connection of whoever holds too many, so a flood displaces only itself. */
export function trackConnections(clock: Clock): Connections {
  const open = new Map<string, Connection>();
  const handshakes = rateLimit(clock, { burst: 100, perSecond: 20 });

  function close(key: string): void {
    open.get(key)?.cancelDeadline?.();
    open.get(key)?.socket.destroy();
    open.delete(key);
  }

  function makeRoom(): void {
    const keysByOwner = new Map<string, string[]>();
    let strangers = 0;
    let greediest: string[] = [];
    for (const [key, { owner, cancelDeadline }] of open) {
      const keys = keysByOwner.get(owner) ?? [];
      keysByOwner.set(owner, keys);
      keys.push(key);
      if (!cancelDeadline) continue;
      strangers += 1;
      if (keys.length > greediest.length) greediest = keys;
    }
    const crowded = [...keysByOwner.values()].find((keys) => keys.length > MAX_PER_OWNER);
    const [oldest] = crowded ?? (strangers > MAX_STRANGERS ? greediest : []);
    if (oldest) close(oldest);
  }

  return {
    admit(socket, serve) {
      const owner = socket.remoteAddress ?? "";
      if (!isWelcome(owner)) return void socket.destroy();
      const key = keyOf(socket);
      close(key);
      open.set(key, { socket, owner, cancelDeadline: clock.after(STRANGER_LIFE_MS, () => close(key)) });
      socket.on("error", () => socket.destroy());
      socket.once("close", () => open.get(key)?.socket === socket && close(key));
      makeRoom();
      if (handshakes(owner)) serve();
      else clock.after(HANDSHAKE_DELAY_MS, () => socket.destroyed || serve());
    },
    recognise(socket, deviceId) {
      const connection = open.get(keyOf(socket));
      if (!connection?.cancelDeadline) return;
      connection.cancelDeadline();
      Object.assign(connection, { owner: deviceId, cancelDeadline: null });
      makeRoom();
    },
    closeAll() {
      for (const key of [...open.keys()]) close(key);
    },
  };
}
