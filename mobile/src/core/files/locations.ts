import { Paths } from "expo-file-system";

/*
 * The engine stores uris, and iOS moves an app's folders at every update. So the engine is given uris that start
 * with a name for the folder, and `locate` finds it at the moment of use.
 */
const DOCUMENTS = "homeward-documents:/";
const CACHES = "homeward-caches:/";

/** Never purged by the system, and kept out of its backups. */
export const PRIVATE_FOLDER = `${DOCUMENTS}homeward`;
export const DATA_FOLDER = `${PRIVATE_FOLDER}/data`;
export const PICKED_FOLDER = `${PRIVATE_FOLDER}/picked`;
export const PART_COPIES_FOLDER = `${PRIVATE_FOLDER}/parts`;
export const CACHE_FOLDER = `${CACHES}homeward`;

let roots: [name: string, uri: string][] | undefined;

/** The `file://` uri of today. Any other uri comes back as it is. */
export function locate(uri: string): string {
  roots ??= [
    [DOCUMENTS, Paths.document.uri],
    [CACHES, Paths.cache.uri],
  ];
  const [name, root] = roots.find(([name]) => uri.startsWith(name)) ?? [];
  return name && root ? root.replace(/\/?$/, "/") + uri.slice(name.length) : uri;
}
