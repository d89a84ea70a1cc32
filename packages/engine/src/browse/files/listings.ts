import { type EntryPage, mediaTypeOf, parentPath, type RemoteEntry } from "@homeward/protocol";
import type { Database } from "../../core";
import { folderKeyOf, inFolder } from "../keys";
import { takeTurns } from "../turns";

/** Folders' pages as they were last seen, for browsing offline. */
export class Listings {
  private readonly inTurn = takeTurns();

  constructor(private readonly db: Database) {}

  /** It ends where the stored pages do. */
  async read(folder: string, after = ""): Promise<EntryPage | null> {
    const page = await this.page(folder, after);
    if (!page) return null;
    const goesOn =
      page.next !== null &&
      (await this.pages(folder).select("after").where("after", "=", page.next).executeTakeFirst());
    return { entries: page.entries, next: goesOn ? page.next : null };
  }

  async find(path: string): Promise<RemoteEntry | null> {
    const pages = await this.pages(parentPath(path)).select("entries").execute();
    return (
      pages
        .flatMap(({ entries }): RemoteEntry[] => JSON.parse(entries))
        .find((entry) => entry.path === path) ?? null
    );
  }

  /** The folders whose listing names something, parents first. */
  async folders(): Promise<string[]> {
    const rows = await this.db
      .selectFrom("listings")
      .select((eb) => eb.fn<string | null>("json_extract", ["entries", eb.val("$[0].path")]).as("first"))
      .where("after", "=", "")
      .orderBy("folderKey")
      .execute();
    return rows.flatMap(({ first }) => (first === null ? [] : parentPath(first)));
  }

  /** Gives true when an entry has left the page. @param mayStore asked at the last moment. */
  store(folder: string, after: string, page: EntryPage, mayStore: () => boolean): Promise<boolean> {
    return this.inTurn(async () => {
      const old = await this.page(folder, after);
      if (!mayStore() || JSON.stringify(old) === JSON.stringify(page)) return false;
      await this.write(folder, after, page);
      const paths = new Set(page.entries.map(({ path }) => path));
      const gone = old?.entries.filter(({ path }) => !paths.has(path)) ?? [];
      for (const { path, isFolder } of gone) if (isFolder) await this.remove(path);
      if (old?.next && old.next !== page.next) await this.removePagesFrom(folder, old.next);
      return gone.length > 0;
    });
  }

  /** For a change made from here, so that the stored listing is right even if it is not asked for again. */
  replaceEntry(path: string, entry: RemoteEntry | null): Promise<void> {
    return this.inTurn(async () => {
      const folder = parentPath(path);
      const staying = entry && parentPath(entry.path) === folder ? [entry] : [];
      for (const row of await this.pages(folder).select(["after", "next", "entries"]).execute()) {
        const before: RemoteEntry[] = JSON.parse(row.entries);
        if (!before.some((old) => old.path === path)) continue;
        const entries = before.flatMap((old) => (old.path === path ? staying : old));
        await this.write(folder, row.after, { entries, next: row.next });
      }
      if (entry?.path !== path) await this.remove(path);
    });
  }

  /** With all below it. */
  drop(folder: string): Promise<void> {
    return this.inTurn(() => this.remove(folder));
  }

  clear(): Promise<void> {
    return this.drop("");
  }

  private pages(folder: string) {
    return this.db.selectFrom("listings").where("folderKey", "=", folderKeyOf(folder));
  }

  private async page(folder: string, after: string): Promise<EntryPage | null> {
    const row = await this.pages(folder)
      .select(["entries", "next"])
      .where("after", "=", after)
      .executeTakeFirst();
    return row ? { entries: JSON.parse(row.entries), next: row.next } : null;
  }

  private async write(folder: string, after: string, { entries, next }: EntryPage): Promise<void> {
    const hashes = entries.flatMap(({ name, sha256 }) => (sha256 && !mediaTypeOf(name) ? sha256 : []));
    const json = { entries: JSON.stringify(entries), hashes: JSON.stringify(hashes) };
    await this.db
      .replaceInto("listings")
      .values({ folderKey: folderKeyOf(folder), after, next, ...json })
      .execute();
  }

  private async remove(folder: string): Promise<void> {
    const all = this.db.deleteFrom("listings");
    await (folder === "" ? all : all.where(inFolder(folder))).execute();
  }

  private async removePagesFrom(folder: string, first: string): Promise<void> {
    const pages = this.db.deleteFrom("listings").where("folderKey", "=", folderKeyOf(folder));
    for (let after: string | null | undefined = first; after; ) {
      const removed: { next: string | null } | undefined = await pages
        .where("after", "=", after)
        .returning("next")
        .executeTakeFirst();
      after = removed?.next;
    }
  }
}
