import {
  backupFolder,
  fitName,
  joinPath,
  nameKey,
  numberedName,
  type Placement,
  pathNames,
  safeName,
  type Upload,
} from "@homeward/protocol";
import type { FileContent } from "../catalog/change";
import { type FileEntry, pathOf } from "../catalog/tables";
import { stemKeyOf } from "../catalog/views";
import type { Core } from "../core";
import { placeTogether } from "../drive/place";
import { ensureFolders } from "../folders/make-folder";
import { moveToTrash } from "../trash/trash";
import type { Caller } from "../types";
import { type IsPromised, nameForOriginal, nameForPart } from "./naming";
import {
  type BackupTarget,
  DELETED,
  type FileTarget,
  heldAs,
  originalMissing,
  originalOf,
  placementAt,
  sameFileIn,
  wasDeleted,
} from "./standing";

/** An upload whose bytes are hashed and flushed, in a file of the hidden folder. */
export interface Arrival {
  caller: Caller;
  upload: Upload;
  from: string;
  content: FileContent;
  /** Names that turned out to be taken on disk. */
  refusedNames: Set<string>;
}

export interface Spot {
  folder: string;
  name: string;
}

/** `later`: it depends on another arrival of this wave, so it waits until that one is in the index. */
export type Plan = Spot | Placement | "later";

/** Chooses the places of arrivals that are stored together, without any two choosing the same. In a turn. */
export class Wave {
  private readonly contents = new Set<string>();
  private readonly names = new Set<string>();
  private readonly stems = new Set<string>();
  private readonly folders = new Map<string, string>();
  private readonly realFolders = new Set<string>();

  constructor(private readonly core: Core) {}

  async plan(arrival: Arrival): Promise<Plan> {
    const { target, sha256 } = arrival.upload;
    const plan =
      target.kind === "file" ? await this.planFile(arrival, target) : await this.planBackup(arrival, target);
    if (plan === "later") this.contents.add(sha256);
    if (plan === "later" || "outcome" in plan) return plan;
    pathNames(pathOf(plan));
    await this.assertReal(plan.folder);
    this.contents.add(sha256);
    this.names.add(joinPath(plan.folder, nameKey(plan.name)));
    const stem = this.stemOf(plan);
    if (stem) this.stems.add(stem);
    return plan;
  }

  private async planFile(arrival: Arrival, target: FileTarget): Promise<Plan> {
    const { core } = this;
    const { caller, upload } = arrival;
    const folder = await this.ensure(caller, target.folder);
    const same = sameFileIn(core.catalog, folder, upload.sha256, target);
    if (same) return placementAt(core, caller, "held", same);

    for (let copy = 1; ; copy++) {
      const name = numberedName(safeName(target.name), copy);
      if (this.names.has(joinPath(folder, nameKey(name)))) return "later";
      const occupant = core.catalog.child(folder, name);
      if (occupant?.isFile && target.onClash === "replace") {
        await moveToTrash(core, [occupant]);
        return { folder, name };
      }
      if (!occupant && !arrival.refusedNames.has(name)) return { folder, name };
    }
  }

  private async planBackup(arrival: Arrival, target: BackupTarget): Promise<Plan> {
    const { core } = this;
    const { catalog } = core;
    const { caller, upload } = arrival;
    const { sha256 } = upload;
    const originalHash = originalOf(upload);
    if (this.contents.has(sha256) || this.contents.has(originalHash ?? "")) return "later";
    const held = heldAs(core, caller, upload);
    if (held) return placementAt(core, caller, "held", held);
    if (wasDeleted(core, upload)) return DELETED;

    const damaged = catalog.query.damaged.get({ sha256 });
    if (damaged) return this.setAside(damaged);

    const name = safeName(target.name);
    if (!originalHash) {
      const folder = await this.ensure(null, backupFolder(target.takenAt));
      return { folder, name: nameForOriginal(catalog, folder, name, this.promisedIn(folder, arrival)) };
    }
    const original = catalog.bestCopyOf(originalHash);
    if (!original) throw originalMissing();
    if (this.stems.has(this.stemOf(original) ?? "")) return "later";
    const isPromised = this.promisedIn(original.folder, arrival);
    return {
      folder: original.folder,
      name: nameForPart(catalog, original, { name, role: target.role }, isPromised),
    };
  }

  /** The good copy takes the damaged file's place among its asset's parts. The damaged one stays beside it. */
  private async setAside(damaged: FileEntry): Promise<Spot> {
    const { volume, catalog } = this.core;
    const { folder, name, sha256 } = damaged;
    await this.assertReal(folder);
    const marked = fitName(name, ".damaged");
    let copy = 1;
    while (catalog.child(folder, numberedName(marked, copy))) copy++;
    const aside = joinPath(folder, numberedName(marked, copy));
    await placeTogether(volume, [{ from: volume.absolute(pathOf(damaged)), to: volume.absolute(aside) }]);
    catalog.change((change) => {
      change.move(damaged, aside);
      change.putFile(aside, { stat: damaged, sha256, facts: null });
    });
    return { folder, name };
  }

  private stemOf({ folder, name }: Spot): string | null {
    const stemKey = stemKeyOf(name);
    return stemKey === null ? null : `${folder}/${stemKey}`;
  }

  private promisedIn(folder: string, { refusedNames }: Arrival): IsPromised {
    return (name) =>
      refusedNames.has(name) ||
      this.names.has(joinPath(folder, nameKey(name))) ||
      this.stems.has(this.stemOf({ folder, name }) ?? "");
  }

  private async ensure(caller: Caller | null, path: string): Promise<string> {
    const known = this.folders.get(path);
    if (known !== undefined && (!caller || this.core.guard.sees(caller, known))) return known;
    const folder = await ensureFolders(this.core, caller, pathNames(path));
    this.folders.set(path, folder);
    return folder;
  }

  private async assertReal(folder: string): Promise<void> {
    if (!this.realFolders.has(folder)) await this.core.volume.assertReal(folder);
    this.realFolders.add(folder);
  }
}
