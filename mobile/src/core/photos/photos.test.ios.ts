import { files } from "../files";
import { PART_COPIES_FOLDER } from "../files/locations";
import { device } from "../test/fake-device";
import { coded, gallery } from "../test/fake-gallery";
import { photos } from ".";
import { sweepPartCopies } from "./part-copies";

async function rolesOf(resources) {
  const { parts } = await photos.parts(gallery.add("x.heic", { resources }).id);
  return parts.map(({ role, name }) => `${role} ${name}`);
}

async function open({ id }, allowCloud = false) {
  return photos.openPart(id, (await photos.parts(id)).parts[0].key, allowCloud);
}

test("an edited Live Photo has four parts", async () => {
  expect(
    await rolesOf([
      [7, "Adjustments.plist"],
      [9, "IMG_1.MOV"],
      [1, "IMG_1.HEIC"],
      [5, "FullSizeRender.heic"],
      [10, "FullSizeRender.mov"],
    ]),
  ).toEqual(["original IMG_1.HEIC", "motion IMG_1.MOV", "edit IMG_1.edited.heic", "edit IMG_1.edited.mov"]);
});

test("the RAW is the twin, whichever file Photos puts first", async () => {
  const expected = ["original a.JPG", "raw a.CR3"];
  expect(
    await rolesOf([
      [1, "a.JPG"],
      [4, "a.CR3"],
    ]),
  ).toEqual(expected);
  expect(
    await rolesOf([
      [1, "a.CR3"],
      [4, "a.JPG"],
    ]),
  ).toEqual(expected);
  expect(await rolesOf([[1, "a.DNG"]])).toEqual(["original a.DNG"]);
});

test("a photo that the camera is still processing has no original yet", async () => {
  await expect(rolesOf([[19, "proxy.jpg"]])).rejects.toMatchObject({ code: "source_unreadable" });
});

test("a part is copied once a version, and its copy goes on release", async () => {
  const item = gallery.add("a.heic");
  const [first, second] = await Promise.all([open(item), open(item)]);
  expect(second).toEqual(first);
  expect(first.uri).toMatch(/\.heic$/);
  expect(device.exportResource).toHaveBeenCalledTimes(1);

  item.modificationTime++;
  expect((await open(item)).uri).not.toBe(first.uri);
  expect(await files.stat(first.uri)).toBeNull();

  await photos.releasePart(item.id, "1:a.heic");
  expect(await files.list(PART_COPIES_FOLDER)).toEqual([]);
});

test("an original in iCloud is fetched only when allowed, and leaves nothing behind otherwise", async () => {
  const item = gallery.add("a.heic", { inCloud: true });
  await expect(open(item)).rejects.toMatchObject({ code: "only_in_cloud" });
  expect(await files.list(PART_COPIES_FOLDER)).toEqual([]);
  expect(await open(item, true)).toMatchObject({ exact: true });
});

test("a burst never qualifies for removal", async () => {
  expect(await open(gallery.add("a.heic", { removable: false }))).toMatchObject({ exact: false });
});

test.each([
  [3, "a.wav", false],
  [99, "a.mov", false],
  [7, "Adjustments.plist", true],
  [8, "PenultimateFullSizeRender.jpg", true],
])("with a resource of type %i, %s, that is not sent, exact is %s", async (type, name, exact) => {
  const item = gallery.add("a.heic");
  item.resources.push([type, name]);
  expect(await open(item)).toMatchObject({ exact });
});

test("start-up keeps the largest copy and 2 GiB of recent others", async () => {
  const GIB = 1024 ** 3;
  const infos = new Map();
  for (const [sizeBytes, days] of [
    [5 * GIB, 1],
    [1.5 * GIB, 1],
    [GIB, 1],
    [9, 1],
    [9, 8],
  ]) {
    infos.set((await open(gallery.add("a.mov"))).uri, {
      sizeBytes,
      modifiedAt: Date.now() - days * 86_400_000,
    });
  }
  const stat = jest.spyOn(files, "stat").mockImplementation(async (uri) => infos.get(uri));
  await sweepPartCopies();
  stat.mockRestore();
  const kept = await Promise.all([...infos.keys()].map(files.stat));
  expect(kept.map(Boolean)).toEqual([true, true, false, true, false]);
});

describe("saving", () => {
  const parts = [
    ["a.heic", "original"],
    ["a.mov", "motion"],
    ["a.edited.jpg", "edit"],
  ].map(([name, role]) => ({ uri: `file:///${name}`, name, role }));
  const saved = () => device.saveToGallery.mock.calls.map(([asset]) => asset.map(({ name }) => name));

  test("a Live Photo is one asset with its date, and its edit stands beside it", async () => {
    await photos.save(parts, "2019-05-01T10:00:00Z");
    expect(saved()).toEqual([["a.heic", "a.mov"], ["a.edited.jpg"]]);
    expect(device.saveToGallery).toHaveBeenCalledWith(expect.anything(), Date.UTC(2019, 4, 1, 10));
  });

  test("files that Photos will not pair are saved one by one", async () => {
    device.saveToGallery.mockRejectedValueOnce(coded("target_unwritable"));
    await photos.save(parts, "2019-05-01T10:00:00Z");
    expect(saved().slice(1)).toEqual([["a.heic"], ["a.mov"], ["a.edited.jpg"]]);
  });
});
