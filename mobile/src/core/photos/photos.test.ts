import { localCaptureTime } from "@homeward/protocol";
import { Platform } from "react-native";
import { coded, gallery, library } from "../test/fake-gallery";
import { scan } from "../test/scan";
import { settle } from "../test/setup";
import { photos } from ".";
import { photoPermission } from "./access";
import { PAGE_SIZE } from "./listing";

const ios = Platform.OS === "ios";
const addMany = (count) => Array.from({ length: count }, (_, index) => gallery.add(`IMG_${index}.jpg`).id);

test("the camera album is the whole library on iPhone and the Camera folder on Android", async () => {
  gallery.add("a.jpg");
  gallery.add("b.jpg", { album: "Trips" });
  if (!ios) gallery.add("song.mp3", { album: "Music", mediaType: "audio" });
  const albums = await photos.albums();
  expect(albums.filter(({ isCamera }) => isCamera)).toMatchObject([
    ios ? { title: "All photos", itemCount: 2 } : { title: "Camera", itemCount: 1 },
  ]);
  expect(albums.map(({ title }) => title)).not.toContain("Music");
  expect(await scan("Trips")).toMatchObject([{ filename: "b.jpg" }]);
});

test("the camera album is there to choose while it is empty", async () => {
  const albums = await photos.albums();
  expect(albums).toMatchObject([{ isCamera: true, itemCount: 0 }]);
  expect(await scan(albums[0].id)).toEqual([]);
});

test("limited access is one album of what was chosen", async () => {
  gallery.add("a.jpg");
  gallery.permission = { ...gallery.permission, accessPrivileges: "limited" };
  expect(await photos.access()).toBe("limited");
  const albums = await photos.albums();
  expect(albums).toMatchObject([{ isCamera: true, itemCount: 1 }]);
  expect(await scan(albums[0].id)).toHaveLength(1);
});

test.each([0, 1, PAGE_SIZE, 2 * PAGE_SIZE - 1, 2 * PAGE_SIZE + 1])(
  "lists each of %i assets once",
  async (count) => {
    const ids = addMany(count);
    expect((await scan()).map(({ id }) => id)).toEqual(ids);
  },
);

test.each([1, 99])("skips nothing when photos are deleted between pages, %i times", async (times) => {
  addMany(PAGE_SIZE + 200);
  let queries = 0;
  gallery.onQuery = () => {
    if (++queries > 1 && queries <= times + 1) gallery.items.shift();
  };
  expect((await scan()).map(({ id }) => id)).toEqual(gallery.items.map(({ id }) => id));
});

test("withdrawn access is never taken for an empty library or a deleted photo", async () => {
  const { id } = gallery.add("a.jpg");
  gallery.onQuery = gallery.deny;
  await expect(scan()).rejects.toMatchObject({ code: "photo_access_denied" });
  await expect(photos.parts(id)).rejects.toMatchObject({ code: "photo_access_denied" });
});

test("an asset's version is the scan's until it is edited, and it has no parts once gone", async () => {
  const item = gallery.add("a.jpg");
  const [{ version }] = await scan();
  expect((await photos.parts(item.id)).version).toBe(version);
  item.modificationTime += 1000;
  expect((await photos.parts(item.id)).version).not.toBe(version);
  gallery.delete(item.id);
  expect(await photos.parts(item.id)).toBeNull();
});

test("observes the library only once access is given", async () => {
  gallery.permission = { granted: false, status: "undetermined", canAskAgain: true };
  const changed = jest.fn();
  const stop = photos.subscribe(changed);
  await settle();
  expect(library.addListener).not.toHaveBeenCalled();
  changed.mockClear();
  await photoPermission.request();
  expect(library.addListener).toHaveBeenCalledTimes(1);
  expect(changed).toHaveBeenCalledTimes(1);
  stop();
});

const NOON = Date.UTC(2026, 11, 30, 12);

test.each([
  [{ DateTimeOriginal: "2026:12:30 23:04:00" }, "2026-12-30T23:04:00"],
  [{ DateTimeOriginal: "2026:12:30 23:04:00", OffsetTimeOriginal: "+11:00" }, "2026-12-30T23:04:00+11:00"],
  [{ DateTimeOriginal: "2001:01:01 00:00:00" }, localCaptureTime(NOON)],
  [{ DateTimeOriginal: "0000:00:00 00:00:00" }, localCaptureTime(NOON)],
  [{}, localCaptureTime(NOON)],
])("%j is dated %s", async (exif, takenAt) => {
  const { id } = gallery.add("a.jpg", { exif, creationTime: NOON });
  expect(await photos.facts(id)).toEqual({ takenAt, width: 4, height: 3, durationSec: null });
});

test("a removal gives only what the system confirmed", async () => {
  const [stale, kept, removed] = addMany(3);
  gallery.delete(stale);
  library.Asset.delete.mockRejectedValueOnce(
    ios ? new Error("(PHPhotosErrorDomain error 3072.)") : coded("ERR_PERMISSIONS"),
  );
  expect(await photos.remove([kept])).toEqual([]);
  expect(await photos.remove([stale, removed])).toEqual([removed]);
  expect(library.Asset.delete).toHaveBeenLastCalledWith([expect.objectContaining({ id: removed })]);

  library.Asset.delete.mockRejectedValueOnce(new Error("broken"));
  await expect(photos.remove([kept])).rejects.toThrow("broken");
});
