import { needsLan, startLan } from "@homeward/testkit/lan";
import { describe, expect, it, onTestFinished } from "vitest";
import { eventually, newDevice } from "../../test/command";
import { scratchFolder } from "../../test/scratch";

async function serveAtHome({ host, addAddress } = {}) {
  const lan = await startLan();
  onTestFinished(lan.close);
  if (addAddress) await lan.home.run("ip", "addr", "add", `${host}/24`, "dev", "fast");
  const flags = host ? ["--host", host] : [];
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

  it("is found at --host alone, also where that is an adapter's second address", async () => {
    const host = "10.213.0.3";
    const { device, listening } = await serveAtHome({ host, addAddress: true });
    expect(await listening()).toEqual([host]);
    expect((await device.ok("discover")).servers).toMatchObject([{ host }]);
  });

  it("opens no mDNS socket with --host on loopback", async () => {
    const { home, listening } = await serveAtHome({ host: "127.0.0.1" });
    expect(await listening()).toEqual(["127.0.0.1"]);
    expect(await home.run("ss", "-Hlun")).toBe("");
  });
});
