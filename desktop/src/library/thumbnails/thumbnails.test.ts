import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { cp } from "node:fs/promises";
import { getPriority } from "node:os";
import { join } from "node:path";
import { BINARY_ROUTES, CHUNK_BYTES, openFrame, ThumbnailMeta } from "@homeward/protocol";
import { hashOf, seededBytes } from "@homeward/testkit/bytes";
import { needs, samplesFolder } from "@homeward/testkit/needs";
import sharp from "sharp";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { realLibrary } from "../../../test/library";
import { appFor, request, sealer } from "../../../test/library-app";
import { scratchFolder } from "../../../test/scratch";
import { mountThumbnailRoutes } from "../../server/routes/thumbnails";
import { openThumbnails } from ".";
import { Renderer } from "./renderer";

const eventually = (check) => vi.waitFor(check, { timeout: 100_000, interval: 25 });
const flat = (background, width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background } });
const photo = (background) => flat(background).jpeg().toBuffer();
const TINY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

async function colourAt(jpeg, left, top) {
  const [red, , blue] = await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return red > blue ? "red" : "blue";
}

/** Notes what it is asked for, and starts no process. */
function scriptedRenderer(answer = (_job) => ({ outcome: "made", jpeg: TINY_JPEG })) {
  const jobs = [];
  const render = async (job) => {
    jobs.push(job.sha256);
    return answer(job);
  };
  return { jobs, render, stop() {} };
}

async function setUp({ prepare = undefined, ...options } = {}) {
  const world = await realLibrary(prepare);
  const errors = [];
  let thumbnails;
  let app;
  async function start(more = {}) {
    await thumbnails?.close();
    thumbnails = openThumbnails({
      library: world.library,
      onError: (error) => errors.push(error),
      ...options,
      ...more,
    });
    app = appFor(world.library, world.phone.caller);
    mountThumbnailRoutes(app, thumbnails);
  }
  await start();
  onTestFinished(async () => {
    await thumbnails.close();
    expect(errors).toEqual([]);
  });

  const post = (input) => request(app, BINARY_ROUTES.thumbnails, input);
  async function ask(hashes, size = "thumbnail") {
    return openFrame(
      sealer,
      ThumbnailMeta,
      new Uint8Array(await (await post({ hashes, size })).arrayBuffer()),
    );
  }
  const folder = join(world.root, ".homeward/thumbnails");
  return {
    ...world,
    start,
    post,
    ask,
    add: (content, name, into = "") => world.phone.put(content, into, name).then(() => hashOf(content)),
    /** Null for `none`. */
    picture: (sha256, size?) =>
      eventually(async () => {
        const [{ meta, bytes }] = await ask([sha256], size);
        expect(meta.state).not.toBe("pending");
        return meta.state === "ready" ? bytes : null;
      }),
    putPoster: async (sha256, jpeg) =>
      request(app, BINARY_ROUTES.putPoster, await sealer.seal(0, jpeg), { sha256 }),
    stored: () =>
      (existsSync(folder) ? readdirSync(folder, { recursive: true }) : []).flatMap((path) =>
        /.{64}\..*/.test(path) ? join(folder, path) : [],
      ),
  };
}

