// One suite for the companion and its stand-in, so that what unit tests assume is what really happens.
import { randomBytes } from "node:crypto";
import { nodeTransport } from "@homeward/desktop/device/transport";
import { systemClock } from "@homeward/engine";
import { answerPairing, CHUNK_BYTES, createSealer, hexToBytes, readIdentity } from "@homeward/protocol";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createServerClient } from "../../engine/src/client/http-client";
import { bytesOf, hashOf, seededBytes, testCrypto } from "./bytes";
import { startTestCompanion } from "./companion";
import { StandIn } from "./stand-in/stand-in";

const SUBJECTS = {
  async "the stand-in"() {
    const server = new StandIn(systemClock);
    return {
      transport: server,
      endpoint: server.endpoint,
      newCode: async () => server.code,
      resetIdentity: async () => server.changeFingerprint(),
      close: async () => {},
    };
  },
  async "the companion"() {
    const companion = await startTestCompanion();
    const transport = nodeTransport();
    return {
      transport,
      endpoint: { host: "127.0.0.1", port: companion.port },
      newCode: companion.code,
      resetIdentity: companion.resetIdentity,
      async close() {
        transport.close();
        await companion.close();
      },
    };
  },
};

const newId = () => randomBytes(16).toString("hex");
const refusal = (code, details = {}) => ({ code, details });
const facts = { takenAt: "2025-12-30T23:04:00", width: 4, height: 3, durationSec: null };
const toBackup = (name, more = {}) => ({ kind: "backup", name, role: "original", ...facts, ...more });
const toFolder = (folder, name, onClash = "keepBoth") => ({
  kind: "file",
  folder,
  name,
  onClash,
  modifiedAt: "2019-03-04T05:06:07.000Z",
});
const uploadOf = (bytes, target) => ({ sha256: hashOf(bytes), sizeBytes: bytes.length, target });

