import type { Endpoint, Engine, Pairing, PairingState, TrustedServer } from "@homeward/engine";
import {
  DEFAULT_PORT,
  type ErrorCode,
  fingerprintGroups,
  HomewardError,
  PairingCode,
} from "@homeward/protocol";
import { deviceDatabases } from "../../device/open-engine";
import { countOf, formatTable } from "../format";
import { report, say, warn } from "../output";
import { ask } from "../prompts";
import { findServers, firewallHint, nothingFoundHint, serverRow } from "./discover";
import { withEngine } from "./session";

const NEW_CODE = "Run `homeward code` on the computer for a new one.";
const NOT_A_CODE = "A pairing code is exactly 6 digits.";

const REFUSALS: Partial<Record<ErrorCode, string>> = {
  wrong_code: `Too many wrong codes, so that code no longer works. ${NEW_CODE}`,
  code_expired: `That code has expired. ${NEW_CODE}`,
  pairing_closed: "Pairing is closed. Run `homeward code` on the computer to open it.",
  impostor: "The other side could not prove that it knows the code, so it was not paired.",
  identity_changed: "The computer's identity changed while pairing, so it was not paired.",
  unreachable: "The computer stopped answering.",
};

function parseEndpoint(typed: string): Endpoint {
  const [, host, digits] = /^(?:https:\/\/)?([^:/]+)(?::(\d{1,5}))?\/?$/.exec(typed.trim()) ?? [];
  const port = Number(digits ?? DEFAULT_PORT);
  if (!host || port < 1 || port > 65535) {
    throw new HomewardError(
      "bad_request",
      `${typed} is not an address such as 192.168.1.20:${DEFAULT_PORT}.`,
    );
  }
  return { host: host.toLowerCase() === "localhost" ? "127.0.0.1" : host, port };
}

/** A code is shown, and so typed, in groups. */
const parseCode = (typed: string) => PairingCode.safeParse(typed.replace(/[\s-]/g, "")).data;

async function chooseServer(engine: Engine): Promise<Endpoint> {
  const servers = await findServers(engine);
  if (servers.length === 0) throw new HomewardError("unreachable", nothingFoundHint());
  let [chosen] = servers;
  if (servers.length > 1) {
    say(...formatTable(servers.map((server, index) => [`${index + 1}.`, ...serverRow(server)])));
    chosen = servers[Number(await ask("Pair with which one?")) - 1];
  }
  if (!chosen)
    throw new HomewardError(
      "bad_request",
      "Several computers answered. Name one: `homeward pair HOST:PORT`.",
    );
  if (!chosen.reachable) throw new HomewardError("unreachable", firewallHint(chosen));
  return chosen;
}

function refusalOf(state: PairingState): HomewardError {
  const code = ("error" in state && state.error) || "internal";
  if (state.step === "awaiting_code" && code === "wrong_code") {
    return new HomewardError(code, `Wrong code. ${countOf(state.attemptsLeft, "attempt")} left.`);
  }
  return new HomewardError(code, REFUSALS[code] ?? `Pairing failed (${code}).`);
}

async function enterCode(pairing: Pairing, given: string | undefined): Promise<TrustedServer> {
  for (;;) {
    const typed = given ?? (await ask("The 6-digit code shown on that computer:"));
    if (!typed) throw new HomewardError("cancelled", "Not paired. Type the code, or pass it with --code.");
    const code = parseCode(typed);
    if (!code) {
      warn(NOT_A_CODE);
      continue;
    }
    const state = await pairing.submit(code);
    if (state.step === "paired") return state.server;
    if (given || state.step === "blocked") throw refusalOf(state);
    warn(refusalOf(state).message);
  }
}

export function pair(address: string | undefined, { code }: { code?: string }): Promise<void> {
  const endpoint = address === undefined ? null : parseEndpoint(address);
  if (code !== undefined && !parseCode(code)) throw new HomewardError("bad_request", NOT_A_CODE);
  return withEngine(async (engine) => {
    const pairing = await engine.trust.beginPairing(endpoint ?? (await chooseServer(engine)));
    const { name, host, port, fingerprint } = pairing.server;
    say(
      `Pairing with ${name} (${host}:${port}), whose fingerprint is`,
      fingerprintGroups(fingerprint).join(" "),
    );
    // Connected, the engine tells the computer that was paired until now to drop this device's old key.
    await engine.trust.check();
    const server = await enterCode(pairing, code);
    deviceDatabases().clear();
    report({ paired: true, server }, `Paired with ${name}.`);
  });
}
