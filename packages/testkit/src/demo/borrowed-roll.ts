import type { PhotoLibrary } from "@homeward/engine";

/** The user's own folder as a roll that is only ever read: removing hides an asset, and saving goes to `scratch`. */
export function borrowedRoll(roll: PhotoLibrary, scratch: Pick<PhotoLibrary, "save">): PhotoLibrary {
  const hidden = new Set<string>();
  return {
    ...roll,
    listAssets: (albumId, onPage) =>
      roll.listAssets(albumId, (page) => onPage(page.filter(({ id }) => !hidden.has(id)))),
    parts: async (id) => (hidden.has(id) ? null : roll.parts(id)),
    async remove(ids) {
      for (const id of ids) hidden.add(id);
      return ids;
    },
    save: scratch.save,
  };
}
