import { type Crypto, encodeJson, nameKey, sha256Hex } from "@homeward/protocol";
import { sql } from "kysely";

/** A name for those facts together, which is safe as a file name. */
export function idOf(crypto: Crypto, ...facts: string[]): string {
  return sha256Hex(crypto, encodeJson(facts)).slice(0, 32);
}

/** A folder's key begins with the key of each folder above it. */
export function folderKeyOf(path: string): string {
  return path === "" ? "" : `${nameKey(path)}/`;
}

/** For a table with a `folderKey`: the rows of that folder and of all below it. "0" follows "/". */
export function inFolder(path: string) {
  return sql<boolean>`folderKey >= ${folderKeyOf(path)} AND folderKey < ${`${nameKey(path)}0`}`;
}
