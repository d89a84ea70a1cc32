import { HomewardError, joinPath, RawName, safeName } from "@homeward/protocol";
import type { DownloadRequest, UploadRequest } from "../api";
import type { JobRow } from "../database/tables";
import { forEachLimited } from "../lib/async";
import type { Ports } from "../ports";
import type { DownloadSpec } from "./download-target";
import type { FileSpec } from "./file-origin";
import { jobId, newJob, UPLOAD } from "./jobs";

const STATS_AT_ONCE = 32;

/** Picked documents wait here, out of the system's reach, until their jobs end. */
export const outboxOf = ({ files, folders }: Ports) => files.join(folders.data, "outbox");

async function takeOver(ports: Ports, uri: string, id: string): Promise<string> {
  const own = ports.files.join(outboxOf(ports), id);
  await ports.files.makeFolder(outboxOf(ports));
  if (!(await ports.files.place(uri, own)))
    throw new HomewardError("internal", "That file is already queued.");
  return own;
}

export async function uploadJobs(
  ports: Ports,
  requests: UploadRequest[],
  firstRank: number,
): Promise<JobRow[]> {
  const jobs: JobRow[] = [];
  await forEachLimited([...requests.entries()], STATS_AT_ONCE, async ([index, request]) => {
    const { folder, onClash, takeOver: owned = false } = request;
    const name = RawName.safeParse(request.name).data ?? safeName(request.name);
    // A source that cannot be read fails as its own job, when it is hashed.
    const info = await ports.files.stat(request.uri).catch(() => null);
    const id = jobId(
      ports.crypto,
      UPLOAD,
      request.uri,
      folder,
      name,
      onClash,
      owned ? (info?.version ?? "") : "",
    );
    const spec: FileSpec = {
      uri: owned && info ? await takeOver(ports, request.uri, id) : request.uri,
      folder,
      onClash,
      modifiedAt: request.modifiedAt ?? (owned ? (info?.modifiedAt ?? null) : null),
      owned,
    };
    const places = { name, sourcePath: request.uri, destPath: joinPath(folder, name) };
    const content = { assetId: null, sizeBytes: info?.sizeBytes ?? 0, sha256: null };
    jobs[index] = newJob(
      { id, direction: "up", purpose: UPLOAD, rank: firstRank + index, ...places, ...content },
      spec,
    );
  });
  return jobs;
}

export function downloadJobs(
  { crypto, files }: Ports,
  requests: DownloadRequest[],
  firstRank: number,
): JobRow[] {
  return requests.map(({ path, sha256, sizeBytes, modifiedAt, folderUri, purpose, ...request }, index) => {
    // Whatever the computer calls it, it lands in that folder.
    const name = safeName(request.name);
    const id = jobId(crypto, purpose, path, sha256, folderUri, name);
    const places = { name, sourcePath: path, destPath: files.join(folderUri, name) };
    const content = { assetId: null, sizeBytes, sha256 };
    const spec: DownloadSpec = { folderUri, modifiedAt };
    return newJob({ id, direction: "down", purpose, rank: firstRank + index, ...places, ...content }, spec);
  });
}
