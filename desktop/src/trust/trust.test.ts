import { X509Certificate } from "node:crypto";
import { answerPairing, PAIRING_CODE_TTL_MS, readIdentity } from "@homeward/protocol";
import { FakeClock } from "@homeward/testkit/fakes/clock";
import { beforeEach, describe, expect, it } from "vitest";
import { nodeCrypto } from "../node-crypto";
import { openTrust } from "./index";

let texts;
let failingWrites;
let clock;
let trust;

async function restart() {
  const storage = {
    locate: (name) => name,
    read: (name) => texts.get(name) ?? null,
    write(name, text) {
      if (failingWrites) throw new Error("disk full");
      texts.set(name, text);
    },
  };
  trust = await openTrust({ storage, clock, crypto: nodeCrypto, onError: () => {} });
}

const shownCode = () => trust.pairing.state().code;
const wrongCode = () => (shownCode() === "000000" ? "000001" : "000000");
const answer = (code, channel = trust.identity()) =>
  answerPairing(nodeCrypto, code, channel, trust.pairing.start(), "Phone");

function pair(code = shownCode()) {
  const { request, confirm } = answer(code);
  return confirm(trust.pairing.finish(request));
}

function refusal(act) {
  try {
    act();
  } catch (error) {
    return { code: error.code, ...error.details };
  }
  throw new Error("It was not refused.");
}

beforeEach(async () => {
  [texts, failingWrites, clock] = [new Map(), false, new FakeClock()];
  await restart();
});

describe("identity", () => {
  it("names the server's id in a certificate for servers, and survives a restart", async () => {
    const { serverId, fingerprint, certificate } = trust.identity();
    const parsed = new X509Certificate(certificate);
    expect(readIdentity(parsed.raw)).toEqual({ serverId, fingerprint });
    expect(parsed.keyUsage).toEqual(["1.3.6.1.5.5.7.3.1"]);
    expect(parsed.verify(parsed.publicKey)).toBe(true);
    await restart();
    expect(trust.identity().fingerprint).toBe(fingerprint);
  });

  it("keeps the id and no device when it is regenerated", async () => {
    const before = trust.identity();
    const { token } = pair();
    await trust.resetIdentity();
    await restart();
    expect(trust.identity().serverId).toBe(before.serverId);
    expect(trust.identity().fingerprint).not.toBe(before.fingerprint);
    expect(trust.devices.recognise(token)).toBeNull();
  });

  it.each([
    ["{", /identity.json is damaged/],
    ['{"version":2}', /newer Homeward/],
  ])("refuses to replace the file %s", async (text, message) => {
    texts.set("identity.json", text);
    await expect(restart()).rejects.toThrow(message);
    expect(texts.get("identity.json")).toBe(text);
  });
});

describe("pairing", () => {
  it("pairs one device with a code, and then closes", () => {
    const code = shownCode();
    const second = answer(code);
    const { token, deviceId } = pair(code);
    expect(trust.devices.recognise(token).deviceId).toBe(deviceId);
    expect(refusal(() => trust.pairing.finish(second.request)).code).toBe("pairing_closed");
    expect(trust.pairing.state()).toEqual({ kind: "idle" });
  });

  it("fails with the right code over another certificate", () => {
    const { request } = answer(shownCode(), { ...trust.identity(), fingerprint: "ab".repeat(32) });
    expect(refusal(() => trust.pairing.finish(request)).code).toBe("wrong_code");
  });

  it("renews an expired code only while no device is paired", async () => {
    const first = shownCode();
    await clock.advance(PAIRING_CODE_TTL_MS);
    expect(shownCode()).not.toBe(first);
    pair();
    const late = answer(trust.pairing.open().code);
    await clock.advance(PAIRING_CODE_TTL_MS);
    expect(refusal(() => trust.pairing.finish(late.request)).code).toBe("code_expired");
    expect(trust.pairing.state()).toEqual({ kind: "idle" });
  });

  it("replaces the code after five wrong guesses, with the sessions made for it", () => {
    const first = shownCode();
    const waiting = answer(first);
    const left = [1, 2, 3, 4, 5].map(() => refusal(() => pair(wrongCode())).attemptsLeft);
    expect(left).toEqual([4, 3, 2, 1, 0]);
    expect(shownCode()).not.toBe(first);
    expect(refusal(() => trust.pairing.finish(waiting.request)).code).toBe("code_expired");
    expect(pair().deviceId).toBeDefined();
  });

  it("closes after twenty, across restarts and time, until the owner opens it", async () => {
    for (let guess = 1; guess <= 20; guess++) {
      expect(refusal(() => pair(wrongCode())).code).toBe(guess < 20 ? "wrong_code" : "pairing_closed");
      await restart();
    }
    await clock.advance(10 * PAIRING_CODE_TTL_MS);
    expect(trust.pairing.state()).toEqual({ kind: "lockedOut" });
    expect(refusal(trust.pairing.start).code).toBe("pairing_closed");
    expect(pair(trust.pairing.open().code).deviceId).toBeDefined();
  });

  it("checks no guess that it could not save", () => {
    failingWrites = true;
    expect(() => pair(wrongCode())).toThrow("disk full");
    expect(() => pair()).toThrow("disk full");
    expect(trust.devices.list()).toEqual([]);
  });

  it("takes one guess a session", () => {
    const offer = trust.pairing.start();
    const guess = (code) =>
      trust.pairing.finish(answerPairing(nodeCrypto, code, trust.identity(), offer, "Phone").request);
    expect(refusal(() => guess(wrongCode())).code).toBe("wrong_code");
    expect(refusal(() => guess(shownCode())).code).toBe("code_expired");
  });

  it("keeps only the latest sessions", () => {
    const oldest = answer(shownCode());
    for (let count = 0; count < 64; count++) trust.pairing.start();
    expect(refusal(() => trust.pairing.finish(oldest.request)).code).toBe("code_expired");
  });
});

describe("devices", () => {
  it("gives each its own key, stores no token, and removes one alone", async () => {
    const [first, second] = [pair(), pair(trust.pairing.open().code)];
    const sealed = await trust.devices.recognise(first.token).sealer.seal(0, Uint8Array.of(1));
    await expect(trust.devices.recognise(second.token).sealer.open(0, sealed)).rejects.toThrow("integrity");
    expect([...texts.values()].join()).not.toContain(first.token);

    trust.devices.remove(first.deviceId);
    await restart();
    expect(trust.devices.recognise(first.token)).toBeNull();
    expect(trust.devices.recognise(second.token).deviceId).toBe(second.deviceId);
    expect(refusal(() => trust.devices.remove(first.deviceId)).code).toBe("not_found");
  });

  it("saves the time of the last backup within a minute", async () => {
    trust.devices.noteBackup(pair().deviceId);
    const time = new Date(clock.now()).toISOString();
    await clock.advance(60_000);
    await restart();
    expect(trust.devices.list()[0].lastBackupAt).toBe(time);
  });
});
