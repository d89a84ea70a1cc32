import type { BlobState } from "@homeward/protocol";
import pLimit from "p-limit";
import { type FileEntry, intendedAfter, looksSame, pathOf } from "../catalog/tables";
import type { Core } from "../core";
import { StaleIndex } from "../drive/failures";
import { isUnchanged } from "../follow/settling";
import { unlessUnreadable } from "../lib/system-errors";
import type { FileStat } from "../ports";
import type { CheckProgress, CheckResult } from "../types";

/** `glance` believes an unchanged size and date. `reread` believes only the bytes. */
export type Scrutiny = "glance" | "reread";

/** `moved`: the index has changed meanwhile, so ask it again. */
type Finding = "intact" | "spoilt" | "moved";

/** Corrects the index after a file was read again. A date that stayed while the bytes changed means damage. */
function record(core: Core, file: FileEntry, stat: FileStat | null, sha256: string | null): void {
  const { catalog, scanner } = core;
  const path = pathOf(file);
  if (stat && sha256 && (sha256 === file.sha256 || stat.mtimeMs === file.mtimeMs)) {
    const content = { stat, sha256, facts: file.facts, intendedSha256: intendedAfter(file, sha256) };
    catalog.change((change) => change.putFile(path, content));
  } else {
    catalog.change((change) => change.remove(file));
    scanner.notice([path]);
  }
}

/** Compares one file with its entry, and corrects the entry. Throws `StaleIndex` when the file has vanished. */
export async function examine(core: Core, file: FileEntry, scrutiny: Scrutiny): Promise<Finding> {
  const { volume, catalog } = core;
  const path = volume.absolute(pathOf(file));
  const stat = () => volume.disk.stat(path);
  // Undefined where the system will not even say whether the file is there.
  const before = (await unlessUnreadable(stat().then((found) => ({ found }))))?.found;
  if (before?.kind === "file" && scrutiny === "glance" && looksSame(file, before)) return "intact";

  const there = before?.kind === "file" && (await volume.isReal(file.folder));
  const sha256 = there ? await unlessUnreadable(core.hashing.ofFile(path)) : null;
  const after = there ? await stat() : null;
  const steadyHash = before && after && isUnchanged(before, after) ? sha256 : null;
  if (after && steadyHash === file.sha256 && looksSame(file, after)) {
    return catalog.isCurrent(file) ? "intact" : "moved";
  }
  return volume.inTurn(async () => {
    if (!catalog.isCurrent(file)) return "moved";
    if (!after && before !== undefined) throw new StaleIndex();
    record(core, file, after, steadyHash);
    return steadyHash === file.sha256 ? "intact" : "spoilt";
  });
}

/** The first file that `choose` gives and that proves intact. Each failure changes what `choose` gives. */
export async function firstIntact(
  core: Core,
  scrutiny: Scrutiny,
  choose: () => FileEntry | undefined,
): Promise<FileEntry | undefined> {
  for (let file = choose(); file; file = choose()) {
    if ((await examine(core, file, scrutiny)) === "intact") return file;
  }
  return undefined;
}

export async function blobStates(core: Core, hashes: string[], scrutiny: Scrutiny): Promise<BlobState[]> {
  const { catalog, deletions, scanner, volume } = core;
  const proven = new Set<string>();
  await pLimit(scrutiny === "glance" ? 32 : 4).map([...new Set(hashes)], async (sha256) => {
    const find = () => firstIntact(core, scrutiny, () => catalog.copyOf(sha256));
    if (catalog.holds(sha256) && (await scanner.retryIfStale(find))) proven.add(sha256);
  });
  await volume.assertPresent();
  // Asked of the index once more, since a file may have gone to the trash while the others were read.
  return hashes.map((sha256) =>
    proven.has(sha256) && catalog.holds(sha256) ? "held" : deletions.has(sha256) ? "deleted" : "absent",
  );
}

export async function checkEveryFile(
  core: Core,
  onProgress?: (progress: CheckProgress) => void,
): Promise<CheckResult> {
  const { catalog, scanner } = core;
  const result: CheckResult = { checked: 0, damaged: [] };
  const readers = pLimit(2);

  async function check(id: number): Promise<void> {
    const file = catalog.query.byId.get({ id });
    if (!file?.isFile) return;
    const finding = await examine(core, file, "reread");
    if (finding === "moved") return check(id);
    if (finding === "spoilt" || file.intendedSha256) result.damaged.push(pathOf(file));
    result.checked++;
    onProgress?.({ checked: result.checked, total: Math.max(result.checked, catalog.state().files) });
  }

  for (let id = 0; ; ) {
    const files = catalog.query.filesAfter.all({ id, limit: 256 });
    const last = files.at(-1);
    if (!last) return { ...result, damaged: result.damaged.sort() };
    await readers.map(files, (file) => scanner.retryIfStale(() => check(file.id), Infinity));
    id = last.id;
  }
}
