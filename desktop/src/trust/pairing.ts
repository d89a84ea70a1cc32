import {
  bytesToHex,
  Count,
  type Crypto,
  HomewardError,
  type OpenOffer,
  offerPairing,
  PAIRING_ATTEMPTS,
  PAIRING_ATTEMPTS_BEFORE_CLOSING,
  PAIRING_CODE_TTL_MS,
  type PairingChannel,
  type PairingOffer,
  type PairReply,
  type PairRequest,
} from "@homeward/protocol";
import * as z from "zod";
import type { PairingState, ShownCode } from "../admin/api";
import type { Clock } from "../library/ports";
import type { Devices } from "./devices";
import { type Storage, stored } from "./storage";

const MAX_SESSIONS = 64;

interface Code {
  digits: string;
  expiresAt: number;
  guesses: number;
  /** Offers that have not been answered, oldest first. */
  sessions: Map<string, OpenOffer>;
}

export interface Pairing {
  /** While no device is paired, a code that has run out is followed by a fresh one. */
  state(): PairingState;
  /** The owner's wish: a new code, also after too many guesses. */
  open(): ShownCode;
  start(): PairingOffer;
  /** One guess. It uses up the session, right or wrong. */
  finish(request: PairRequest): PairReply;
}

interface PairingOptions {
  storage: Storage;
  clock: Clock;
  crypto: Crypto;
  devices: Devices;
  channel(): PairingChannel;
  onChange(): void;
}

const ASK_FOR_CODE = "Choose New code on the computer, or run `homeward code` there.";
const lockedOut = () =>
  new HomewardError("pairing_closed", `Too many wrong codes closed pairing. ${ASK_FOR_CODE}`);

export function openPairing({ storage, clock, crypto, devices, channel, onChange }: PairingOptions): Pairing {
  const document = stored(storage, "pairing.json", z.object({ guesses: Count }));
  /** Since the owner last opened pairing, or a device paired. */
  let guesses = document.read()?.guesses ?? 0;
  let code: Code | null = null;

  const isLockedOut = () => guesses >= PAIRING_ATTEMPTS_BEFORE_CLOSING;
  const shown = ({ digits, expiresAt }: Code) => ({
    code: digits,
    expiresAt: new Date(expiresAt).toISOString(),
  });

  function saveGuesses(count: number): void {
    document.write({ guesses: count });
    guesses = count;
  }

  function freshCode(): Code {
    // 48 random bits leave no bias that matters in 6 digits.
    const digits = String(Number.parseInt(bytesToHex(crypto.randomBytes(6)), 16) % 1e6).padStart(6, "0");
    if (digits === code?.digits) return freshCode();
    return { digits, expiresAt: clock.now() + PAIRING_CODE_TTL_MS, guesses: 0, sessions: new Map() };
  }

  function liveCode(): Code | null {
    if (isLockedOut()) return null;
    if (code && clock.now() < code.expiresAt) return code;
    if (devices.list().length > 0) return null;
    code = freshCode();
    return code;
  }

  function requireCode(): Code {
    const live = liveCode();
    if (live) return live;
    if (isLockedOut()) throw lockedOut();
    if (code) throw new HomewardError("code_expired", `The code has expired. ${ASK_FOR_CODE}`);
    throw new HomewardError("pairing_closed", `The computer is not showing a code. ${ASK_FOR_CODE}`);
  }

  function refuse(guessed: Code): HomewardError {
    const attemptsLeft = PAIRING_ATTEMPTS - guessed.guesses;
    if (attemptsLeft === 0) code = freshCode();
    onChange();
    if (isLockedOut()) return lockedOut();
    const advice = attemptsLeft === 0 ? " The computer now shows a new one." : "";
    return new HomewardError("wrong_code", `That is not the code.${advice}`, { attemptsLeft });
  }

  return {
    state() {
      const live = liveCode();
      if (live) return { kind: "open", ...shown(live) };
      return { kind: isLockedOut() ? "lockedOut" : "idle" };
    },
    open() {
      if (guesses > 0) saveGuesses(0);
      code = freshCode();
      onChange();
      return shown(code);
    },
    start() {
      const { digits, sessions } = requireCode();
      const session = offerPairing(crypto, digits, channel());
      const [oldest] = sessions.keys();
      if (oldest && sessions.size >= MAX_SESSIONS) sessions.delete(oldest);
      sessions.set(session.offer.sessionId, session);
      return session.offer;
    },
    finish(request) {
      const guessed = requireCode();
      const session = guessed.sessions.get(request.sessionId);
      if (!session)
        throw new HomewardError("code_expired", "That attempt has ended. Enter the code that is shown now.");
      guessed.sessions.delete(request.sessionId);
      // Saved first, so that crashing the companion never buys a free guess.
      saveGuesses(guesses + 1);
      guessed.guesses += 1;
      const proved = session.check(request);
      if (!proved) throw refuse(guessed);
      code = null;
      saveGuesses(0);
      devices.add(request.deviceName, proved.credentials);
      return proved.reply;
    },
  };
}
