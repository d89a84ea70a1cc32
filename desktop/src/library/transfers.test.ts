import { CHUNK_BYTES } from "@homeward/protocol";
import { hashOf, seededBytes } from "@homeward/testkit/bytes";
import { describe, expect, it } from "vitest";
import { DAY, ID, memoryLibrary, realLibrary, refusal, toBackup, toFolder } from "../../test/library";

const video = seededBytes(2 * CHUNK_BYTES + 5);
const target = toFolder("", "video.bin");
const OTHER_ID = "1".repeat(32);
const staged = (disk) => disk.files(".homeward/staging").size;

describe("an upload", () => {
  it.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1])(
    "S1: of %i bytes comes back the same",
    async (size) => {
      const { phone, library } = await realLibrary();
      const bytes = seededBytes(size);
      const { path } = await phone.transfer(bytes, target);
      expect(await phone.proofs(bytes)).toEqual(["held"]);
      await phone.call("openTransfer", { direction: "down", path, sha256: hashOf(bytes) });
      const chunks = [];
      for (let index = 0; index * CHUNK_BYTES < size; index++) {
        chunks.push(await library.device.getChunk(phone.caller, ID, index));
      }
      expect(hashOf(Buffer.concat(chunks))).toBe(hashOf(bytes));
      expect(await refusal(library.device.getChunk(phone.caller, ID, chunks.length))).toBe(
        "chunk_out_of_range",
      );
    },
  );

  it("S2: is not listed until it is whole, and resumes after a kill with every confirmed chunk", async () => {
    const { phone, restart, disk } = await memoryLibrary();
    await phone.open(video, target);
    await Promise.all([phone.chunk(video, 2), phone.chunk(video, 0)]);
    expect(await refusal(phone.call("completeTransfer"))).toBe("transfer_incomplete");
    await restart();
    expect(await phone.names()).toEqual([]);
    expect(await phone.open(video, target)).toMatchObject({ lastConfirmedChunk: 0, alsoConfirmed: [2] });
    await phone.chunk(video, 1);
    expect(await phone.call("completeTransfer")).toEqual({ outcome: "stored", path: "video.bin" });
    expect([hashOf(disk.files().get("video.bin")), staged(disk)]).toEqual([hashOf(video), 0]);
  });

  it("does not believe its staging after a restart", async () => {
    const { phone, restart, disk, paths } = await memoryLibrary();
    await phone.open(video, target);
    for (const index of [0, 1, 2]) await phone.chunk(video, index);
    await restart(() =>
      disk.rot([...disk.files(".homeward/staging").keys()].find((path) => !path.endsWith(".state"))),
    );
    expect(await refusal(phone.call("completeTransfer"))).toBe("hash_mismatch");
    expect([paths(), staged(disk)]).toEqual([[], 0]);
    expect((await phone.open(video, target)).lastConfirmedChunk).toBe(-1);
  });

  it("goes by the last writing of a chunk, right or wrong", async () => {
    const { phone, paths } = await memoryLibrary();
    const other = seededBytes(video.length, 1);
    const send = async (first, last) => {
      await phone.open(video, target);
      await phone.chunk(first, 0);
      for (const index of [1, 2]) await phone.chunk(video, index);
      await phone.chunk(last, 0);
      return phone.call("completeTransfer");
    };
    expect([await refusal(send(video, other)), paths()]).toEqual(["hash_mismatch", []]);
    expect((await send(other, video)).outcome).toBe("stored");
  });

  it("can be completed again after a lost reply, but not once the file is gone", async () => {
    const { phone, restart, paths, disk } = await memoryLibrary();
    await phone.open("photo", toBackup("a.jpg"));
    await phone.chunk(Buffer.from("photo"), 0);
    const [first, second] = await Promise.all([
      phone.call("completeTransfer"),
      phone.call("completeTransfer"),
    ]);
    expect(second).toEqual(first);
    expect((await phone.call("getTransfer")).placement).toEqual(first);
    await restart();
    expect((await phone.open("photo", toBackup("a.jpg"))).placement).toEqual({ ...first, outcome: "held" });
    expect(paths()).toHaveLength(1);
    disk.erase(first.path);
    expect(await refusal(phone.call("completeTransfer"))).toBe("unknown_transfer");
  });

  it("starts afresh under another description, and is private to its device", async () => {
    const { phone, tablet } = await memoryLibrary();
    await phone.open(video, target);
    await phone.chunk(video, 0);
    expect(await refusal(tablet.chunk(video, 1))).toBe("unknown_transfer");
    expect((await phone.open(video, toFolder("", "other.bin"))).lastConfirmedChunk).toBe(-1);
  });

  it("refuses chunks of the wrong length, past the end or past the window", async () => {
    const { phone, library } = await memoryLibrary();
    await phone.call("openTransfer", {
      direction: "up",
      sha256: hashOf("x"),
      sizeBytes: 20 * CHUNK_BYTES,
      target,
    });
    const put = (index, size = CHUNK_BYTES) =>
      refusal(library.device.putChunk(phone.caller, ID, index, new Uint8Array(size)));
    expect(await Promise.all([put(0, 5), put(20), put(9), put(1)])).toEqual([
      "bad_request",
      "chunk_out_of_range",
      "chunk_out_of_range",
      "no refusal",
    ]);
  });

  it("shows as live while its bytes arrive", async () => {
    const { phone, library, clock } = await memoryLibrary();
    await phone.open(video, target);
    await phone.chunk(video, 0);
    expect(library.liveTransfers()).toMatchObject([
      { deviceId: "phone", name: "video.bin", bytesDone: CHUNK_BYTES },
    ]);
    expect(library.uploadsActive()).toBe(true);
    await clock.advance(10_000);
    expect([library.liveTransfers(), library.uploadsActive()]).toEqual([[], false]);
  });
});

