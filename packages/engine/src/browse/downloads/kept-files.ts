import {
  baseName,
  isWithin,
  joinPath,
  numberedName,
  parentPath,
  type RemoteEntry,
  safeName,
} from "@homeward/protocol";
import type { Updateable } from "kysely";
import type { KeptFile } from "../../api";
import type { Core } from "../../core";
import { among } from "../../database/bulk";
import type { Gates } from "../gates";
import type { FileRow, KeptRow } from "../tables";
import { takeTurns } from "../turns";

/** Downloads that stay on this device. One goes only when the user asks, or for its own newer version. */
export class KeptFiles {
  private readonly inTurn = takeTurns();

  constructor(
    private readonly core: Core,
    private readonly gates: Gates,
  ) {}

  all(): Promise<KeptRow[]> {
    return this.rows().orderBy("path").execute();
  }

  async list(): Promise<KeptFile[]> {
    return (await this.usable(await this.all())).map((row) => {
      const { path, sha256, sizeBytes, modifiedAt } = row;
      return { path, sha256, sizeBytes, modifiedAt, name: baseName(path), uri: this.uriOf(row) };
    });
  }

  async withContent(sha256: string): Promise<KeptRow[]> {
    return this.usable(await this.rows().where("sha256", "=", sha256).execute());
  }

  /** Earlier versions of that file, from the library that is paired now. */
  async superseded({ path, sha256 }: FileRow): Promise<KeptRow[]> {
    const rows = await this.rows().where("path", "=", path).where("sha256", "!=", sha256).execute();
    return rows.filter(({ epoch }) => epoch !== null && epoch === this.epoch);
  }

  uriOf(row: KeptRow): string {
    return this.core.ports.files.join(this.folderOf(row.id), row.fileName);
  }

  /** Takes over the file at `uri`. */
  keep(file: FileRow, uri: string): Promise<KeptRow> {
    return this.inTurn(async () => {
      const { files } = this.core.ports;
      const { path, sha256, sizeBytes, modifiedAt } = file;
      const fileName = safeName(baseName(path));
      const taken = await this.rows().where("id", "=", file.id).where("path", "!=", path).executeTakeFirst();
      // A file that has followed a rename still lies in the folder of its first path.
      const id = taken ? `${file.id}-${this.core.ports.clock.now()}` : file.id;
      const row: KeptRow = { id, path, sha256, sizeBytes, modifiedAt, fileName, ...this.seenAt(path) };
      const older = await this.superseded(file);
      await files.makeFolder(this.folderOf(id));
      await files.remove(this.uriOf(row));
      await files.place(uri, this.uriOf(row), modifiedAt);
      await this.core.db.replaceInto("keptFiles").values(row).execute();
      await this.drop(older);
      await this.renumberNamesakes(row);
      return row;
    });
  }

  remove(paths: string[]): Promise<void> {
    return this.inTurn(async () => {
      const rows = await this.rows().where("path", "in", among(paths)).execute();
      await this.drop(rows.filter((row) => this.isVisible(row)));
    });
  }

  /** Notes that the paired computer has this content at `path`. */
  async confirm(row: KeptRow, path: string): Promise<void> {
    const seen = { path, ...this.seenAt(path) };
    const isNews = path !== row.path || seen.epoch !== row.epoch || seen.gate !== row.gate || row.astray;
    if (!isNews) return;
    await this.update(row, seen);
    await this.renumberNamesakes({ ...row, path });
  }

  async update({ id }: KeptRow, change: Updateable<KeptRow>): Promise<void> {
    await this.core.db.updateTable("keptFiles").set(change).where("id", "=", id).execute();
    this.core.changed("files");
  }

  /** After a rename or move made from this device, of a file or a folder. */
  async follow(from: string, to: string): Promise<void> {
    const depth = from.split("/").length;
    for (const row of await this.all()) {
      if (from === to || row.epoch !== this.epoch || !isWithin(row.path, from)) continue;
      const shift = (path: string) => [to, ...path.split("/").slice(depth)].join("/");
      const path = shift(row.path);
      const gate = row.gate !== null && isWithin(row.gate, from) ? shift(row.gate) : this.gates.around(path);
      await this.update(row, { path, gate });
    }
  }

  /** Finds, among a listing's entries, kept files that had gone astray. */
  async recognize(entries: RemoteEntry[]): Promise<void> {
    for (const row of await this.rows().where("astray", "=", 1).execute()) {
      const entry = entries.find(({ sha256 }) => sha256 === row.sha256);
      if (entry) await this.confirm(row, entry.path);
    }
  }

  /** The gate outlasts the lock's name, so that renaming a locked folder shows nothing. */
  async lockIn(folders: string[]): Promise<void> {
    for (const row of await this.all()) {
      const gate = folders.find((folder) => isWithin(row.path, folder));
      if (gate !== undefined && row.gate === null) await this.update(row, { gate });
    }
  }

  async forget(): Promise<void> {
    await this.core.db.updateTable("keptFiles").set({ epoch: null, gate: null, astray: 0 }).execute();
  }

  /** Kept files are told apart by path, so one that the computer no longer has there gives way. */
  private async renumberNamesakes({ id, path }: KeptRow): Promise<void> {
    const atPath = (candidate: string) =>
      this.rows().where("path", "=", candidate).where("id", "!=", id).execute();
    let copy = 1;
    for (const namesake of await atPath(path)) {
      let free: string;
      do free = joinPath(parentPath(path), numberedName(baseName(path), ++copy));
      while ((await atPath(free)).length > 0);
      await this.update(namesake, { path: free, epoch: null });
    }
  }

  private get epoch(): string | null {
    return this.core.link.status.getState().current?.epoch ?? null;
  }

  private seenAt(path: string): Pick<KeptRow, "epoch" | "gate" | "astray"> {
    return { epoch: this.epoch, gate: this.gates.around(path), astray: 0 };
  }

  private isVisible({ path, gate, astray }: KeptRow): boolean {
    if (this.gates.locked.length === 0) return true;
    return !astray && this.gates.hiding(path) === null && (gate === null || this.gates.isOpen(gate));
  }

  private async usable(rows: KeptRow[]): Promise<KeptRow[]> {
    const visible = rows.filter((row) => this.isVisible(row));
    const infos = await Promise.all(visible.map((row) => this.core.ports.files.stat(this.uriOf(row))));
    return visible.filter((_, index) => infos[index]);
  }

  private async drop(rows: KeptRow[]): Promise<void> {
    for (const { id } of rows) {
      await this.core.ports.files.remove(this.folderOf(id));
      await this.core.db.deleteFrom("keptFiles").where("id", "=", id).execute();
    }
    this.core.changed("files");
  }

  private rows() {
    return this.core.db.selectFrom("keptFiles").selectAll();
  }

  private folderOf(id: string): string {
    const { files, folders } = this.core.ports;
    return files.join(files.join(folders.data, "kept"), id);
  }
}
