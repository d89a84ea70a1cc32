import { homedir } from "node:os";
import { join } from "node:path";
import * as z from "zod";
import { type Storage, stored } from "../trust/storage";

const SavedSettings = z.object({
  /** Every folder that has been the library, with the id that it had. The present one comes first. */
  libraries: z.array(z.object({ root: z.string(), id: z.string() })),
  firstRun: z.boolean(),
});
type SavedSettings = z.infer<typeof SavedSettings>;

export interface Settings {
  libraryRoot(): string;
  /** Knowing it is what tells an unplugged drive from a folder that may become a new library. */
  libraryIdAt(root: string): string | undefined;
  rememberLibrary(library: { root: string; id: string }): void;
  isFirstRun(): boolean;
  finishFirstRun(): void;
}

export function openSettings(storage: Storage): Settings {
  const document = stored(storage, "settings.json", SavedSettings);
  let saved = document.read() ?? { libraries: [], firstRun: true };

  function save(change: Partial<SavedSettings>): void {
    document.write({ ...saved, ...change });
    saved = { ...saved, ...change };
  }

  return {
    libraryRoot: () => saved.libraries[0]?.root ?? join(homedir(), "Homeward"),
    libraryIdAt: (root) => saved.libraries.find((known) => known.root === root)?.id,
    rememberLibrary: ({ root, id }) =>
      save({ libraries: [{ root, id }, ...saved.libraries.filter((known) => known.root !== root)] }),
    isFirstRun: () => saved.firstRun,
    finishFirstRun: () => save({ firstRun: false }),
  };
}
