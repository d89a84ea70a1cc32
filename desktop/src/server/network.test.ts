import { needsLan, startLan } from "@homeward/testkit/lan";
import { describe, expect, it, onTestFinished } from "vitest";
import { eventually, newDevice } from "../../test/command";
import { scratchFolder } from "../../test/scratch";

async function serveAtHome(...flags) {
  const lan = await startLan();
  onTestFinished(lan.close);
  const computer = newDevice({ prefix: lan.home.prefix });
  const running = computer.start(["serve", "--library", scratchFolder(), "--no-open", ...flags]);
  await eventually(() => running.output.stdout).toContain("\n");
  const listening = async () => ((await lan.home.run("ss", "-Hltn")).match(/\S+(?=:47810\b)/g) ?? []).sort();
  return {
    ...lan,
    device: newDevice({ prefix: lan.phone.prefix }),
    listening,
    ...JSON.parse(running.output.stdout),
  };
}

describe.runIf(needsLan("the companion's addresses", ["ss"]))("on a network", () => {
  it("follows its private addresses as they come and go, and never listens on another", async () => {
    const { home, device, listening, code } = await serveAtHome();
    expect(await listening()).toEqual([home.fast, home.wifi, "127.0.0.1"]);
    await device.ok("pair", `${home.fast}:47810`, "--code", code);

    await home.run("ip", "addr", "flush", "dev", "wifi");
    await home.run("ip", "addr", "flush", "dev", "fast");
    await home.run("ip", "addr", "add", "203.0.113.7/24", "dev", "wifi");
    await eventually(listening).toEqual(["127.0.0.1"]);

    await home.run("ip", "addr", "add", "10.213.0.77/24", "dev", "fast");
    await eventually(listening).toEqual(["10.213.0.77", "127.0.0.1"]);
    expect((await device.ok("discover")).servers).toMatchObject([{ host: "10.213.0.77", port: 47810 }]);
    expect(await device.names()).toEqual([]);
  });

  it("opens no mDNS socket with --host on loopback", async () => {
    const { home, listening } = await serveAtHome("--host", "127.0.0.1");
    expect(await listening()).toEqual(["127.0.0.1"]);
    expect(await home.run("ss", "-Hlun")).toBe("");
  });
});
