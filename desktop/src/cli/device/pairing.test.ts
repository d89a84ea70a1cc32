import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { newCompanion, newDevice, paired } from "../../../test/command";
import { contentsOf, filesIn, scratchFolder } from "../../../test/scratch";

const wrong = (code) => String((Number(code) + 1) % 1_000_000).padStart(6, "0");

describe("pair, status and forget", () => {
  it("pairs after a wrong code, keeps its keys private, and forgets on both sides", async () => {
    const companion = await newCompanion();
    const device = newDevice();
    const address = `localhost:${companion.port}`;
    const code = await companion.code();

    expect(await device.run("pair", address, "--code", wrong(code))).toMatchObject({
      status: 1,
      json: { error: { code: "wrong_code" } },
    });
    expect(await device.run("status")).toMatchObject({ status: 1, json: { paired: false } });

    const typed = await device.start(["pair", address], {
      input: `12\n${wrong(code)}\n${code.slice(0, 3)} ${code.slice(3)}\n`,
    }).ended;
    expect(typed).toMatchObject({
      status: 0,
      stderr: expect.stringMatching(/6 digits.*Wrong code\. 3 attempts left/s),
    });
    expect(await device.ok("status")).toMatchObject({
      status: "online",
      server: { fingerprint: await companion.fingerprint() },
    });
    const secrets = join(device.home, "device/secrets");
    expect(readdirSync(secrets).map((name) => statSync(join(secrets, name)).mode & 0o777)).toEqual([0o600]);

    await device.pair(companion);
    expect((await companion.admin("devices")).devices).toHaveLength(1);
    expect(await device.ok("forget")).toEqual({ forgotten: true });
    expect([readdirSync(secrets), (await companion.admin("devices")).devices]).toEqual([[], []]);
    expect(await device.run("ls")).toMatchObject({
      status: 1,
      stderr: expect.stringContaining("homeward pair"),
    });
  });

  it("refuses bad input with its cause, and still ends with JSON", async () => {
    const device = newDevice();
    for (const [args, code] of [
      [["pair", "127.0.0.1:99999"], "bad_request"],
      [["pair", "127.0.0.1:1", "--code", "12345"], "bad_request"],
      [["ls", "../outside"], "invalid_path"],
      [["backup", "no/such/folder"], "source_missing"],
      [["get", "only-one"], "usage"],
    ]) {
      expect(await device.run(...args)).toMatchObject({
        status: 1,
        json: { error: { code } },
        stderr: expect.stringMatching(/\w/),
      });
    }
    const before = await device.start(["--json", "forget"], { json: false }).ended;
    expect(before.stdout).toBe('{"forgotten":false}\n');
  });

  it("sends nothing to a changed identity, and says when it was removed or the computer is away", async () => {
    const { companion, device, library } = await paired();
    const roll = scratchFolder({ "a.jpg": "a" });
    await companion.resetIdentity();
    expect(await device.run("backup", roll)).toMatchObject({
      status: 1,
      json: { uploaded: 0, skipped: 0, failed: 1, error: { code: "identity_changed" } },
    });
    expect(await device.run("status")).toMatchObject({ status: 1, json: { status: "untrusted" } });
    expect(
      (await device.run("pair", `127.0.0.1:${companion.port}`, "--code", await companion.code())).json.error
        .code,
    ).toBe("identity_changed");
    expect(filesIn(library)).toEqual([]);

    await device.ok("forget");
    await device.pair(companion);
    await companion.stop();
    expect((await device.run("free-up", roll, "--yes")).json.error.code).toBe("unreachable");
    await companion.start();
    await companion.revoke();
    expect((await device.run("put", roll)).json.error.code).toBe("device_removed");
    expect(filesIn(roll)).toEqual(["a.jpg"]);
  });

  it("L7: nothing counts as backed up on another computer until that one has it", async () => {
    const [{ device }, second] = await Promise.all([paired(), newCompanion()]);
    const roll = scratchFolder({ "a.jpg": "a", "b.jpg": "b" });
    await device.ok("backup", roll);
    await device.pair(second);
    expect(await device.ok("free-up", roll, "--yes")).toEqual({ offered: 0, removed: 0 });
    expect(await device.ok("backup", roll)).toMatchObject({ uploaded: 2 });
    expect(contentsOf(second.library)).toEqual(["a", "b"]);
  });

  it("L7: nor in a new library on the same computer", async () => {
    const { companion, device } = await paired();
    const roll = scratchFolder({ "a.jpg": "a" });
    await device.ok("backup", roll);
    const library = scratchFolder();
    await companion.admin("chooseLibrary", { path: library });
    expect(await device.ok("backup", roll)).toMatchObject({ uploaded: 1 });
    expect(contentsOf(library)).toEqual(["a"]);
  });
});
