import * as crypto from "node:crypto";
import { readFileSync } from "node:fs";
import { needs, samplesFolder } from "@homeward/testkit/needs";
import { describe, expect, test } from "vitest";
import { generator, intermediateKey, scalar, sharedPoint } from "./cpace";
import {
  answerPairing,
  bytesToHex,
  certificateName,
  fingerprintGroups,
  hexToBytes,
  offerPairing,
  readIdentity,
} from "./index";

describe.runIf(needs("the CPace test vectors", { samples: true }))(
  "CPace against the draft's vectors",
  () => {
    const load = (group) =>
      JSON.parse(readFileSync(`${samplesFolder}/cpace-ristretto255.json`, "utf8"))[group];
    const hex = (bytes) => bytesToHex(bytes).toUpperCase();

    test("gives the generator, both public keys, the shared point and the key", () => {
      const vector = load("G_Coffee25519");
      const bytes = (name) => hexToBytes(vector[name]);
      const point = generator(bytes("PRS"), bytes("CI"), bytes("sid"));
      expect(hex(point.toBytes())).toBe(vector.g);
      expect(hex(point.multiply(scalar(bytes("ya"))).toBytes())).toBe(vector.Ya);
      expect(hex(point.multiply(scalar(bytes("yb"))).toBytes())).toBe(vector.Yb);
      expect(hex(sharedPoint(scalar(bytes("ya")), bytes("Yb")))).toBe(vector.K);
      const first = { publicKey: bytes("Ya"), associatedData: bytes("ADa") };
      const second = { publicKey: bytes("Yb"), associatedData: bytes("ADb") };
      expect(hex(intermediateKey(bytes("sid"), bytes("K"), first, second))).toBe(vector.ISK_IR);
    });

    test("refuses the invalid points", () => {
      const points = load("G_Coffee25519_points");
      const secret = scalar(hexToBytes(points.Valid.s));
      expect(hex(sharedPoint(secret, hexToBytes(points.Valid.X)))).toBe(
        points.Valid["G.scalar_mult_vfy(s,X)"],
      );
      expect(sharedPoint(secret, hexToBytes(points["Invalid Y1"]))).toBeNull();
      expect(sharedPoint(secret, hexToBytes(points["Invalid Y2"]))).toBeNull();
    });
  },
);

describe("pairing", () => {
  const channel = { serverId: "a".repeat(32), fingerprint: "b".repeat(64) };
  function exchange({ code = "123456", seen = channel } = {}) {
    const companion = offerPairing(crypto, "123456", channel);
    return { companion, phone: answerPairing(crypto, code, seen, companion.offer, "Phone") };
  }

  test("both sides get the same credentials, and no secret crosses the wire", () => {
    const { companion, phone } = exchange();
    const { reply, credentials } = companion.check(phone.request);
    expect(phone.confirm(reply)).toEqual(credentials);
    expect(credentials.token).not.toBe(credentials.sessionKey);
    const wire = JSON.stringify([companion.offer, phone.request, reply]);
    for (const secret of [credentials.token, credentials.sessionKey, '"123456"'])
      expect(wire).not.toContain(secret);
  });

  test.each([
    ["a wrong code", { code: "123457" }],
    ["a relay's certificate", { seen: { ...channel, fingerprint: "c".repeat(64) } }],
    ["another server's id", { seen: { ...channel, serverId: "c".repeat(32) } }],
  ])("%s is refused", (_, difference) => {
    const { companion, phone } = exchange(difference);
    expect(companion.check(phone.request)).toBeNull();
  });

  test("a changed device name and the identity point are refused", () => {
    const { companion, phone } = exchange();
    expect(companion.check({ ...phone.request, deviceName: "Other" })).toBeNull();
    expect(companion.check({ ...phone.request, publicKey: "0".repeat(64) })).toBeNull();
  });

  test("the phone takes no credentials from a companion that only echoes its proof", () => {
    const { companion, phone } = exchange();
    const echo = {
      publicKey: companion.offer.publicKey,
      fingerprint: channel.fingerprint,
      proof: phone.request.proof,
    };
    expect(() => phone.confirm(echo)).toThrow(expect.objectContaining({ code: "impostor" }));
  });
});

test("a certificate gives its fingerprint and the id that it claims", () => {
  const der = Buffer.concat([
    Buffer.of(0x30, 0x82),
    Buffer.from(certificateName("ab".repeat(16))),
    Buffer.of(0xff),
  ]);
  const fingerprint = crypto.createHash("sha256").update(der).digest("hex");
  expect(readIdentity(der)).toEqual({ fingerprint, serverId: "ab".repeat(16) });
  expect(readIdentity(Buffer.from("a printer")).serverId).toBeNull();
  expect(fingerprintGroups("0123abcd")).toEqual(["0123", "ABCD"]);
});
