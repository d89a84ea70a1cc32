import type { Ports } from "@homeward/engine";
import { CHUNK_BYTES, safeName } from "@homeward/protocol";
import type { PickedDocument } from "../types";
import { element } from "./dom.web";

function chooseFiles(): Promise<File[]> {
  return new Promise((resolve) => {
    const input = element("input", { type: "file", multiple: true });
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

export async function pickDocuments({ files, folders }: Ports): Promise<PickedDocument[]> {
  const folder = files.join(folders.data, "picker");
  const chosen = await chooseFiles();
  await files.makeFolder(folder);
  const picked: PickedDocument[] = [];
  for (const file of chosen) {
    const uri = files.join(folder, safeName(`${crypto.randomUUID()}-${file.name}`));
    const writer = await files.openWrite(uri);
    try {
      for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
        await writer.write(
          offset,
          new Uint8Array(await file.slice(offset, offset + CHUNK_BYTES).arrayBuffer()),
        );
      }
    } finally {
      await writer.close();
    }
    picked.push({ uri, name: file.name, sizeBytes: file.size, modifiedAt: file.lastModified });
  }
  return picked;
}

/** A browser's way to give a file to another app. It has been read when this resolves. */
export async function saveAsDownload(url: string, name: string): Promise<void> {
  const href = URL.createObjectURL(await (await fetch(url)).blob());
  element("a", { href, download: name }).click();
  URL.revokeObjectURL(href);
}
