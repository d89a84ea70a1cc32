import { randomUUID } from "node:crypto";
import {
  closeSync,
  constants,
  fsync,
  futimesSync,
  linkSync,
  openSync,
  renameSync,
  unlinkSync,
} from "node:fs";
import { copyFile, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { INTERNAL_PREFIX } from "@homeward/protocol";
import { systemCode } from "./file-errors";

const flush = promisify(fsync);

/** Unlike a rename, a link never replaces anything. FAT has no links: there the name is claimed first. */
function moveWithoutReplacing(from: string, to: string): void {
  try {
    linkSync(from, to);
  } catch (error) {
    if (!["EPERM", "ENOTSUP", "ENOSYS", "EISDIR"].includes(systemCode(error))) throw error;
    closeSync(openSync(to, "wx"));
    try {
      renameSync(from, to);
      return;
    } catch (failure) {
      unlinkSync(to);
      throw failure;
    }
  }
  unlinkSync(from);
}

async function placeCopy(from: string, to: string, modifiedAt?: number): Promise<boolean> {
  const beside = join(dirname(to), `${INTERNAL_PREFIX}-${randomUUID()}`);
  try {
    await copyFile(from, beside, constants.COPYFILE_EXCL);
    const placed = await placeFile(beside, to, modifiedAt);
    if (placed) await rm(from);
    return placed;
  } finally {
    await rm(beside, { force: true });
  }
}

/** `Files.place`, also from one drive to another. */
export async function placeFile(from: string, to: string, modifiedAt?: number): Promise<boolean> {
  const file = openSync(from, "r+");
  try {
    if (modifiedAt !== undefined) futimesSync(file, new Date(), new Date(modifiedAt));
    await flush(file);
  } finally {
    closeSync(file);
  }
  try {
    moveWithoutReplacing(from, to);
    return true;
  } catch (error) {
    if (systemCode(error) === "EXDEV") return placeCopy(from, to, modifiedAt);
    if (systemCode(error) === "EEXIST") return false;
    throw error;
  }
}
