import { needsLan, startLan } from "@homeward/testkit/lan";
import { describe, expect, it, onTestFinished } from "vitest";
import { eventually, newDevice } from "../../../test/command";
import { contentsOf, filesIn, scratchFolder } from "../../../test/scratch";

async function newLan() {
  const lan = await startLan();
  onTestFinished(() => lan.close());
  return { ...lan, device: newDevice({ prefix: lan.phone.prefix }) };
}

/** A computer on the home host, whose companion can be started again on another address. */
function newComputer({ home }) {
  const computer = newDevice({ prefix: home.prefix });
  const library = scratchFolder();
  return {
    library,
    code: async () => (await computer.ok("code")).code,
    async serve(...flags) {
      const running = computer.start(["serve", "--library", library, "--no-open", ...flags]);
      await eventually(() => running.output.stdout).toContain('"port"');
      return running;
    },
  };
}

describe.runIf(needsLan("the command between two hosts", ["nft"]))("between two hosts", () => {
  it("N3: finds a computer with several adapters once, at an address that answers, then pairs and backs up", async () => {
    const lan = await newLan();
    await lan.home.run("ip", "link", "add", "aaa0", "type", "veth", "peer", "name", "docker0");
    for (const [adapter, address] of [
      ["aaa0", "10.8.0.2/24"],
      ["docker0", "172.17.0.1/16"],
    ]) {
      await lan.home.run("ip", "address", "add", address, "dev", adapter);
      await lan.home.run("ip", "link", "set", adapter, "up");
    }
    const computer = newComputer(lan);
    await computer.serve();

    expect(await lan.device.ok("discover")).toEqual({
      servers: [
        {
          id: expect.any(String),
          name: expect.any(String),
          os: "linux",
          host: expect.toBeOneOf([lan.home.fast, lan.home.wifi]),
          port: 47810,
        },
      ],
    });
    await lan.device.ok("pair", "--code", await computer.code());
    expect(await lan.device.ok("backup", scratchFolder({ "a.jpg": "a" }))).toMatchObject({ uploaded: 1 });
    expect(contentsOf(computer.library)).toEqual(["a"]);
  });

  it("N2: follows the computer to its new address, and the one that has the old address gets nothing", async () => {
    const lan = await newLan();
    const [mine, other] = [newComputer(lan), newComputer(lan)];
    const before = await mine.serve("--host", lan.home.fast);
    await lan.device.ok("pair", lan.home.fast, "--code", await mine.code());
    await before.kill();
    await lan.home.run("ip", "address", "add", "10.213.0.3/25", "dev", "fast");
    await lan.home.run("ip", "address", "del", `${lan.home.fast}/24`, "dev", "fast");
    await lan.home.run("ip", "address", "add", `${lan.home.fast}/32`, "dev", "wifi");
    await Promise.all([mine.serve("--host", "10.213.0.3"), other.serve("--host", lan.home.fast)]);

    expect(await lan.device.run("backup", scratchFolder({ "a.jpg": "a" }))).toMatchObject({
      status: 0,
      stderr: "",
      json: { uploaded: 1 },
    });
    expect([contentsOf(mine.library), filesIn(other.library)]).toEqual([["a"], []]);
    expect(await lan.device.ok("status")).toMatchObject({ status: "online", server: { host: "10.213.0.3" } });
  });

  it("N4: hints at a firewall when only mDNS gets through, and at a guest network when nothing does", async () => {
    const [blocked, empty] = await Promise.all([newLan(), newLan()]);
    const nothing = empty.device.run("discover");
    await blocked.home.run(
      "nft",
      "add table inet wall; add chain inet wall in { type filter hook input priority 0; }; add rule inet wall in tcp dport 47810 drop",
    );
    await newComputer(blocked).serve();
    expect(await blocked.device.run("discover")).toMatchObject({
      status: 1,
      stderr: expect.stringContaining("firewall"),
    });
    expect(await nothing).toMatchObject({
      status: 1,
      json: { servers: [] },
      stderr: expect.stringContaining("guest network"),
    });
  });

  it("refuses an address outside the private ranges", async () => {
    const { device } = await newLan();
    expect((await device.run("pair", "203.0.113.7:47810", "--code", "123456")).json.error.code).toBe(
      "forbidden_address",
    );
  });
});
