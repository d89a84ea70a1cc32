import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { withNodeEngine } from "@homeward/desktop/device/open-engine";
import { seededBytes } from "@homeward/testkit/bytes";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { eventually, paired } from "../../../test/command";
import { filesIn, readTree, scratchFolder } from "../../../test/scratch";

const treeOf = (count, pathOf) =>
  Object.fromEntries(Array.from({ length: count }, (_, n) => [pathOf(n), `${n}`]));

/** Holds the wire until the command has had time to hear the signal. */
function interrupt(command) {
  void command.kill("SIGINT");
  return sleep(500);
}

describe("Ctrl+C", () => {
  it("stops a put that is still queuing its files", async () => {
    const { device, library, wire } = await paired({ counted: true });
    const source = scratchFolder(treeOf(8000, (n) => `t/${n % 8}/${n}`));
    const put = device.start(["put", join(source, "t")]);
    await wire.after(30_000, () => interrupt(put));
    const { status, json } = await put.ended;
    expect([status, json.error.code, json.uploaded + json.failed]).toEqual([1, "cancelled", 8000]);
    // Twelve full batches can be under way.
    expect(filesIn(library).length).toBeLessThanOrEqual(12 * 256);
  });

  it("stops a get that is still listing, with its counts, and the next run fetches the rest", async () => {
    const { device, wire } = await paired({ counted: true });
    const tree = treeOf(200, (n) => `t/${n}/file`);
    await device.ok("put", join(scratchFolder(tree), "t"));
    const target = scratchFolder();
    const get = device.start(["get", "t", target]);
    await wire.after(110_000, () => interrupt(get));
    const { status, json, stderr } = await get.ended;
    expect([status, json.error.code, json.downloaded < 200]).toEqual([1, "cancelled", true]);
    expect(stderr.trim().split("\n")).toHaveLength(1);
    await device.ok("get", "t", target);
    expect(readTree(target)).toEqual(tree);
  });

  it("keeps the partial file of an earlier get that its listing had not reached", async () => {
    const { device, wire } = await paired({ counted: true });
    const tree = { ...treeOf(200, (n) => `t/${n}/file`), "t/large": seededBytes(60e6) };
    await device.ok("put", join(scratchFolder(tree), "t"));
    const target = scratchFolder();
    const partials = () => filesIn(target).filter((path) => /^t\/[^/]+\.part$/.test(path));
    const first = device.start(["get", "t", target]);
    await wire.after(40e6, () => first.kill());
    expect(partials()).toHaveLength(1);

    // Chunks that were on their way to the killed command would otherwise count as the next one's.
    await device.ok("status");
    const second = device.start(["get", "t", target]);
    await wire.after(110_000, () => interrupt(second));
    expect((await second.ended).json.error.code).toBe("cancelled");
    expect(partials()).toHaveLength(1);
  });

  it("ends a question for a PIN that waits on a pipe", async () => {
    const { device } = await paired();
    await device.ok("put", join(scratchFolder({ "t/open/a": "a", "t/Private/b": "b" }), "t"));
    vi.stubEnv("HOMEWARD_HOME", device.home);
    onTestFinished(() => void vi.unstubAllEnvs());
    await withNodeEngine({ report: vi.fn() }, (engine) => engine.locks.setPin("t/Private", "1234"));
    const target = scratchFolder();
    const get = device.start(["get", "t", target], { input: null });
    await eventually(() => [filesIn(target), get.output.stderr.includes("PIN")]).toEqual([
      ["t/open/a"],
      true,
    ]);
    expect(await get.kill("SIGINT")).toMatchObject({ status: 1, json: { error: { code: "cancelled" } } });
  });
});
