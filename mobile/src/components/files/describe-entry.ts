import { parentPath, type RemoteEntry } from "@homeward/protocol";
import { i18n } from "@/i18n";
import { formatBytes, formatDate } from "@/i18n/format";

/** The line under a name: what it is, then its date or, among search results, where it is. */
export function describeEntry(entry: RemoteEntry, withPlace = false): string {
  if (entry.locked && !withPlace) return i18n.t("files:lockedFolder");
  const kind = entry.isFolder ? i18n.t("files:folder") : formatBytes(entry.sizeBytes);
  return `${kind} · ${withPlace ? parentPath(entry.path) || i18n.t("files:root") : formatDate(entry.modifiedAt)}`;
}
