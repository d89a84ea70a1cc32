import {
  answerPairing,
  type ErrorCode,
  HomewardError,
  PAIRING_ATTEMPTS,
  PairingCode,
  PROTOCOL_VERSION,
  parse,
} from "@homeward/protocol";
import { createStore } from "zustand/vanilla";
import type { Pairing, PairingState } from "../api";
import { createServerClient } from "../client/http-client";
import type { Base } from "../core";
import type { Endpoint } from "../ports";
import type { Connection } from "./connection";
import type { Finder } from "./finder";

const BLOCKING: ErrorCode[] = ["pairing_closed", "impostor", "identity_changed"];
const MAX_DEVICE_NAME_CHARACTERS = 50;

export async function beginPairing(
  { ports, closing }: Base,
  finder: Finder,
  connection: Connection,
  { host, port }: Endpoint,
): Promise<Pairing> {
  const { serverId, fingerprint } = await finder.identify({ host, port });
  if (!serverId) throw new HomewardError("unreachable", `${host}:${port} is not a Homeward companion.`);
  const known = connection.state.getState();
  if (
    known.status !== "unpaired" &&
    known.server.id === serverId &&
    known.server.fingerprint !== fingerprint
  ) {
    throw new HomewardError(
      "identity_changed",
      "This computer's identity has changed. Forget it, then pair again.",
    );
  }

  const peer = { host, port, fingerprint };
  const client = createServerClient({ ports, peer, lane: "browse", signal: closing });
  const { name, os, protocol } = await client.call("hello", {});
  if (protocol !== PROTOCOL_VERSION) {
    const versions = `version ${protocol}, and this device version ${PROTOCOL_VERSION}`;
    throw new HomewardError(
      "unsupported_protocol",
      `The computer speaks protocol ${versions}. Update the older one.`,
    );
  }

  const server = { id: serverId, name, os, ...peer };
  const deviceName = [...ports.deviceName].slice(0, MAX_DEVICE_NAME_CHARACTERS).join("") || "?";
  const state = createStore<PairingState>(() => ({
    step: "awaiting_code",
    attemptsLeft: PAIRING_ATTEMPTS,
    error: null,
  }));

  async function attempt(code: string, attemptsBefore: number): Promise<PairingState> {
    try {
      parse(PairingCode, code);
      await finder.assertContactable(peer);
      const offer = await client.call("startPairing", {});
      const answer = answerPairing(
        ports.crypto,
        code,
        { serverId: server.id, fingerprint },
        offer,
        deviceName,
      );
      const credentials = answer.confirm(await client.call("pair", answer.request));
      const now = ports.clock.now();
      const trusted = { ...server, pairedAt: now, lastSeenAt: now };
      await connection.adopt(trusted, credentials);
      return { step: "paired", server: trusted };
    } catch (thrown) {
      const { code: error, details } = HomewardError.from(thrown);
      const attemptsLeft =
        error === "wrong_code"
          ? Math.min(attemptsBefore - 1, details.attemptsLeft ?? Infinity)
          : attemptsBefore;
      if (attemptsLeft <= 0 || BLOCKING.includes(error)) return { step: "blocked", error };
      return { step: "awaiting_code", attemptsLeft, error };
    }
  }

  return {
    server,
    state,
    async submit(code) {
      const before = state.getState();
      if (before.step !== "awaiting_code") return before;
      state.setState({ step: "checking" }, true);
      state.setState(await attempt(code, before.attemptsLeft), true);
      return state.getState();
    },
  };
}
