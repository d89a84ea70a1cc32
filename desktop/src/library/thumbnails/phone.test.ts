import { readFileSync } from "node:fs";
import { join } from "node:path";
import { hashOf, pairEngine } from "@homeward/testkit";
import { startTestCompanion } from "@homeward/testkit/companion";
import { openNodePhone } from "@homeward/testkit/node-phone";
import sharp from "sharp";
import { expect, it, onTestFinished, vi } from "vitest";
import { jpegWith } from "../../../test/photos";
import { filesIn, scratchFolder } from "../../../test/scratch";

const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 50 });

it("fills a phone's cache from the real companion, and empties it when the folder is locked", async () => {
  const photo = await jpegWith({}, 6);
  const companion = await startTestCompanion({
    library: scratchFolder({ "Trip/a.jpg": photo, "Trip/a.txt": "notes" }),
  });
  onTestFinished(companion.close);
  const folder = scratchFolder();
  const { engine, close } = await openNodePhone(folder);
  onTestFinished(close);
  const grid = () => engine.media.page({ offset: 0, limit: 9 });
  await pairEngine(engine, companion, await companion.code());
  engine.start();
  await eventually(async () =>
    expect(await grid()).toMatchObject([{ sha256: hashOf(photo), location: "server" }]),
  );

  const thumbnail = await engine.pictures.load(hashOf(photo), "thumbnail");
  expect(await sharp(readFileSync(thumbnail.uri)).metadata()).toMatchObject({ width: 30, height: 40 });
  const note = (await engine.files.list("Trip")).entries.find(({ name }) => name === "a.txt");
  const opened = await engine.downloads.open({ ...note, modifiedAt: Date.parse(note.modifiedAt) });
  expect(readFileSync(opened.uri, "utf8")).toBe("notes");
  thumbnail.release();
  opened.release();

  await engine.locks.setPin("Trip", "1234");
  await eventually(() => expect(engine.cache.state.getState().bytes).toBe(0));
  expect([filesIn(join(folder, "cache")), await grid()]).toEqual([[], []]);
  expect(await engine.pictures.load(hashOf(photo), "thumbnail")).toBeNull();

  await engine.locks.setPin("Trip", null, "1234");
  await eventually(async () => expect(await grid()).toHaveLength(1));
});
