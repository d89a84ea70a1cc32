// `npm run demo`: the phone app in a browser, with a throw-away companion. See docs/demo.md.
import { statSync } from "node:fs";
import { mkdtemp, realpath, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { createInterface } from "node:readline";
import { setInterval } from "node:timers/promises";
import { parseArgs } from "node:util";
import { pageLink } from "@homeward/desktop/admin/address";
import { openPage } from "@homeward/desktop/companion/desktop-shell";
import { mdnsBrowser } from "@homeward/desktop/device/index";
import { FakeBrowser, findProgram } from "@homeward/testkit";
import { startBridge } from "@homeward/testkit/bridge/server";
import { spawnTestCompanion, type TestCompanion } from "@homeward/testkit/companion";
import { serviceOf } from "@homeward/testkit/demo/announce";
import type { Camera } from "@homeward/testkit/demo/camera";
import { DemoPhone } from "@homeward/testkit/demo/phone";
import { webBuild } from "@homeward/testkit/demo/web-build";

const USAGE = `Usage: npm run demo -- [options]
  --roll DIR   use the photos in DIR, which is only read, in place of drawn ones
  --discover   start no companion, and look for yours on this network
  --no-open    print the link and open no browser`;

function readOptions() {
  const flag = { type: "boolean" } as const;
  const { values } = parseArgs({
    options: { roll: { type: "string" }, discover: flag, "no-open": flag, help: flag },
  });
  // npm runs a script in the project's folder, and says where it was called from.
  const roll = values.roll === undefined ? undefined : resolve(process.env.INIT_CWD ?? "", values.roll);
  if (roll && !statSync(roll, { throwIfNoEntry: false })?.isDirectory())
    throw new Error(`${roll} is not a folder.`);
  return { ...values, roll };
}

async function fillRoll(camera: Camera): Promise<void> {
  await camera.takePhotos(48);
  await camera.takePhotos(9, { album: "Holiday" });
  await camera.takePhotos(4, { album: "Wallpapers" });
  if (!findProgram("ffmpeg")) return;
  await camera
    .recordVideo()
    .catch(() => console.warn("This ffmpeg cannot write VP9, so the roll has no video."));
}

/** A code lasts five minutes and pairs one phone, so a new one is printed whenever it is needed. */
async function printCodes(companion: TestCompanion, signal: AbortSignal): Promise<void> {
  let printed = await companion.code();
  console.log(`Pairing code: ${printed}`);
  for await (const _ of setInterval(1000, undefined, { signal })) {
    const { pairing, devices } = await companion.admin("overview");
    if (pairing.kind === "idle" && devices.length === 0) await companion.code();
    if (pairing.kind !== "open" || pairing.code === printed) continue;
    printed = pairing.code;
    console.log(`Pairing code: ${printed}`);
  }
}

const closers: (() => unknown)[] = [];
const ending = new AbortController();

async function run({
  roll,
  discover,
  "no-open": noOpen,
  help,
}: ReturnType<typeof readOptions>): Promise<void> {
  if (help) return console.log(USAGE);
  const web = await webBuild();
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => ending.abort());
  const ended = new Promise((done) => ending.signal.addEventListener("abort", done));

  const folder = await realpath(await mkdtemp(join(tmpdir(), "homeward-demo-")));
  closers.push(() => rm(folder, { recursive: true, force: true }));
  const announced = new FakeBrowser();
  const phone = new DemoPhone({
    folder,
    roll,
    browser: discover ? mdnsBrowser : announced,
    photoPixels: 2000,
  });
  closers.push(() => phone.close());
  if (!roll) await fillRoll(phone.camera);
  const bridge = await startBridge(phone, web);
  closers.push(bridge.close);

  const companion = discover ? null : await spawnTestCompanion();
  if (companion) {
    closers.push(companion.close);
    announced.announce(await serviceOf(companion, phone));
    console.log(`Companion:    ${companion.pageUrl()}\nLibrary:      ${companion.library}`);
  }
  console.log(`Phone app:    ${pageLink(bridge.launcher)}`);
  console.log(`${roll ? "" : "Enter takes a photo. "}Ctrl+C ends the demo and removes what it made.`);
  if (!roll)
    createInterface(process.stdin).on("line", async () => console.log((await phone.camera.takePhoto()).name));
  if (!noOpen)
    await openPage(folder, bridge.launcher).catch(() => console.warn("Open that link in a browser."));
  await (companion ? printCodes(companion, ending.signal) : ended);
}

try {
  await run(readOptions());
} catch (error) {
  if (!ending.signal.aborted) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
for (const close of closers.reverse()) await close();
process.exit();
