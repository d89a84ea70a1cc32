import { HomewardError, type ParsedInput, PIN_ATTEMPTS, PIN_LOCKOUT_MS } from "@homeward/protocol";
import { type FolderEntry, pathOf } from "../catalog/tables";
import type { Core } from "../core";
import { notFound } from "../drive/failures";
import { hashOfText, randomToken } from "../lib/tokens";
import type { Caller } from "../types";
import {
  type FolderNote,
  type Lock,
  NO_ATTEMPTS,
  refreshNote,
  UNREADABLE_LOCK,
  writeNote,
} from "./folder-note";

function tooManyPins(lockedUntil: number, now: number): HomewardError {
  return new HomewardError("too_many_pins", "Too many wrong PINs. Try again in a few minutes.", {
    lockedUntil: new Date(lockedUntil).toISOString(),
    retryAfterMs: Math.ceil(lockedUntil - now),
  });
}

/** A guess is saved as wrong before it is checked, so that no crash or failed write gives a free one. In a turn. */
async function tryPin(core: Core, path: string, note: FolderNote, lock: Lock, pin: string): Promise<void> {
  if (lock.id === UNREADABLE_LOCK.id) {
    throw new HomewardError("wrong_pin", "This folder's PIN cannot be read. Reset it on the computer.");
  }
  const now = core.volume.clock.now();
  if (note.lockedUntil !== null && note.lockedUntil > now) throw tooManyPins(note.lockedUntil, now);

  const failedAttempts = note.failedAttempts + 1;
  const lockedUntil = failedAttempts >= PIN_ATTEMPTS ? now + PIN_LOCKOUT_MS : null;
  await writeNote(core, path, { ...note, failedAttempts: lockedUntil ? 0 : failedAttempts, lockedUntil });
  if (hashOfText(lock.salt + pin) === lock.pinHash) return writeNote(core, path, { ...note, ...NO_ATTEMPTS });
  if (lockedUntil) throw tooManyPins(lockedUntil, now);
  throw new HomewardError("wrong_pin", "That PIN is wrong.", { attemptsLeft: PIN_ATTEMPTS - failedAttempts });
}

/** What was deleted from a folder is as locked as the folder, so the trash follows each change. */
async function changeLock(
  core: Core,
  folder: FolderEntry,
  note: FolderNote,
  pin: string | null,
): Promise<void> {
  const path = pathOf(folder);
  const salt = randomToken();
  const lock =
    pin === null ? null : { id: note.lock?.id ?? randomToken(), salt, pinHash: hashOfText(salt + pin) };
  await writeNote(core, path, { ...note, ...NO_ATTEMPTS, lock });
  await core.trash.relock(path, note.lock, lock);
}

export function unlock(core: Core, caller: Caller, { path, pin }: ParsedInput<"unlock">) {
  return core.volume.inTurn(async () => {
    const folder = core.guard.findFolder(caller, path);
    const note = await refreshNote(core, folder);
    // Another device may just have cleared the PIN. The folder is open, and the grant opens nothing.
    if (!note.lock) return { grant: randomToken() };
    await tryPin(core, pathOf(folder), note, note.lock, pin);
    return { grant: core.guard.grant(caller, note.lock) };
  });
}

export function setPin(core: Core, caller: Caller, { path, pin, currentPin }: ParsedInput<"setPin">) {
  return core.volume.inTurn(async () => {
    const folder = core.guard.findFolder(caller, path);
    const note = await refreshNote(core, folder);
    if (note.lock) {
      if (currentPin === undefined) {
        throw new HomewardError("folder_locked", "Changing or clearing a PIN needs the current one.", {
          lockedPath: pathOf(folder),
        });
      }
      await tryPin(core, pathOf(folder), note, note.lock, currentPin);
    }
    await changeLock(core, folder, note, pin);
  });
}

/** For the owner at the computer. */
export function resetPin(core: Core, path: string): Promise<void> {
  return core.volume.inTurn(async () => {
    const folder = core.catalog.at(path);
    if (folder?.isFile !== 0) throw notFound();
    await changeLock(core, folder, await refreshNote(core, folder), null);
  });
}
