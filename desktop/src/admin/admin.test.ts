import { once } from "node:events";
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { request } from "node:http";
import { dirname, join } from "node:path";
import { startTestCompanion } from "@homeward/testkit/companion";
import { afterEach, beforeEach, describe, expect, it } from "vitest";

let companion;
beforeEach(async () => {
  companion = await startTestCompanion();
});
afterEach(() => companion.close());

describe("the owner's listener", () => {
  async function ask(headers, path = "/api/newCode", method = "POST") {
    const { origin } = companion.inside().adminAddress;
    const [reply] = await once(request(origin, { path, method, headers }).end(), "response");
    return { status: reply.statusCode, text: Buffer.concat(await reply.toArray()).toString() };
  }
  const authorized = () => ({ authorization: `Bearer ${companion.inside().adminAddress.token}` });

  it("gives a code only for its token, at its own Host and Origin", async () => {
    const { origin } = companion.inside().adminAddress;
    expect((await ask({ ...authorized(), origin })).text).toMatch(/"code":"\d{6}"/);
    expect((await ask({})).status).toBe(401);
    expect((await ask({ authorization: `Bearer ${"0".repeat(64)}` })).status).toBe(401);
    for (const foreign of [
      { host: "site.example" },
      { origin: "https://site.example" },
      { origin: "null" },
      { origin: "http://127.0.0.1:1" },
    ]) {
      expect((await ask({ ...authorized(), ...foreign })).status).toBe(403);
    }
  });

  it("serves no file outside the page", async () => {
    for (const path of ["/assets/../../homeward.js", "/assets/..%2f..%2fhomeward.js", "/homeward.js"]) {
      expect((await ask(authorized(), path, "GET")).text).not.toContain("commander");
      expect((await ask(authorized(), path, "GET")).status).toBeGreaterThanOrEqual(400);
    }
  });

  it.runIf(process.platform !== "win32")("keeps its token and keys from other users", () => {
    const folder = join(companion.home, "companion");
    for (const name of [".", "admin.json", "identity.json", "devices.json"])
      expect(statSync(join(folder, name)).mode & 0o077).toBe(0);
  });
});

describe("the library's folder", () => {
  const beside = (name) => join(dirname(companion.library), name);
  const library = async () => (await companion.admin("overview")).library;
  const weigh = (path) => companion.admin("weighLibrary", { path });

  beforeEach(async () => {
    mkdirSync(join(companion.library, "Papers"));
    for (const name of ["a.txt", "b.txt", "Papers/c.txt"]) writeFileSync(join(companion.library, name), name);
    await companion.inside().library().rescan();
  });

  it("is missing, and never made anew, when its drive is away at start-up", async () => {
    await companion.stop();
    renameSync(companion.library, beside("away"));
    mkdirSync(companion.library);
    await companion.start();
    expect((await library()).driveMissing).toBe(true);
    expect(readdirSync(companion.library)).toEqual([]);

    rmSync(companion.library, { recursive: true });
    renameSync(beside("away"), companion.library);
    expect(await library()).toMatchObject({ driveMissing: false, files: 3 });
  });

  it("follows a library that was moved", async () => {
    const { id } = companion.inside().library();
    await companion.stop();
    renameSync(companion.library, beside("moved"));
    await companion.start();
    expect(await weigh(beside("moved"))).toMatchObject({ kind: "moved", files: 3, leftBehind: null });
    await companion.admin("chooseLibrary", { path: beside("moved") });
    expect(await library()).toMatchObject({ root: beside("moved"), driveMissing: false, files: 3 });
    expect(companion.inside().library().id).toBe(id);
    expect(existsSync(companion.library)).toBe(false);
  });

  it("counts what an unfinished copy or a new folder would leave behind, changing nothing", async () => {
    await companion.stop();
    cpSync(companion.library, beside("copy"), { recursive: true });
    await companion.start();
    rmSync(beside("copy/Papers"), { recursive: true });
    writeFileSync(beside("copy/a.txt"), "a");
    expect(await weigh(beside("copy"))).toMatchObject({ kind: "moved", files: 2, leftBehind: 2 });
    expect(await weigh(beside("fresh"))).toMatchObject({ kind: "new", files: 0, leftBehind: 3 });
    expect(await weigh(companion.library)).toMatchObject({ kind: "current" });
    expect(existsSync(beside("fresh"))).toBe(false);
  });

  it("stays when the choice holds the keys, is relative, or cannot be used", async () => {
    const choose = (path) => companion.admin("chooseLibrary", { path });
    writeFileSync(beside("file"), "");
    await expect(choose(dirname(companion.home))).rejects.toThrow("own keys");
    await expect(choose("Pictures")).rejects.toThrow("whole path");
    await expect(choose(beside("file"))).rejects.toThrow("cannot be the library");
    expect(await library()).toMatchObject({ root: companion.library, driveMissing: false, files: 3 });
  });
});
