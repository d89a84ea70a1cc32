import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { device, isIos, whenInFront } from "../native";
import type { PickedDocument, SharedFile } from "../types";
import { files } from ".";
import { locate, PICKED_FOLDER } from "./locations";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export async function pickDocuments(): Promise<PickedDocument[]> {
  // The picker's own copying holds the main thread, and on iOS what it gives is a copy already.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  const lot = files.join(PICKED_FOLDER, randomUUID());
  const picked: PickedDocument[] = [];
  try {
    for (const { uri: source, name, lastModified } of assets ?? []) {
      await files.makeFolder(lot);
      const uri = files.join(lot, String(picked.length));
      await (isIos() ? files.place(source, uri) : files.copy(source, uri));
      picked.push({ uri, name, sizeBytes: new File(locate(uri)).size, modifiedAt: lastModified });
    }
  } catch (error) {
    await files.remove(lot);
    throw error;
  }
  return picked;
}

/** What another app can read. */
const lentUri = ({ uri }: SharedFile) => (isIos() ? locate(uri) : new File(locate(uri)).contentUri);

function commonType(shared: SharedFile[]): string {
  const [family, ...others] = new Set(shared.map(({ mime }) => mime.split("/")[0]));
  return `${others.length > 0 ? "*" : family}/*`;
}

export async function share(shared: SharedFile[]): Promise<void> {
  const [first, ...others] = shared;
  if (!first) return;
  // expo-sharing takes one file only.
  if (others.length > 0) await device.shareFiles(shared.map(lentUri), commonType(shared));
  else await shareAsync(locate(first.uri), { mimeType: first.mime });
  await whenInFront();
}

export async function openInOtherApp(file: SharedFile): Promise<void> {
  if (isIos()) return share([file]);
  const intent = { data: lentUri(file), type: file.mime, flags: FLAG_GRANT_READ_URI_PERMISSION };
  // Where no app opens this type, the share sheet still offers some that take it.
  await startActivityAsync("android.intent.action.VIEW", intent).then(whenInFront, () => share([file]));
}
