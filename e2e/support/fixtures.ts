// biome-ignore-all lint/correctness/noEmptyPattern: Playwright reads what a fixture needs from its pattern.
import { mkdtemp, realpath, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { FakeBrowser } from "@homeward/testkit";
import { TOKEN_KEY } from "@homeward/testkit/bridge/api";
import { type Bridge, startBridge } from "@homeward/testkit/bridge/server";
import { spawnTestCompanion } from "@homeward/testkit/companion";
import { serviceOf } from "@homeward/testkit/demo/announce";
import { DemoPhone } from "@homeward/testkit/demo/phone";
import { webBuild } from "@homeward/testkit/demo/web-build";
import { test as base, expect } from "@playwright/test";
import { App } from "./app";
import { watchForOffences } from "./guard";

interface Fixtures {
  companion: Awaited<ReturnType<typeof spawnTestCompanion>>;
  /** What Discovery hears. The companion is announced on it. */
  adverts: FakeBrowser;
  /** A fresh install with an empty roll. */
  phone: DemoPhone;
  bridge: Bridge;
  app: App;
}

const BUILD_TIMEOUT_MS = 15 * 60_000;

/** Each test has a real companion, a phone and a bridge of its own. */
export const test = base.extend<Fixtures, { web: string }>({
  web: [async ({}, use) => use(await webBuild()), { scope: "worker", timeout: BUILD_TIMEOUT_MS }],
  async companion({}, use) {
    const companion = await spawnTestCompanion();
    await use(companion);
    await companion.close();
  },
  adverts: ({}, use) => use(new FakeBrowser()),
  async phone({ adverts, companion }, use) {
    const folder = await realpath(await mkdtemp(join(tmpdir(), "homeward-phone-")));
    const phone = new DemoPhone({ folder, browser: adverts });
    adverts.announce(await serviceOf(companion, phone));
    await use(phone);
    await phone.close();
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  },
  async bridge({ phone, web }, use) {
    const bridge = await startBridge(phone, web);
    await use(bridge);
    await bridge.close();
  },
  baseURL: ({ bridge }, use) => use(bridge.origin),
  storageState: ({ bridge: { origin, token } }, use) =>
    use({ cookies: [], origins: [{ origin, localStorage: [{ name: TOKEN_KEY, value: token }] }] }),
  async context({ context }, use) {
    const offences = watchForOffences(context);
    await use(context);
    expect(offences, "uncaught errors and requests beyond loopback").toEqual([]);
  },
  app: ({ page, phone, companion }, use) => use(new App(page, phone, companion)),
});

export { expect };
