import {
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { hashOf, seededBytes } from "@homeward/testkit/bytes";
import { needs } from "@homeward/testkit/needs";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { filesIn, readTree, scratchFolder } from "../../test/scratch";
import { nodeFiles } from "./files";

const files = nodeFiles();
afterAll(() => files.close());

function setUp(tree = {}) {
  const root = scratchFolder(tree);
  return { root, at: (name) => join(root, name) };
}

describe("Node's files", () => {
  it.each([0, 1, 128 * 1024, 128 * 1024 + 1, 3_000_000])(
    "hashes and reads a file of %i bytes",
    async (size) => {
      const bytes = seededBytes(size);
      const { at } = setUp({ a: bytes });
      expect(await files.hash(at("a"))).toEqual({ sha256: hashOf(bytes), sizeBytes: size });
      expect(hashOf(await files.readStart(at("a"), size + 10))).toBe(hashOf(bytes));
    },
  );

  it("stops hashing a huge file when aborted", async () => {
    const { at } = setUp({ huge: "" });
    truncateSync(at("huge"), 2 ** 40);
    await expect(files.hash(at("huge"), AbortSignal.timeout(100))).rejects.toMatchObject({
      code: "cancelled",
    });
  });

  it("writes in any order, keeps what is there, and reads ranges side by side", async () => {
    const { at } = setUp({ a: "ab" });
    const writer = await files.openWrite(at("a"));
    await Promise.all([writer.write(4, Buffer.from("ef")), writer.write(2, Buffer.from("cd"))]);
    await writer.close();
    const reader = await files.openRead(at("a"));
    const pieces = await Promise.all([reader.read(4, 9), reader.read(0, 3), reader.read(9, 1)]);
    await reader.close();
    expect(pieces.map(String)).toEqual(["ef", "abc", ""]);
  });

  it("gives a new version to other bytes of the same size and date", async () => {
    const { at } = setUp({ a: "one" });
    utimesSync(at("a"), 1000, 1000);
    const before = await files.stat(at("a"));
    expect(await files.stat(at("a"))).toEqual({
      sizeBytes: 3,
      modifiedAt: 1_000_000,
      version: before.version,
    });
    await expect
      .poll(async () => {
        writeFileSync(at("a"), "two");
        utimesSync(at("a"), 1000, 1000);
        return (await files.stat(at("a"))).version;
      })
      .not.toBe(before.version);
  });

  it("places a file with its date, and never over another or through a link", async () => {
    const { root, at } = setUp({ draft: "new", taken: "old" });
    symlinkSync(at("nowhere"), at("link"));
    expect(await files.place(at("draft"), at("taken"))).toBe(false);
    expect(await files.place(at("draft"), at("link"))).toBe(false);
    expect(await files.place(at("draft"), at("final"), -86_400_000)).toBe(true);
    expect(readTree(root)).toEqual({ final: "new", taken: "old" });
    expect(statSync(at("final")).mtimeMs).toBe(-86_400_000);
  });

  it("takes what is not there in its stride, and names a missing source", async () => {
    const { root, at } = setUp({ file: "x", "folder/inner": "yy" });
    expect([
      await files.stat(at("no")),
      await files.stat(at("file/below")),
      await files.list(at("no")),
    ]).toEqual([null, null, []]);
    expect(await files.list(root)).toEqual([
      { name: "file", isFolder: false, sizeBytes: 1 },
      { name: "folder", isFolder: true, sizeBytes: 0 },
    ]);
    expect(await files.freeBytes(at("no/such"))).toBeGreaterThan(0);
    await Promise.all([files.remove(at("no")), files.remove(at("folder"))]);
    expect(filesIn(root)).toEqual(["file"]);
    for (const method of ["hash", "openRead"])
      await expect(files[method](at("no"))).rejects.toMatchObject({ code: "source_missing" });
    for (const method of ["copy", "place"])
      await expect(files[method](at("no"), at("b"))).rejects.toMatchObject({ code: "source_missing" });
    await expect(files.hash(root)).rejects.toMatchObject({ code: "source_unreadable" });
    await expect(files.makeFolder(at("file/below"))).rejects.toMatchObject({ code: "target_unwritable" });
  });
});

describe.runIf(needs("Node's files on other drives", { files: ["/dev/shm", "/dev/full"] }))(
  "on other drives",
  () => {
    it("places a file from one drive onto another", async () => {
      const { root, at } = setUp({ draft: "new" });
      const far = mkdtempSync("/dev/shm/homeward-test-");
      onTestFinished(() => rmSync(far, { recursive: true }));
      expect(await files.place(at("draft"), join(far, "final"), 5000)).toBe(true);
      expect([filesIn(root), filesIn(far), readFileSync(join(far, "final"), "utf8")]).toEqual([
        [],
        ["final"],
        "new",
      ]);
      expect(statSync(join(far, "final")).mtimeMs).toBe(5000);
    });

    it("names a full disk", async () => {
      await expect(files.write("/dev/full", seededBytes(10))).rejects.toMatchObject({ code: "device_full" });
    });
  },
);
