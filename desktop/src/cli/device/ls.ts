import type { RemoteEntry } from "@homeward/protocol";
import { formatBytes, formatTime } from "../format";
import { report } from "../output";
import { libraryPath, withRemote } from "./remote";

function lineOf({ name, isFolder, sizeBytes, modifiedAt, locked }: RemoteEntry): string {
  const size = (isFolder ? "" : formatBytes(sizeBytes)).padStart(8);
  return `${formatTime(modifiedAt)}  ${size}  ${name}${isFolder ? "/" : ""}${locked ? "  (locked)" : ""}`;
}

export function ls(typed: string): Promise<void> {
  const path = libraryPath(typed);
  return withRemote(async (remote) => {
    const entry = path === "" ? null : await remote.entry(path);
    const entries = !entry || entry.isFolder ? await remote.list(entry?.path ?? "") : [entry];
    report({ entries }, entries.length > 0 ? entries.map(lineOf) : "This folder is empty.");
  });
}
