import { execFileSync } from "node:child_process";
import { closeSync, constants, lstatSync, openSync, readdirSync, readFileSync, statSync } from "node:fs";
import { systemCode } from "../file-errors";

/** Whether a program holds that file open for writing. */
export type HasWriter = (path: string) => boolean;

/** libuv's flag for opening with no sharing on Windows, for which Node has no name. */
const UV_FS_O_EXLOCK = 0x1000_0000;
const LSOF_TIMEOUT_MS = 60_000;

const identity = ({ dev, ino }: { dev: bigint; ino: bigint }) => `${dev}:${ino}`;
const among =
  (written: Set<string>): HasWriter =>
  (path) =>
    written.has(identity(lstatSync(path, { bigint: true })));

/** A program may end or close a file at any moment, and another user's may not be looked at. */
function ifVisible(look: () => void): void {
  try {
    look();
  } catch (error) {
    if (!["ENOENT", "ESRCH", "EACCES", "EPERM", "ESTALE", "ENOTCONN"].includes(systemCode(error)))
      throw error;
  }
}

export function writersInProc(): HasWriter {
  const written = new Set<string>();
  function note(pid: string, fd: string): void {
    const [, flags = "0"] = /^flags:\s*(\d+)/m.exec(readFileSync(`/proc/${pid}/fdinfo/${fd}`, "utf8")) ?? [];
    if (Number.parseInt(flags, 8) & (constants.O_WRONLY | constants.O_RDWR))
      written.add(identity(statSync(`/proc/${pid}/fd/${fd}`, { bigint: true })));
  }
  for (const pid of readdirSync("/proc").filter((name) => /^\d+$/.test(name))) {
    ifVisible(() => {
      for (const fd of readdirSync(`/proc/${pid}/fd`)) ifVisible(() => note(pid, fd));
    });
  }
  return among(written);
}

export function writersByLsof(): HasWriter {
  // One line for each field of a file: access (`u` is read and write), device and inode. No name is looked up.
  const listing = execFileSync("lsof", ["-nPlw", "-F", "faDi"], {
    encoding: "utf8",
    maxBuffer: Number.POSITIVE_INFINITY,
    timeout: LSOF_TIMEOUT_MS,
  });
  const files = [...listing.matchAll(/^a[wu]\nD(0x[0-9a-f]+)\ni(\d+)$/gm)];
  return among(
    new Set(files.map(([, dev = "", ino = ""]) => identity({ dev: BigInt(dev), ino: BigInt(ino) }))),
  );
}

/** A reader stands in the way of this too. */
function refusesExclusiveOpen(path: string): boolean {
  try {
    closeSync(openSync(path, constants.O_RDONLY | UV_FS_O_EXLOCK));
    return false;
  } catch (error) {
    if (systemCode(error) === "EBUSY") return true;
    throw error;
  }
}

/** Looks once, for any number of files. Throws when it cannot look. */
export function findWriters(): HasWriter {
  if (process.platform === "win32") return refusesExclusiveOpen;
  return process.platform === "linux" ? writersInProc() : writersByLsof();
}
