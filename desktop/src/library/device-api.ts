import { baseName, totalLength } from "@homeward/protocol";
import type { Activity } from "./activity";
import { blobChangesSince, mediaSince } from "./catalog/feeds";
import { blobStates } from "./content/copies";
import { readBatch } from "./content/downloads";
import { findMark } from "./content/marks";
import type { Drive } from "./drive/drive";
import { stillReading } from "./drive/failures";
import { getEntry, listFiles, search } from "./folders/browse";
import { changeEntry, createFolder } from "./folders/organize";
import { setPin, unlock } from "./folders/pins";
import type { Session } from "./session";
import { deleteEntry, listTrash, restore } from "./trash/trash";
import type { Caller, DeviceApi, LiveTransfer } from "./types";

type Work<T> = (session: Session) => T | Promise<T>;

/** The ways to use the library, by how much of the folder the index must have seen. */
export function accessTo(drive: Drive) {
  const after =
    (mayLag: (session: Session) => boolean) =>
    <T>(work: Work<T>): Promise<T> =>
      drive.use(async (session) => {
        const caughtUp = session.scanner.catchUp();
        if (mayLag(session)) await caughtUp.catch(() => {});
        else if (!(await caughtUp)) throw stillReading();
        return work(session);
      });
  /** For what says that content is absent, stores it, or must know every lock. */
  const exact = after(() => false);
  return {
    /** For the feeds, which deliver later what they lack now. */
    following: after(() => true),
    /** For listings, which may be a little old, but must not be partial. */
    browsing: after(({ catalog }) => catalog.state().complete === 1),
    exact,
    changing: <T>(work: (session: Session) => Promise<T>) =>
      exact((session) =>
        session.scanner
          .retryIfStale(() => work(session))
          .catch((error) => {
            session.scanner.scanAfter(error);
            throw error;
          }),
      ),
  };
}

export function createDeviceApi(drive: Drive, activity: Activity): DeviceApi {
  const { following, browsing, exact, changing } = accessTo(drive);
  const nothing = () => ({});

  function noteBatch(
    { deviceId }: Caller,
    direction: LiveTransfer["direction"],
    name: string,
    files: { bytes: Uint8Array }[],
  ) {
    const sizeBytes = totalLength(files.map(({ bytes }) => bytes));
    activity.note({
      id: `${deviceId}-${direction}`,
      deviceId,
      direction,
      name,
      sizeBytes,
      bytesDone: sizeBytes,
    });
  }

  return {
    status: () =>
      following(async ({ volume, catalog }) => {
        const freeBytes = await volume.disk.freeBytes(volume.root);
        const { epoch, cursor } = catalog.state();
        const blobCursor = catalog.query.lastBlobChange.get({})?.seq ?? 0;
        const lockedPaths = [...catalog.locks.keys()].filter((path) => catalog.locksOver(path).length === 1);
        return { epoch, cursor, blobCursor, freeBytes, lockedPaths: lockedPaths.sort() };
      }),

    headBlob: (sha256) =>
      exact(async (session) => (await blobStates(session, [sha256], "glance"))[0] ?? "absent"),
    lookUp: (_, { hashes }) =>
      exact(async (session) => ({ states: await blobStates(session, hashes, "glance") })),
    verify: (_, { hashes }) =>
      exact(async (session) => ({ states: await blobStates(session, hashes, "reread") })),
    findMark: (_, { mark }) => exact((session) => findMark(session, mark)),
    revive: (_, { hashes }) =>
      drive.use(({ volume, deletions }) => volume.inTurn(() => deletions.forget(hashes))).then(nothing),
    blobChanges: (_, query) => following(({ catalog }) => blobChangesSince(catalog, query)),
    listMedia: (_, query) => following(({ catalog }) => mediaSince(catalog, query)),

    openTransfer: (caller, description, id) =>
      (description.direction === "up" ? exact : browsing)(({ transfers }) =>
        transfers.open(caller, id, description),
      ),
    getTransfer: (caller, _, id) => browsing(({ transfers }) => transfers.get(caller, id)),
    completeTransfer: (caller, _, id) => exact(({ transfers }) => transfers.complete(caller, id)),
    closeTransfer: (caller, _, id) => drive.use(({ transfers }) => transfers.close(caller, id)).then(nothing),
    putChunk: (caller, id, index, bytes) =>
      drive.use(({ transfers }) => transfers.putChunk(caller, id, index, bytes)),
    getChunk: (caller, id, index) => drive.use(({ transfers }) => transfers.getChunk(caller, id, index)),
    copyBatch: (caller, { files }) =>
      exact(async ({ intake }) => ({ results: await intake.copyBatch(caller, files) })),
    uploadBatch: (caller, files) =>
      exact(({ intake }) => {
        noteBatch(caller, "up", files.at(-1)?.meta.target.name ?? "", files);
        return intake.storeBatch(caller, files);
      }),
    downloadBatch: (caller, files) =>
      browsing(async (session) => {
        const items = await readBatch(session, caller, files);
        noteBatch(caller, "down", baseName(files.at(-1)?.path ?? ""), items);
        return items;
      }),

    listFiles: (caller, query) => browsing((session) => listFiles(session, caller, query)),
    getEntry: (caller, { path }) => browsing((session) => getEntry(session, caller, path)),
    search: (_, query) => browsing((session) => search(session, query)),
    createFolder: (caller, input) => changing((session) => createFolder(session, caller, input)),
    changeEntry: (caller, input) => changing((session) => changeEntry(session, caller, input)),
    deleteEntry: (caller, input) => changing((session) => deleteEntry(session, caller, input)),
    listTrash: (caller) => exact((session) => ({ items: listTrash(session, caller) })),
    restore: (caller, { id }) => changing((session) => restore(session, caller, id)),

    setPin: (caller, input) => changing((session) => setPin(session, caller, input)).then(nothing),
    unlock: (caller, input) => changing((session) => unlock(session, caller, input)),
    endUnlock: (caller, { grant }) => drive.use(({ guard }) => guard.endGrant(caller, grant)).then(nothing),
  };
}