describe("space", () => {
  it("must hold the size and 5%, beside the transfers already admitted", async () => {
    const { phone, disk } = await memoryLibrary();
    disk.capacity = disk.usedBytes + 2_060_000;
    const open = (sizeBytes, id) =>
      refusal(phone.call("openTransfer", { direction: "up", sha256: hashOf(id), sizeBytes, target }, id));
    expect(await open(2_000_000, ID)).toBe("disk_full");
    expect(await Promise.all([open(1_010_000, ID), open(1_010_000, OTHER_ID)])).toEqual([
      "no refusal",
      "disk_full",
    ]);
    expect(await open(1_010_000, ID)).toBe("no refusal");
    expect(await refusal(phone.put(seededBytes(1_010_000), "", "batch"))).toBe("disk_full");
    await phone.call("closeTransfer");
    expect(await open(1_010_000, OTHER_ID)).toBe("no refusal");
  });

  it("L8: running out in the middle loses nothing that has arrived", async () => {
    const { phone, disk } = await memoryLibrary();
    await phone.open(video, target);
    await phone.chunk(video, 0);
    disk.capacity = disk.usedBytes + 10;
    expect(await refusal(phone.chunk(video, 1))).toBe("disk_full");
    expect(await refusal(phone.open(video, target))).toBe("disk_full");
    disk.capacity *= 10;
    expect((await phone.open(video, target)).lastConfirmedChunk).toBe(0);
    expect((await phone.transfer(video, target)).outcome).toBe("stored");
  });

  it("S3: comes back on closing, on revoking the device, and after 14 days", async () => {
    const { phone, tablet, library, disk, clock } = await memoryLibrary();
    await Promise.all([phone.open("a", target), phone.open("b", target, OTHER_ID), tablet.open("c", target)]);
    await phone.call("closeTransfer");
    await library.forgetDevice("tablet");
    await clock.advance(13 * DAY);
    expect((await phone.call("getTransfer", {}, OTHER_ID)).sizeBytes).toBe(1);
    expect(staged(disk)).toBe(2);
    await clock.advance(2 * DAY);
    expect(staged(disk)).toBe(0);
  });
});

describe("a download", () => {
  it("stops when the file becomes another", async () => {
    const { phone, library, disk } = await memoryLibrary({ watch: false });
    await phone.put("first", "", "a");
    await phone.call("openTransfer", { direction: "down", path: "a", sha256: hashOf("first") });
    disk.put("a", Buffer.from("other"));
    expect(await refusal(library.device.getChunk(phone.caller, ID, 0))).toBe("content_changed");
  });

  it("in a batch gives each file its bytes or its own error", async () => {
    const { phone, library } = await memoryLibrary();
    await phone.transfer(video, target);
    await phone.put("small", "", "small");
    const items = await library.device.downloadBatch(phone.caller, [
      { path: "video.bin", sha256: hashOf(video) },
      { path: "gone", sha256: hashOf("small") },
      { path: "small", sha256: hashOf("other") },
      { path: "SMALL", sha256: hashOf("small") },
    ]);
    expect(items.map(({ meta, bytes }) => meta.error?.code ?? bytes.length)).toEqual([
      "too_large",
      "not_found",
      "content_changed",
      5,
    ]);
  });
});