describe("pictures", () => {
  it("F3: are upright, of the agreed sizes, and free of metadata", async () => {
    const { add, picture } = await setUp();
    const redLeft = [{ input: await flat("red", 1500, 1500).png().toBuffer(), left: 0, top: 0 }];
    const sideways = flat("blue", 3000, 1500).composite(redLeft).withMetadata({ orientation: 6 });
    const sha256 = await add(
      await sideways
        .withExifMerge({ IFD0: { Artist: "private" } })
        .jpeg()
        .toBuffer(),
      "a.jpg",
    );

    for (const [size, width, height] of [
      ["thumbnail", 360, 720],
      ["preview", 1024, 2048],
    ]) {
      const jpeg = await picture(sha256, size);
      const { exif, icc, xmp, ...metadata } = await sharp(jpeg).metadata();
      expect([metadata.width, metadata.height, exif, icc, xmp]).toEqual([
        width,
        height,
        undefined,
        undefined,
        undefined,
      ]);
      expect([await colourAt(jpeg, 9, 9), await colourAt(jpeg, 9, height - 9)]).toEqual(["red", "blue"]);
    }
  });

  it("are none for a drawing or a playlist under a photo's or a video's name", async () => {
    const { add, picture } = await setUp();
    await add(await photo("red"), "other.jpg");
    const drawing =
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>';
    expect(await picture(await add(drawing, "a.png"))).toBeNull();
    expect(await picture(await add("ffconcat version 1.0\nfile other.jpg\n", "b.mp4"))).toBeNull();
  });

  it("come from the phone's poster for a video, also after it was found undecodable", async () => {
    const { add, picture, putPoster } = await setUp();
    const sha256 = await add("no decoder reads this", "clip.mp4");
    expect(await picture(sha256)).toBeNull();
    expect((await putPoster(sha256, seededBytes(99))).status).toBe(400);
    await putPoster(sha256, await photo("red"));
    expect(await colourAt(await picture(sha256), 9, 9)).toBe("red");
  });

  it("are made again when a power cut has left one partial", async () => {
    const { add, picture, stored } = await setUp({ renderer: scriptedRenderer() });
    const sha256 = await add("photo", "a.jpg");
    await picture(sha256);
    writeFileSync(stored()[0], TINY_JPEG.subarray(0, 3));
    expect([...(await picture(sha256))]).toEqual([...TINY_JPEG]);
  });

  it("wait for the next frame when this one is full", async () => {
    const jpeg = Buffer.concat([TINY_JPEG, Buffer.alloc(CHUNK_BYTES / 2), TINY_JPEG]);
    const { add, ask, picture, post } = await setUp({
      renderer: scriptedRenderer(() => ({ outcome: "made", jpeg })),
    });
    const hashes = [await add("1", "1.jpg"), await add("2", "2.jpg")];
    for (const sha256 of hashes) await picture(sha256, "preview");
    expect((await ask(hashes, "preview")).map(({ meta }) => meta.state)).toEqual(["ready", "pending"]);
    expect((await post({ hashes: Array(65).fill(hashes[0]), size: "preview" })).status).toBe(400);
  });
});

describe.runIf(needs("thumbnails of the samples", { samples: true, programs: ["ffmpeg"] }))(
  "the samples",
  () => {
    it("F3: each get an upright thumbnail", async () => {
      const { picture } = await setUp({
        prepare: (root) => cp(join(samplesFolder, "media"), root, { recursive: true }),
      });
      const expected = JSON.parse(readFileSync(join(samplesFolder, "expected.json"), "utf8"));
      const grey = (jpeg) => sharp(jpeg).resize(16, 16, { fit: "fill" }).greyscale().raw().toBuffer();
      const distance = (a, b) => a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0);

      for (const name of readdirSync(join(samplesFolder, "media"))) {
        const { sha256, width, height, mime } = expected[name];
        const jpeg = await picture(sha256);
        const made = await sharp(jpeg).metadata();
        expect(made.width / made.height, name).toBeCloseTo(width / height, 1);
        expect(Math.min(made.width, made.height), name).toBe(Math.min(360, width, height));
        if (mime !== "image/jpeg") continue;
        // A half turn keeps the shape, so compare with what another decoder shows.
        const output = ["-frames:v", "1", "-s", "64x64", "-f", "mjpeg", "-"];
        const other = await grey(
          execFileSync("ffmpeg", ["-v", "quiet", "-i", join(samplesFolder, "media", name), ...output]),
        );
        const ours = await grey(jpeg);
        expect(distance(ours, other), name).toBeLessThan(distance(ours, [...other].reverse()));
      }
    }, 300_000);
  },
);

describe("the order of work", () => {
  it("makes what is asked for at once, and the rest only when uploads are quiet", async () => {
    const renderer = scriptedRenderer();
    const { add, picture, library } = await setUp({ renderer });
    const uploading = vi.spyOn(library, "uploadsActive").mockReturnValue(true);
    const [unasked, asked] = [await add("1", "1.jpg"), await add("2", "2.jpg")];
    await picture(asked);
    uploading.mockClear();
    await eventually(() => expect(uploading).toHaveBeenCalled());
    expect(renderer.jobs).toEqual([asked]);
    uploading.mockRestore();
    await eventually(() => expect(renderer.jobs).toEqual([asked, unasked]));
  });

  it("F3: tries an undecodable file once, and one that kills the decoder three times", async () => {
    const renderer = scriptedRenderer(({ path }) => ({
      outcome: path.endsWith("bad.jpg") ? "undecodable" : "failed",
    }));
    const { add, picture, start, library } = await setUp({ renderer });
    vi.spyOn(library, "uploadsActive").mockReturnValue(true);
    const [bad, fatal] = [await add("1", "bad.jpg"), await add("2", "fatal.jpg")];
    expect([await picture(bad), await picture(fatal), await picture(fatal)]).toEqual([null, null, null]);
    await start();
    expect(await picture(bad)).toBeNull();
    expect(renderer.jobs).toEqual([bad, fatal, fatal, fatal]);
  });
});

