import { HomewardError } from "@homeward/protocol";
import type { LibraryChoice } from "../admin/api";
import { type Library, type LibraryOptions, openLibrary, surveyFolder } from "../library";
import { systemCode } from "../library/lib/system-errors";
import { openThumbnails, type Thumbnails } from "../library/thumbnails";
import { countLeftBehind, isInside } from "./folders";
import type { Settings } from "./settings";

export interface OpenedLibrary {
  library: Library;
  thumbnails: Thumbnails;
}

export interface KeeperOptions {
  settings: Settings;
  /** The folder of the keys, which no library may hold. */
  secrets: string;
  /** Without it, the library of the last run. */
  root?: string;
  /** Take the folder as it is, even where another library is remembered for it. */
  afresh?: boolean;
  ports?: LibraryOptions["ports"];
  onOpened(opened: OpenedLibrary): void;
  onError(error: unknown): void;
}

export interface LibraryKeeper {
  current(): Library;
  weigh(root: string): Promise<LibraryChoice>;
  choose(root: string): Promise<void>;
  close(): Promise<void>;
}

/** The decoders are large, and an idle companion needs none. */
const readMediaFacts = async (path: string) => (await import("../library/metadata")).readMediaFacts(path);

/** Holds the one open library, and changes it for another at the owner's wish. */
export async function keepLibrary(options: KeeperOptions): Promise<LibraryKeeper> {
  const { settings, secrets, ports, onOpened, onError } = options;

  async function assertSuitable(root: string): Promise<void> {
    if (!(await isInside(secrets, root))) return;
    const reason = `${root} holds Homeward's own keys, which phones must not read. Choose a folder inside it.`;
    throw new HomewardError("invalid_path", reason);
  }

  async function open(root: string, expectedId?: string): Promise<OpenedLibrary> {
    const library = await openLibrary({ root, expectedId, readMediaFacts, onError, ports }).catch((error) => {
      if (systemCode(error)) error.message = `${root} cannot be the library (${error.message}).`;
      throw error;
    });
    const opened = { library, thumbnails: openThumbnails({ library, onError }) };
    try {
      settings.rememberLibrary({ root, id: library.id });
    } catch (error) {
      await close(opened);
      throw error;
    }
    onOpened(opened);
    return opened;
  }

  async function close({ library, thumbnails }: OpenedLibrary): Promise<void> {
    await thumbnails.close();
    await library.close();
  }

  const firstRoot = options.root ?? settings.libraryRoot();
  await assertSuitable(firstRoot);
  let opened = await open(firstRoot, options.afresh ? undefined : settings.libraryIdAt(firstRoot));
  let turn: Promise<unknown> = Promise.resolve();

  function inTurn(work: () => Promise<void>): Promise<void> {
    const done = turn.then(work);
    turn = done.catch(() => {});
    return done;
  }

  return {
    current: () => opened.library,
    async weigh(path) {
      await assertSuitable(path);
      const { library } = opened;
      const [here, there] = await Promise.all([library.summary(), surveyFolder(path)]);
      const choice = { path, files: there.files };
      if (there.libraryId === library.id && path === library.root)
        return { ...choice, kind: "current", leftBehind: 0 };
      const kind = there.libraryId === null ? "new" : there.libraryId === library.id ? "moved" : "other";
      return {
        ...choice,
        kind,
        leftBehind: here.driveMissing ? null : await countLeftBehind(library.root, path),
      };
    },
    choose: (root) =>
      inTurn(async () => {
        await assertSuitable(root);
        const before = opened.library;
        await close(opened);
        opened = await open(root).catch(async (error) => {
          opened = await open(before.root, before.id);
          throw error;
        });
      }),
    close: () => inTurn(() => close(opened)),
  };
}
