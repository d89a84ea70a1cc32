import type { Ports } from "../../ports";

/** Each download has a folder of its own here, outside the cache, until it is whole. */
export function incomingRoot({ files, folders }: Ports): string {
  return files.join(folders.data, "incoming");
}

export function incomingFolder(ports: Ports, id: string): string {
  return ports.files.join(incomingRoot(ports), id);
}

/** The id of the folder that a finished download lies in. */
export function incomingId(uri: string): string {
  return uri.split(/[/\\]/).slice(-2)[0] ?? "";
}
