import { basename } from "node:path";
import type { DeviceAlbum } from "@homeward/engine";
import { walkFolders } from "../walk";
import { assetsAmong } from "./asset";

/** The album of all that the folder holds, like the iPhone's Recents. No subfolder can have this name. */
export const WHOLE_ROLL = ".";

/** Each subfolder with all below it; and the whole roll, unless a camera folder and its siblings cover it. */
export function listAlbums(root: string): DeviceAlbum[] {
  const counts = new Map<string, number>();
  for (const { folder, entries } of walkFolders(root, "", () => {})) {
    const [top = ""] = folder.split("/");
    counts.set(top, (counts.get(top) ?? 0) + assetsAmong(entries).size);
  }
  const camera = [...counts.keys()].find((name) => /^(camera|dcim)$/i.test(name));
  const albums = [...counts]
    .filter(([name]) => name !== "")
    .map(([name, itemCount]) => ({ id: name, title: name, itemCount, isCamera: name === camera }));
  if (camera && counts.get("") === 0) return albums;
  const itemCount = [...counts.values()].reduce((sum, count) => sum + count);
  return [{ id: WHOLE_ROLL, title: basename(root), itemCount, isCamera: !camera }, ...albums];
}
