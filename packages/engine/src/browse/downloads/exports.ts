import {
  captureInstant,
  joinPath,
  parentPath,
  type RemoteMedia,
  type RemotePart,
  safeName,
} from "@homeward/protocol";
import type { Core } from "../../core";
import { insertRows } from "../../database/bulk";
import { inGroupsOf } from "../../lib/async";
import { idOf } from "../keys";
import { takeTurns } from "../turns";
import { incomingFolder, incomingId } from "./incoming";

const PURPOSE = "export";
const QUEUED_AT_ONCE = 500;

/** Gives the function that queues assets for the gallery. Each is saved once its last part has arrived. */
export function createExporter({ db, ports, queue, spawn }: Core): (items: RemoteMedia[]) => Promise<void> {
  const { files, photos } = ports;
  const inTurn = takeTurns();
  const uriOf = (id: string, part: RemotePart) => files.join(incomingFolder(ports, id), safeName(part.name));

  async function enqueue(items: RemoteMedia[]) {
    const exports = items.map((item) => {
      const id = idOf(ports.crypto, PURPOSE, ...item.parts.map(({ sha256 }) => sha256));
      return { id, item };
    });
    const rows = exports.map(({ id, item }) => ({ id, item: JSON.stringify(item), jobIds: "[]" }));
    await insertRows(db, "galleryExports", rows);
    const jobIds = await queue.download(
      exports.flatMap(({ id, item }) =>
        item.parts.map(({ name, sha256, sizeBytes }) => {
          const source = { path: joinPath(parentPath(item.path), name), sha256, sizeBytes };
          const target = { folderUri: incomingFolder(ports, id), name: safeName(name) };
          return { ...source, ...target, modifiedAt: captureInstant(item.takenAt), purpose: PURPOSE };
        }),
      ),
    );
    for (const { id, item } of exports) await setJobs(id, jobIds.splice(0, item.parts.length));
  }

  function setJobs(id: string, jobIds: string[] | null) {
    return db
      .updateTable("galleryExports")
      .set({ jobIds: jobIds && JSON.stringify(jobIds) })
      .where("id", "=", id)
      .execute();
  }

  async function saveIfWhole(id: string) {
    const row = await db.selectFrom("galleryExports").selectAll().where("id", "=", id).executeTakeFirst();
    if (row) {
      const item: RemoteMedia = JSON.parse(row.item);
      const found = await Promise.all(item.parts.map((part) => files.stat(uriOf(id, part))));
      // One part of a cancelled export has been retried, which brings the others back.
      if (found.includes(null)) return row.jobIds === null ? spawn(enqueue([item])) : undefined;
      const parts = item.parts.map((part) => ({
        uri: uriOf(id, part),
        name: safeName(part.name),
        role: part.role,
      }));
      await photos.save(parts, item.takenAt);
      await db.deleteFrom("galleryExports").where("id", "=", id).execute();
    }
    await files.remove(incomingFolder(ports, id));
  }

  async function cancelWith(jobId: string) {
    const row = await db
      .selectFrom("galleryExports")
      .selectAll()
      .where("jobIds", "like", `%"${jobId}"%`)
      .executeTakeFirst();
    if (!row?.jobIds) return;
    await setJobs(row.id, null);
    const jobIds: string[] = JSON.parse(row.jobIds);
    for (const other of jobIds) if (other !== jobId) await queue.cancel(other);
    await files.remove(incomingFolder(ports, row.id));
  }

  queue.onDownloaded(PURPOSE, (_job, uri) => inTurn(() => saveIfWhole(incomingId(uri))));
  queue.onSettled((job) => {
    if (job.purpose === PURPOSE && job.state === "cancelled") spawn(cancelWith(job.id));
  });

  return async (items) => {
    // The gallery gets one copy of what the computer holds twice.
    const distinct = new Map(items.map((item) => [item.parts.map(({ sha256 }) => sha256).join(), item]));
    for (const group of inGroupsOf(QUEUED_AT_ONCE, [...distinct.values()])) await enqueue(group);
  };
}
