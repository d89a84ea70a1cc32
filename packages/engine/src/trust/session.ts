import { createSealer, type DeviceCredentials, type HomewardError, hexToBytes } from "@homeward/protocol";
import { type ClientOptions, createServerClient } from "../client/http-client";
import type { ServerClient } from "../client/server-client";
import { onAbort } from "../lib/abort";
import type { Ports, TransportRequest } from "../ports";
import { connectionError, isConnectionError } from "./reasons";

export type Lane = TransportRequest["lane"];

export interface Unlocks {
  grants(lane: Lane): string[];
  /** The computer wants that folder's PIN in spite of those grants. */
  refused(lockedPath: string, grantsSent: string[]): void;
}

/** The clients of one stretch of being online. Ending it stops every request at once. */
export interface Session extends Record<Lane, ServerClient> {
  /** For the connection's own checks, whose errors it judges itself. */
  status: ServerClient;
  ended: AbortSignal;
  end(): void;
}

interface SessionOptions {
  peer: ClientOptions["peer"];
  credentials: DeviceCredentials;
  unlocks: Unlocks;
  signal: AbortSignal;
  /** A request met an error that speaks of the connection. */
  onTrouble(): void;
}

export function openSession(
  ports: Ports,
  { peer, credentials, unlocks, signal, onTrouble }: SessionOptions,
): Session {
  const life = new AbortController();
  const stopListening = onAbort(signal, () => life.abort());
  const sealer = createSealer(ports.crypto, hexToBytes(credentials.sessionKey));

  function onError(error: HomewardError, grantsSent: string[]): HomewardError {
    if (error.details.lockedPath !== undefined) unlocks.refused(error.details.lockedPath, grantsSent);
    if (isConnectionError(error.code)) onTrouble();
    // Another certificate may only mean that another computer has the address. The check decides.
    return error.code === "identity_changed" ? connectionError("unreachable") : error;
  }

  const clientOn = (lane: Lane, watch?: ClientOptions["onError"]) =>
    createServerClient({
      ports,
      peer,
      lane,
      signal: life.signal,
      session: { token: credentials.token, sealer, grants: () => unlocks.grants(lane) },
      onError: watch,
    });

  return {
    status: clientOn("browse"),
    browse: clientOn("browse", onError),
    bulk: clientOn("bulk", onError),
    ended: life.signal,
    end() {
      stopListening();
      life.abort();
    },
  };
}
