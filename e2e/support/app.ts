import { mkdir, readdir, writeFile } from "node:fs/promises";
import { dirname, join, relative, sep } from "node:path";
import { createEngine, type Engine, type Settings } from "@homeward/engine";
import { isInternalName } from "@homeward/protocol";
import { CAMERA_ALBUM, type Content, FakeClock, pairEngine, RecordingNotifier } from "@homeward/testkit";
import type { TestCompanion } from "@homeward/testkit/companion";
import type { DemoPhone } from "@homeward/testkit/demo/phone";
import { expect, type Page } from "@playwright/test";

export interface PairOptions {
  /** The camera album by default. */
  albums?: string[];
  settings?: Partial<Settings>;
  /** Backs up what the roll holds now, with no notification. */
  backedUp?: boolean;
  /** Anything else that has happened before the app opens. */
  prepare?(engine: Engine): Promise<unknown>;
}

/** The app on its phone, and the owner's hand on the computer. */
export class App {
  constructor(
    private readonly page: Page,
    private readonly phone: DemoPhone,
    private readonly companion: TestCompanion,
  ) {}

  /** Makes a fresh install into a paired one, with every permission, without a screen. Call it before `open`. */
  async pair({ albums = [CAMERA_ALBUM], settings = {}, backedUp, prepare }: PairOptions = {}): Promise<void> {
    const { phone, companion } = this;
    phone.permissions = { ...phone.answers };
    const engine = await createEngine(
      { ...phone.ports, notifier: new RecordingNotifier(new FakeClock()) },
      {},
    );
    try {
      await pairEngine(engine, { host: companion.host, port: companion.port }, await companion.code());
      await engine.backup.setAlbums(albums);
      if (backedUp) expect(await engine.runOnce()).toEqual({ stoppedBy: null });
      await engine.settings.update(settings);
      await prepare?.(engine);
    } finally {
      await engine.close();
    }
  }

  async open(screen = "/"): Promise<void> {
    await this.page.goto(screen);
  }

  async openPaired({ screen, ...options }: PairOptions & { screen?: string } = {}): Promise<void> {
    await this.pair(options);
    await this.open(screen);
  }

  /** Writes a file into the library on the computer. */
  async putInLibrary(path: string, content: Content): Promise<void> {
    const file = join(this.companion.library, path);
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, content);
  }

  /** The paths of the library's files on disk, sorted, without Homeward's own. */
  async libraryFiles(): Promise<string[]> {
    const { library } = this.companion;
    return (await readdir(library, { recursive: true, withFileTypes: true }))
      .filter((entry) => entry.isFile())
      .map((entry) => relative(library, join(entry.parentPath, entry.name)).split(sep))
      .filter((names) => !names.some(isInternalName))
      .map((names) => names.join("/"))
      .sort();
  }
}
