import { EventEmitter } from "node:events";
import { hasCode } from "@homeward/protocol";
import { Activity } from "./activity";
import { checkEveryFile } from "./content/copies";
import { readableCopy } from "./content/downloads";
import { accessTo, createDeviceApi } from "./device-api";
import { Drive } from "./drive/drive";
import { resetPin } from "./folders/pins";
import { systemCode } from "./lib/system-errors";
import { claimFolder } from "./marker";
import { nodePorts } from "./ports/node-ports";
import { listTrash, restore } from "./trash/trash";
import type { Library, LibraryOptions } from "./types";

export { surveyFolder } from "./survey";
export type * from "./types";

/** Resolves before the folder has been read. Requests that depend on that wait for it. */
export async function openLibrary(options: LibraryOptions): Promise<Library> {
  const { root, readMediaFacts, onError = () => {} } = options;
  const ports = { ...nodePorts(), ...options.ports };
  const id = options.expectedId ?? (await claimFolder(ports.disk, root));
  const activity = new Activity(ports.clock);
  const events = new EventEmitter();
  // A listener's failure must not look like a failure of the change that it was told of.
  const tell = (name: string, detail: unknown) => {
    try {
      events.emit(name, detail);
    } catch (error) {
      onError(error);
    }
  };
  const drive = new Drive(
    {
      root,
      id,
      ports,
      activity,
      readMediaFacts,
      onNews(news) {
        for (const [name, hashes] of Object.entries(news)) if (hashes.length > 0) tell(name, hashes);
      },
      onStored: (deviceId) => tell("stored", deviceId),
    },
    onError,
  );
  await drive.start();
  const { following, changing } = accessTo(drive);

  return {
    id,
    root,
    device: createDeviceApi(drive, activity),
    on(name, listener) {
      events.on(name, listener as (detail: unknown) => void);
      return () => events.off(name, listener as (detail: unknown) => void);
    },

    summary: () =>
      drive
        .use(async ({ volume, catalog, scanner }) => {
          const freeBytes = await volume.disk.freeBytes(volume.root);
          const { files, bytes } = catalog.state();
          return { driveMissing: false, scanning: scanner.isBehind, files, bytes, freeBytes };
        })
        .catch((error) => {
          const scanning = hasCode(error, "busy");
          return { driveMissing: !scanning, scanning, files: 0, bytes: 0, freeBytes: 0 };
        }),
    liveTransfers: () => activity.live(),
    listTrash: () => drive.use((session) => listTrash(session, null)),
    restore: (item) => changing((session) => restore(session, null, item)),
    emptyTrash: () => drive.use(({ trash }) => trash.empty("all")),
    lockedFolders: () => following(({ catalog }) => [...catalog.locks.keys()].sort()),
    resetPin: (path) => changing((session) => resetPin(session, path)),
    check: (onProgress) =>
      drive.use(async (session) => {
        await session.scanner.catchUp(Infinity);
        return checkEveryFile(session, onProgress);
      }),
    forgetDevice: (deviceId) =>
      drive
        .use(({ guard, staging }) => {
          guard.forgetDevice(deviceId);
          return staging.dropWhere((staged) => staged.deviceId === deviceId);
        })
        .catch((error) => {
          // With the drive away there are no grants, and the staging expires by itself.
          if (!hasCode(error, "drive_missing")) throw error;
        }),

    readableCopy: (caller, sha256) => following((session) => readableCopy(session, caller, sha256)),
    thumbnailsFolder: () =>
      drive.use(async ({ volume }) => {
        const folder = volume.hidden("thumbnails");
        await volume.disk.makeFolder(folder).catch((error) => {
          if (systemCode(error) !== "EEXIST") throw error;
        });
        return folder;
      }),
    uploadsActive: () => activity.isUploading(),

    rescan: () => drive.use(({ scanner }) => scanner.scan()),
    async close() {
      await drive.close();
      await ports.hashing.close();
    },
  };
}