describe.each(Object.entries(SUBJECTS))("%s", (_, start) => {
  let subject;
  let identity;
  let credentials;
  let client;
  let grants = [];

  const connect = (given?) =>
    createServerClient({
      ports: subject,
      peer: { ...subject.endpoint, fingerprint: identity.fingerprint },
      lane: "bulk",
      signal: new AbortController().signal,
      session: given && {
        token: given.token,
        sealer: createSealer(testCrypto, hexToBytes(given.sessionKey)),
        grants: () => grants,
      },
    });

  async function pair(code) {
    const offer = await connect().call("startPairing", {});
    const answer = answerPairing(testCrypto, code, identity, offer, "Contract phone");
    return answer.confirm(await connect().call("pair", answer.request));
  }

  async function send(content, target) {
    const bytes = bytesOf(content);
    return (await client.uploadBatch([{ meta: uploadOf(bytes, target), bytes }]))[0];
  }

  const names = async (path) => (await client.call("listFiles", { path })).entries.map(({ name }) => name);
  const stateOf = (content) => client.headBlob(hashOf(content));

  beforeAll(async () => {
    subject = await start();
    identity = readIdentity(await subject.transport.probe(subject.endpoint, 10_000));
    credentials = await pair(await subject.newCode());
    client = connect(credentials);
  });
  afterAll(() => subject.close());

  it("tells an unpaired client who it is, and nothing more", async () => {
    expect(await connect().call("hello", {})).toMatchObject({ id: identity.serverId, protocol: 1 });
    await expect(connect().call("listFiles", {})).rejects.toMatchObject(refusal("device_removed"));
  });

  it("counts wrong codes down, then replaces the code", async () => {
    const code = await subject.newCode();
    const wrong = code === "000000" ? "000001" : "000000";
    for (const attemptsLeft of [4, 3, 2, 1, 0]) {
      await expect(pair(wrong)).rejects.toMatchObject({
        status: 403,
        ...refusal("wrong_code", { attemptsLeft }),
      });
    }
    await expect(pair(code)).rejects.toMatchObject(refusal("wrong_code"));
  });

  it("resumes a transfer from its confirmed chunks, and gives the same bytes back", async () => {
    const bytes = seededBytes(2 * CHUNK_BYTES + 1);
    const chunk = (index) => bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    const id = newId();
    const upload = { direction: "up", ...uploadOf(bytes, toFolder("Large", "big.bin")) };
    expect(await client.call("openTransfer", upload, { id })).toMatchObject({
      lastConfirmedChunk: -1,
      placement: null,
    });
    await client.putChunk(id, 0, chunk(0));
    await client.putChunk(id, 2, chunk(2));

    const progress = { lastConfirmedChunk: 0, alsoConfirmed: [2] };
    expect(await client.call("getTransfer", {}, { id })).toMatchObject(progress);
    expect(await client.call("openTransfer", upload, { id })).toMatchObject(progress);
    await expect(client.call("completeTransfer", {}, { id })).rejects.toMatchObject(
      refusal("transfer_incomplete"),
    );
    await expect(client.putChunk(id, 3, chunk(2))).rejects.toMatchObject(refusal("chunk_out_of_range"));
    expect(await stateOf(bytes)).toBe("absent");

    await client.putChunk(id, 1, chunk(1));
    expect(await client.call("completeTransfer", {}, { id })).toEqual({
      outcome: "stored",
      path: "Large/big.bin",
    });
    expect(await stateOf(bytes)).toBe("held");

    const down = newId();
    await client.call(
      "openTransfer",
      { direction: "down", path: "Large/big.bin", sha256: hashOf(bytes) },
      { id: down },
    );
    const chunks = await Promise.all([0, 1, 2].map((index) => client.getChunk(down, index)));
    expect(hashOf(Buffer.concat(chunks))).toBe(hashOf(bytes));
  });

  it("stores neither a chunk under another key nor a file with another hash", async () => {
    const id = newId();
    await client.call(
      "openTransfer",
      { direction: "up", ...uploadOf(bytesOf("right"), toFolder("", "x.txt")) },
      { id },
    );
    const otherKey = connect({ ...credentials, sessionKey: "00".repeat(32) });
    await expect(otherKey.putChunk(id, 0, bytesOf("right"))).rejects.toMatchObject(refusal("chunk_corrupt"));
    await client.putChunk(id, 0, bytesOf("wrong"));
    await expect(client.call("completeTransfer", {}, { id })).rejects.toMatchObject(refusal("hash_mismatch"));
    expect(await names("")).not.toContain("x.txt");
    await expect(client.call("getTransfer", {}, { id: newId() })).rejects.toMatchObject(
      refusal("unknown_transfer"),
    );
  });

  it("files a backup by its day, once, with its parts as one item", async () => {
    const { cursor } = await client.call("listMedia", {});
    const path = "Photos/2025/12/IMG_1.HEIC";
    const motion = toBackup("other.MOV", { role: "motion", original: hashOf("still") });
    expect(await send("motion", motion)).toMatchObject({ error: { code: "original_missing" } });
    expect(await send("still", toBackup("IMG_1.HEIC"))).toEqual({ outcome: "stored", path });
    expect(await send("still", toBackup("IMG_2.HEIC"))).toMatchObject({ outcome: "held" });
    expect(await send("motion", motion)).toEqual({ outcome: "stored", path: "Photos/2025/12/IMG_1.MOV" });

    const page = await client.call("listMedia", { since: cursor });
    expect(page.items).toMatchObject([{ path, ...facts, parts: [{ role: "original" }, { role: "motion" }] }]);
    expect((await client.call("listMedia", { since: page.cursor })).items).toEqual([]);
    expect(await client.call("verify", { hashes: [hashOf("still"), hashOf("never")] })).toEqual({
      states: ["held", "absent"],
    });
  });

  it("keeps a deleted photo deleted until it is revived", async () => {
    const { path } = await send("regret", toBackup("IMG_3.JPG"));
    const before = await client.call("listMedia", {});
    await client.call("deleteEntry", { path });
    const { removed } = await client.call("listMedia", { since: before.cursor });
    expect(removed).toEqual([before.items.find((item) => item.path === path).id]);
    expect((await client.call("blobChanges", { since: before.cursor })).prefixes).toContain(
      hashOf("regret").slice(0, 8),
    );
    expect(await stateOf("regret")).toBe("deleted");
    expect(await send("regret", toBackup("IMG_3.JPG"))).toMatchObject({ outcome: "deleted" });

    await client.call("revive", { hashes: [hashOf("regret")] });
    expect(await client.call("lookUp", { hashes: [hashOf("regret")] })).toEqual({ states: ["absent"] });
    expect(await send("regret", toBackup("IMG_3.JPG"))).toMatchObject({ outcome: "stored" });
  });

  it("keeps both files of a clash, copies held content, and restores from the trash", async () => {
    await send("one", toFolder("Clash", "a.txt"));
    expect(await send("two", toFolder("Clash", "A.txt"))).toEqual({
      outcome: "stored",
      path: "Clash/A (2).txt",
    });
    expect(await send("two", toFolder("Clash", "A.txt"))).toMatchObject({ outcome: "held" });
    const files = ["one", "unknown"].map((text) => uploadOf(bytesOf(text), toFolder("Clash", "b:c.txt")));
    expect((await client.call("copyBatch", { files })).results).toMatchObject([
      { outcome: "stored", path: "Clash/b_c.txt" },
      { error: { code: "not_found" } },
    ]);

    const { id } = await client.call("deleteEntry", { path: "Clash/a.txt" });
    expect(await names("Clash")).toEqual(["A (2).txt", "b_c.txt"]);
    expect(await client.call("restore", { id })).toMatchObject({ path: "Clash/a.txt" });
    const fetched = await client.downloadBatch(
      ["one", "two"].map((text) => ({ path: "Clash/a.txt", sha256: hashOf(text) })),
    );
    expect(hashOf(fetched[0].bytes)).toBe(hashOf("one"));
    expect(fetched[1].meta).toMatchObject({ error: { code: "content_changed" } });
  });

  it("holds the rules for folder names and moves", async () => {
    const create = (parent, name) => client.call("createFolder", { parent, name });
    await create("", "Trips");
    await create("Trips", "Rome");
    await send("ticket", toFolder("Trips", "a ticket.pdf"));
    expect(await names("Trips")).toEqual(["Rome", "a ticket.pdf"]);
    await expect(create("", "trips")).rejects.toMatchObject(refusal("name_taken"));
    await expect(create("", "a?b")).rejects.toMatchObject(refusal("invalid_name"));
    await expect(names("Trips/..")).rejects.toMatchObject(refusal("invalid_path"));
    await expect(names("Nowhere")).rejects.toMatchObject(refusal("not_found"));

    const change = (input) => client.call("changeEntry", input);
    await expect(change({ path: "Trips", folder: "Trips/Rome" })).rejects.toMatchObject(
      refusal("invalid_move"),
    );
    await change({ path: "Trips/a ticket.pdf", folder: "Trips/Rome" });
    expect(await change({ path: "Trips/Rome", name: "ROME", color: "#EF4444" })).toMatchObject({
      path: "Trips/ROME",
      color: "#EF4444",
    });
    expect(await names("Trips/ROME")).toEqual(["a ticket.pdf"]);
  });

  it("hides a locked folder on every route until its PIN is given", async () => {
    const path = "Outer/Private";
    await send("secret", toFolder(path, "secret.jpg"));
    await client.call("setPin", { path, pin: "1234" });
    const locked = refusal("folder_locked", { lockedPath: path });
    await expect(names(path)).rejects.toMatchObject(locked);
    await expect(client.call("deleteEntry", { path: "Outer" })).rejects.toMatchObject(locked);
    expect((await client.call("status", {})).lockedPaths).toEqual([path]);
    expect((await client.call("listMedia", {})).items.map((item) => item.path)).not.toContain(
      `${path}/secret.jpg`,
    );
    expect((await client.thumbnails([hashOf("secret")], "thumbnail"))[0].meta.state).toBe("none");
    expect(await send("secret", toBackup("secret.jpg"))).toEqual({ outcome: "held", path: null });

    const { grant } = await client.call("unlock", { path, pin: "1234" });
    grants = [grant];
    expect(await names(path)).toEqual(["secret.jpg"]);
    expect((await client.call("search", { q: "secret" })).entries).toEqual([]);
    await client.call("endUnlock", { grant });
    await expect(names(path)).rejects.toMatchObject(locked);
  });

  it("takes no PIN for five minutes after five wrong ones", async () => {
    await client.call("createFolder", { parent: "", name: "Vault" });
    await client.call("setPin", { path: "Vault", pin: "1234" });
    const unlock = (pin) => client.call("unlock", { path: "Vault", pin });
    for (const attemptsLeft of [4, 3, 2, 1]) {
      await expect(unlock("0000")).rejects.toMatchObject(refusal("wrong_pin", { attemptsLeft }));
    }
    const lockedOut = { status: 423, ...refusal("too_many_pins", { lockedUntil: expect.any(String) }) };
    await expect(unlock("0000")).rejects.toMatchObject(lockedOut);
    await expect(unlock("1234")).rejects.toMatchObject(lockedOut);
  });

  it("refuses a device that has unpaired", async () => {
    const leaving = connect(await pair(await subject.newCode()));
    await leaving.call("unpair", {});
    await expect(leaving.call("status", {})).rejects.toMatchObject(refusal("device_removed"));
  });

  it("keeps its id under a new fingerprint, which the old pin refuses", async () => {
    await subject.resetIdentity();
    const renewed = readIdentity(await subject.transport.probe(subject.endpoint, 10_000));
    expect(renewed.serverId).toBe(identity.serverId);
    expect(renewed.fingerprint).not.toBe(identity.fingerprint);
    await expect(client.call("status", {})).rejects.toMatchObject(refusal("identity_changed"));
  });
});