describe("the library's rules", () => {
  it("answer for locked content exactly as for unknown content, until it is unlocked", async () => {
    const { add, ask, picture, phone, putPoster, stored } = await setUp({ renderer: scriptedRenderer() });
    const [made, video] = [await add("1", "1.jpg", "Private"), await add("2", "2.mp4", "Private")];
    await picture(made);
    await phone.call("setPin", { path: "Private", pin: "1234" });

    for (const sha256 of [made, video, hashOf("unknown")]) {
      expect(await ask([sha256])).toEqual([
        { meta: { sha256, state: "none" }, bytes: expect.objectContaining({ length: 0 }) },
      ]);
      expect(await (await putPoster(sha256, TINY_JPEG)).json()).toEqual({});
    }
    expect(stored().filter((path) => path.endsWith("poster"))).toEqual([]);
    await phone.unlock("Private");
    expect(await picture(video)).not.toBeNull();
  });

  it("remove the pictures of content that is gone", async () => {
    const { add, picture, phone, stored } = await setUp({ renderer: scriptedRenderer() });
    await picture(await add("1", "1.jpg"));
    await phone.call("deleteEntry", { path: "1.jpg" });
    await eventually(() => expect(stored()).toEqual([]));
  });

  it("catch up after a start with what went, and what came, unseen", async () => {
    const { add, picture, start, stored, root, library } = await setUp({ renderer: scriptedRenderer() });
    await picture(await add("1", "1.jpg"));
    const [gone] = stored();
    await start({ library: { ...library, on: () => () => {} } });
    rmSync(join(root, "1.jpg"));
    const came = await add("2", "2.jpg");
    await library.rescan();
    expect(stored()).toEqual([gone]);
    await start({ upkeepDelayMs: 50 });
    await eventually(() => expect(stored()).toEqual([expect.stringContaining(came)]));
  });

  it("write nothing when the drive goes while a picture is being made", async () => {
    const renderer = scriptedRenderer(() => {
      renameSync(world.root, join(world.outside, "unplugged"));
      mkdirSync(world.root);
      return { outcome: "made", jpeg: TINY_JPEG };
    });
    const world = await setUp({ renderer });
    const sha256 = await world.add("1", "1.jpg");
    await eventually(async () =>
      expect((await world.post({ hashes: [sha256], size: "thumbnail" })).status).toBe(503),
    );
    await world.start();
    expect(readdirSync(world.root)).toEqual([]);
  });
});

describe("the child process", () => {
  const PROGRAM = `process.on("message", ({ path }) => {
    if (path === "crash") process.kill(process.pid, "SIGKILL");
    while (path === "hang") Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
    process.send({ outcome: "undecodable" });
  });`;
  function newRenderer(options) {
    const renderer = new Renderer({
      program: join(scratchFolder({ "child.cjs": PROGRAM }), "child.cjs"),
      ...options,
    });
    onTestFinished(() => renderer.stop());
    return renderer;
  }
  const hasEnded = (pid) => eventually(() => expect(() => process.kill(pid, 0)).toThrow());

  it("runs at low priority, is replaced after a crash, and ends when idle", async () => {
    const renderer = newRenderer({ idleMs: 50 });
    expect(await renderer.render({ path: "crash" })).toEqual({ outcome: "failed" });
    expect(await renderer.render({ path: "fine" })).toEqual({ outcome: "undecodable" });
    expect(getPriority(renderer.pid)).toBeGreaterThanOrEqual(10);
    await hasEnded(renderer.pid);
  });

  it("is ended when it hangs", async () => {
    const renderer = newRenderer({ timeoutMs: 500 });
    const result = renderer.render({ path: "hang" });
    const { pid } = renderer;
    expect(await result).toEqual({ outcome: "failed" });
    await hasEnded(pid);
  });
});
