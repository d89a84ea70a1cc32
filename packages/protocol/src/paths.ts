import { HomewardError } from "./errors";
import { MAX_PATH_DEPTH, MAX_PATH_LENGTH } from "./limits";
import { isInternalName, nameKey } from "./names";

/* A library path is names joined by "/", with no slash at either end. The root is "". */

/** The names along `path`. Throws `invalid_path` for one that could lead out of the library. */
export function pathNames(path: string): string[] {
  if (path === "") return [];
  if (path.length > MAX_PATH_LENGTH) {
    throw new HomewardError("invalid_path", `A path has at most ${MAX_PATH_LENGTH} characters.`);
  }
  const names = path.split("/");
  if (names.length > MAX_PATH_DEPTH) {
    throw new HomewardError("invalid_path", `Folders nest at most ${MAX_PATH_DEPTH} deep.`);
  }
  if (names.some((name) => name === "" || name === "." || name === ".." || name.includes("\0"))) {
    throw new HomewardError("invalid_path", `${JSON.stringify(path)} is not a path inside the library.`);
  }
  return names;
}

/** As `pathNames`, for a path that must name something that routes may reach. */
export function visiblePathNames(path: string): string[] {
  const names = pathNames(path);
  if (names.some(isInternalName)) {
    throw new HomewardError("invalid_path", `${JSON.stringify(path)} is reserved for Homeward's own files.`);
  }
  return names;
}

export function joinPath(...pieces: string[]): string {
  return pieces.filter((piece) => piece !== "").join("/");
}

export function parentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf("/")));
}

export function baseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

/** True when `path` is `folder` or lies below it. */
export function isWithin(path: string, folder: string): boolean {
  return folder === "" || `${nameKey(path)}/`.startsWith(`${nameKey(folder)}/`);
}

/** A folder cannot go into itself or one of its own descendants. */
export function assertMovable(path: string, intoFolder: string): void {
  if (isWithin(intoFolder, path))
    throw new HomewardError("invalid_move", "A folder cannot be moved into itself.");
}
