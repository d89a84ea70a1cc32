import {
  assetStem,
  backupFolder,
  baseName,
  captureInstant,
  editEnding,
  HomewardError,
  joinPath,
  numberedName,
  type Placement,
  parentPath,
  roomNeeded,
  safeName,
  splitName,
  type Upload,
} from "@homeward/protocol";
import { hashOf } from "../bytes";
import { safePath } from "./file-routes";
import type { MemoryLibrary } from "./library";
import type { Caller, Locks } from "./locks";

type Target<Kind> = Extract<Upload["target"], { kind: Kind }>;

/** Where uploads go, and which of them need no bytes. */
export class Placer {
  constructor(
    private readonly library: MemoryLibrary,
    private readonly locks: Locks,
  ) {}

  /** Null when the bytes must be sent. */
  withoutBytes(caller: Caller, upload: Upload): Placement | null {
    const settled = this.#settled(caller, upload);
    if (settled || upload.target.kind === "backup") return settled;
    const copy = this.locks.readable(caller, upload.sha256)?.file;
    return copy ? this.store(caller, upload, copy.bytes) : null;
  }

  assertRoom(sizeBytes: number): void {
    if (this.library.freeBytes < roomNeeded(sizeBytes))
      throw new HomewardError("disk_full", "The disk is full.");
  }

  store(caller: Caller, upload: Upload, bytes: Uint8Array): Placement {
    if (hashOf(bytes) !== upload.sha256) throw new HomewardError("hash_mismatch", "The file's hash differs.");
    const settled = this.#settled(caller, upload);
    if (settled) return settled;
    this.assertRoom(bytes.length);
    const { target } = upload;
    const path = target.kind === "backup" ? this.#storeBackup(target, bytes) : this.#storeFile(target, bytes);
    return { outcome: "stored", path: this.locks.isOpen(caller, path) ? this.library.get(path).path : null };
  }

  #settled(caller: Caller, { sha256, target }: Upload): Placement | null {
    if (target.kind === "backup") {
      const state = this.library.stateOf(sha256);
      if (state !== "absent")
        return { outcome: state, path: this.locks.readable(caller, sha256)?.path ?? null };
      const original = target.role === "original" ? "held" : this.library.stateOf(target.original ?? "");
      if (original === "absent") throw new HomewardError("original_missing", "The original has not arrived.");
      return original === "deleted" ? { outcome: "deleted", path: null } : null;
    }
    const folder = safePath(target.folder);
    this.locks.assertOpen(caller, folder);
    for (let copy = 1; ; copy++) {
      const entry = this.library.find(joinPath(folder, numberedName(safeName(target.name), copy)));
      if (entry?.file?.sha256 === sha256) return { outcome: "held", path: entry.path };
      if (!entry || target.onClash === "replace") return null;
    }
  }

  #storeFile({ folder, name, modifiedAt, onClash }: Target<"file">, bytes: Uint8Array): string {
    const wanted = joinPath(safePath(folder), safeName(name));
    if (onClash === "replace" && this.library.find(wanted)?.file) this.library.delete(wanted);
    const path = this.library.freePath(safePath(folder), safeName(name));
    this.library.put(path, bytes, { modifiedAt });
    return path;
  }

  #storeBackup(
    { kind: _, name, role, original = "", ...facts }: Target<"backup">,
    bytes: Uint8Array,
  ): string {
    const { extension } = splitName(safeName(name));
    const beside = this.library.copiesOf(original)[0]?.path ?? "";
    const stem = assetStem(baseName(beside));
    const candidate = (copy: number) => {
      if (role === "original")
        return joinPath(backupFolder(facts.takenAt), numberedName(safeName(name), copy));
      const ending =
        role === "edit" ? stem + editEnding(extension, copy) : numberedName(stem + extension, copy);
      return joinPath(parentPath(beside), ending);
    };
    let copy = 1;
    while (this.library.find(candidate(copy))) copy++;
    const modifiedAt = new Date(captureInstant(facts.takenAt)).toISOString();
    this.library.put(candidate(copy), bytes, { modifiedAt, facts });
    return candidate(copy);
  }
}
