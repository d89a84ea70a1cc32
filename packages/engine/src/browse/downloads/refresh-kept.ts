import {
  baseName,
  hasCode,
  joinPath,
  parentPath,
  type RemoteEntry,
  type RemoteMedia,
} from "@homeward/protocol";
import type { RemoteFile } from "../../api";
import type { ServerClient } from "../../client/server-client";
import type { Core } from "../../core";
import { createErrand } from "../errand";
import { type Mirror, stampOf } from "../media/mirror";
import type { KeptRow } from "../tables";
import type { KeptFiles } from "./kept-files";

const SHORTEST_REST_MS = 1000;
const REST_PER_FILE_MS = 200;

/** Follows each kept file on the computer: a newer version is fetched, and a rename or a lock is noted. */
export function refreshKept(
  core: Core,
  { kept, mirror }: { kept: KeptFiles; mirror: Mirror },
  fetch: (files: RemoteFile[]) => Promise<void>,
): void {
  const { db, link, locks, closing: signal } = core;
  let checked: string | null = null;

  /** Paths that may hold that content now: by the media listing, by its name, and in its old folder. */
  async function findMoved(client: ServerClient, { path, sha256 }: KeptRow): Promise<string | undefined> {
    await mirror.catchUp();
    const listed = await db
      .selectFrom("remoteParts")
      .innerJoin("remoteMedia", "id", "mediaId")
      .select("item")
      .where("sha256", "=", sha256)
      .executeTakeFirst();
    if (listed) {
      const item: RemoteMedia = JSON.parse(listed.item);
      const part = item.parts.find((candidate) => candidate.sha256 === sha256);
      const listedPath = joinPath(parentPath(item.path), part?.name ?? "");
      if (listedPath !== path) return listedPath;
    }
    const pathAmong = (entries: RemoteEntry[]) => entries.find((entry) => entry.sha256 === sha256)?.path;
    let found = pathAmong((await client.call("search", { q: baseName(path) }, { signal })).entries);
    try {
      for (let after: string | null | undefined; !found && after !== null; ) {
        const page = await client.call("listFiles", { path: parentPath(path), after }, { signal });
        found = pathAmong(page.entries);
        after = page.next;
      }
    } catch (error) {
      if (!hasCode(error, "not_found", "folder_locked", "invalid_path")) throw error;
    }
    return found;
  }

  async function check(client: ServerClient, row: KeptRow, epoch: string) {
    let entry: RemoteEntry | null = null;
    try {
      entry = await client.call("getEntry", { path: row.path }, { signal });
    } catch (error) {
      if (!hasCode(error, "not_found", "folder_locked", "invalid_path")) throw error;
      const gate = error.details.lockedPath;
      if (gate !== undefined)
        return gate.length > (row.gate?.length ?? 0) ? kept.update(row, { gate }) : undefined;
    }
    if (entry?.sha256 === row.sha256) return kept.confirm(row, row.path);
    // Other content under the same path in another library is no newer version.
    if (row.epoch !== epoch) return;
    if (entry?.sha256 && !row.astray) {
      const { path, sha256, sizeBytes, modifiedAt } = entry;
      return fetch([{ path, sha256, sizeBytes, modifiedAt: Date.parse(modifiedAt) }]);
    }
    // This may be the only copy now, so no later file under its name may replace it.
    if ((await client.headBlob(row.sha256, { signal })) !== "held")
      return kept.update(row, { epoch: null, astray: 0 });
    const path = await findMoved(client, row);
    if (path !== undefined) await kept.confirm(row, path);
    else if (!row.astray) await kept.update(row, { astray: 1 });
  }

  const checkAll = createErrand(core, async () => {
    const status = link.status.getState().current;
    const rows = await kept.all();
    if (!status || rows.length === 0) return 0;
    const client = await link.client();
    for (const row of rows) await check(client, row, status.epoch);
    checked = stampOf(status);
    return Math.max(SHORTEST_REST_MS, rows.length * REST_PER_FILE_MS);
  });

  link.status.subscribe(({ current }) => {
    if (current && stampOf(current) !== checked) checkAll();
  });
  locks.state.subscribe(({ unlocked }, before) => {
    if (unlocked.length > before.unlocked.length) checkAll();
  });
}
