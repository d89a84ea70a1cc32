import { MAX_REMOVALS } from "@homeward/engine";
import { PermissionsAndroid } from "react-native";
import { gallery, library } from "../test/fake-gallery";
import { scan } from "../test/scan";
import { photos } from ".";

test("a RAW twin is a part of its photo", async () => {
  gallery.add("IMG_1.dng");
  gallery.add("IMG_1.JPG");
  const [asset, ...others] = await scan();
  expect(others).toEqual([]);
  expect(await photos.parts(asset.id)).toMatchObject({
    version: asset.version,
    parts: [
      { role: "original", name: "IMG_1.JPG" },
      { role: "raw", name: "IMG_1.dng" },
    ],
  });
});

test.each([
  ["from another day", ["a.jpg", "a.dng"], 86_400_000],
  ["with two photos to choose from", ["a.jpg", "a.heic", "a.dng"], 0],
  ["that is a video", ["a.jpg", "a.mov"], 0],
  ["in another folder, under limited access", ["a.jpg", "a.jpg"], 0],
])("a namesake %s stands alone", async (_, names, apart) => {
  const items = names.map((name, index) => gallery.add(name, { modificationTime: 1000 + index * apart }));
  expect((await scan()).map(({ id }) => id)).toEqual(items.map(({ id }) => id));
});

test("a twin that came after the proof is not removed with its photo", async () => {
  gallery.add("a.jpg");
  const [{ id }] = await scan();
  const twin = gallery.add("a.dng");
  expect(await photos.remove([id])).toEqual([id]);
  expect(gallery.items).toEqual([twin]);
});

test("twins count towards the limit of one prompt", async () => {
  for (let index = 0; index <= MAX_REMOVALS / 2; index++)
    for (const ending of ["jpg", "dng"]) gallery.add(`${index}.${ending}`);
  const ids = (await scan()).map(({ id }) => id);
  expect(await photos.remove(ids)).toEqual(ids);
  expect(library.Asset.delete.mock.calls.map(([items]) => items.length)).toEqual([MAX_REMOVALS, 2]);
});

test.each([true, false])("bytes are exact only with the location permission: %s", async (granted) => {
  const check = jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(granted);
  const { id } = gallery.add("a.jpg");
  expect(await photos.openPart(id, id, false)).toMatchObject({ exact: granted });
  expect(check).toHaveBeenCalledWith("android.permission.ACCESS_MEDIA_LOCATION");
});
