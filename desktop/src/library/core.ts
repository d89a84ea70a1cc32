import type { Catalog } from "./catalog/catalog";
import type { Deletions } from "./content/deletions";
import type { Volume } from "./drive/volume";
import type { Guard } from "./folders/guard";
import type { Scanner } from "./follow/scanner";
import type { Hashing } from "./ports";
import type { TrashStore } from "./trash/trash-store";

/** What the library's operations share while its drive is there. */
export interface Core {
  volume: Volume;
  catalog: Catalog;
  deletions: Deletions;
  guard: Guard;
  scanner: Scanner;
  trash: TrashStore;
  hashing: Hashing;
  /** A photo's or video's facts in the index's form. Null for other files, and where they cannot be read. */
  readFacts(absolutePath: string): Promise<string | null>;
  /** For a failure that no request will report. */
  report(error: unknown): void;
}
