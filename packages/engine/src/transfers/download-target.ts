import { HomewardError, INTERNAL_PREFIX, numberedName, roomNeeded } from "@homeward/protocol";
import type { JobRow } from "../database/tables";
import type { Files } from "../ports";
import type { JobResult, ReadyJob } from "./jobs";
import type { Task } from "./task";

export interface DownloadSpec {
  folderUri: string;
  modifiedAt: number;
}

export const unwritable = (error: unknown) => Promise.reject(HomewardError.from(error, "target_unwritable"));

/** Has the computer read the file again, so that a damaged one stops counting as backed up. */
export async function wrongContent({ client, signal }: Task, job: ReadyJob): Promise<HomewardError> {
  await client.call("verify", { hashes: [job.sha256] }, { signal, workBytes: job.sizeBytes });
  return new HomewardError(
    "hash_mismatch",
    `${job.name} arrived with other content than the computer had listed.`,
  );
}

/** The place on this device that a download goes to. Nothing there is ever overwritten. */
export class DownloadTarget {
  readonly folderUri: string;
  /** Beside the final name, so that placing it is a rename. */
  readonly partialUri: string;
  private readonly modifiedAt: number;

  constructor(
    private readonly files: Files,
    private readonly job: JobRow,
  ) {
    const spec: DownloadSpec = JSON.parse(job.spec);
    this.folderUri = spec.folderUri;
    this.modifiedAt = spec.modifiedAt;
    this.partialUri = files.join(spec.folderUri, `${INTERNAL_PREFIX}-${job.id}.part`);
  }

  /** The result, if this content already stands under the name or a numbered copy of it. */
  async findExisting(job: ReadyJob, signal: AbortSignal): Promise<JobResult | null> {
    for (let copy = 1; ; copy++) {
      const uri = this.candidate(copy);
      const info = await this.files.stat(uri);
      if (!info) return null;
      if (info.sizeBytes !== job.sizeBytes) continue;
      const digest = await this.files.hash(uri, signal).catch(() => null);
      if (digest?.sha256 === job.sha256) return { job, outcome: "held", destPath: uri };
    }
  }

  async place(job: ReadyJob): Promise<JobResult> {
    for (let copy = 1; ; copy++) {
      const uri = this.candidate(copy);
      if (await this.files.place(this.partialUri, uri, this.modifiedAt))
        return { job, outcome: "stored", destPath: uri };
    }
  }

  private candidate(copy: number): string {
    return this.files.join(this.folderUri, numberedName(this.job.name, copy));
  }
}

/** Free space on this device, less what downloads under way have yet to write. */
export class Room {
  private readonly claims = new Set<{ bytes: number }>();

  constructor(private readonly files: Files) {}

  /** Makes the folder, and runs `write` if it has room. `write` lowers the claim as it goes. */
  async within<T>(
    folderUri: string,
    bytes: number,
    write: (claim: { bytes: number }) => Promise<T>,
  ): Promise<T> {
    await this.files.makeFolder(folderUri).catch(unwritable);
    let free = await this.files.freeBytes(folderUri).catch(unwritable);
    for (const other of this.claims) free -= other.bytes;
    if (free < roomNeeded(bytes)) {
      throw new HomewardError(
        "device_full",
        `This device needs ${roomNeeded(bytes)} free bytes for that download.`,
      );
    }
    const claim = { bytes };
    this.claims.add(claim);
    try {
      return await write(claim);
    } finally {
      this.claims.delete(claim);
    }
  }
}
