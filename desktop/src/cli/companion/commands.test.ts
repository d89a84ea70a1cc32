import {
  chmodSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  utimesSync,
  writeFileSync,
} from "node:fs";
import { delimiter, join } from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";
import { eventually, newCompanion, newDevice } from "../../../test/command";
import { scratchFolder } from "../../../test/scratch";
import { connectTo } from "../../../test/wire";

const LOOPBACK = ["--host", "127.0.0.1", "--port", "0"];

/** A computer with a user of its own, whose `serve` resolves to what it prints once it is ready. */
function newComputer(env = {}) {
  const user = scratchFolder();
  const computer = newDevice({ env: { HOME: user, XDG_CONFIG_HOME: "", ...env } });
  async function serve(...flags) {
    const running = computer.start(["serve", ...LOOPBACK, ...flags]);
    await eventually(() => running.output.stdout).toContain("\n");
    return { ...running, ...JSON.parse(running.output.stdout.split("\n")[0]) };
  }
  return { ...computer, user, serve };
}

async function pairWith({ port, code }) {
  const wire = await connectTo({ host: "127.0.0.1", port });
  onTestFinished(wire.close);
  const { credentials, headers } = await wire.pair(code);
  return {
    id: credentials.deviceId,
    status: async () => (await wire.send("GET", "/status", { headers })).status,
  };
}

describe("serve", () => {
  it("prints the code and fingerprint, keeps the library in ~/Homeward, and stops cleanly", async () => {
    const { start, user } = newComputer();
    const running = start(["serve", ...LOOPBACK, "--no-open"], { json: false });
    await eventually(() => running.output.stdout).toMatch(
      /Pairing code {2}\d{6}.*\nFingerprint {3}([0-9A-F]{4} ){7}/,
    );
    expect(running.output.stdout).toContain("phones cannot reach");
    expect(existsSync(join(user, "Homeward/.homeward"))).toBe(true);
    expect((await running.kill("SIGINT")).status).toBe(0);
  });

  it("remembers its library, and starts a new one in its place only when told to", async () => {
    const { serve } = newComputer();
    const library = scratchFolder();
    await (await serve("--no-open", "--library", library)).kill();
    rmSync(join(library, ".homeward"), { recursive: true });

    const missing = await serve("--no-open");
    expect(missing.library).toBe(library);
    expect((await missing.kill()).stderr).toMatch(/Drive missing.*--new-library/s);
    expect(readdirSync(library)).toEqual([]);

    await serve("--no-open", "--new-library");
    expect(readdirSync(library)).toEqual([".homeward"]);
  });

  it("names a port or library in use, and an address that is not private", async () => {
    const other = await newCompanion();
    const { run } = newComputer();
    for (const [flags, message] of [
      [["--port", String(other.port)], `Port ${other.port} is already in use`],
      [["--library", other.library], "already using the library"],
      [["--host", "203.0.113.7"], "not a private or loopback"],
      [["--port", "70000"], "from 0 to 65535"],
    ]) {
      expect(await run("serve", ...LOOPBACK, "--no-open", ...flags)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining(message),
      });
    }
  });

  it.runIf(process.platform === "linux")(
    "opens the page on each start, with no token on a command line",
    async () => {
      const programs = scratchFolder({
        "xdg-open": '#!/bin/sh\necho "$@" >> "$0.log"\n',
        "xdg-open.log": "",
      });
      chmodSync(join(programs, "xdg-open"), 0o755);
      const opened = () => readFileSync(join(programs, "xdg-open.log"), "utf8").split("\n").slice(0, -1);
      const { serve, run } = newComputer({ PATH: programs + delimiter + process.env.PATH });

      const { page } = await serve();
      await eventually(opened).toHaveLength(1);
      expect(await run("serve", ...LOOPBACK)).toMatchObject({ status: 0, json: { page } });
      await eventually(opened).toHaveLength(2);
      const [file] = opened();
      expect(readFileSync(file, "utf8")).toContain(page);
      expect(statSync(file).mode & 0o077).toBe(0);
      expect(opened().join()).not.toContain(page.split("=")[1]);
      expect((await run("serve", ...LOOPBACK, "--library", scratchFolder())).stderr).toContain(
        "already running",
      );
    },
  );
});

it("lists and revokes devices and resets the identity, running or not", async () => {
  const { serve, ok, run } = newComputer();
  const ids = async () => (await ok("devices")).devices.map(({ id }) => id);
  const running = await serve("--no-open");
  const first = await pairWith(running);
  const opened = await ok("code");
  expect(opened).toEqual({
    code: expect.stringMatching(/^\d{6}$/),
    fingerprint: running.fingerprint,
    port: running.port,
  });
  const second = await pairWith(opened);
  const third = await pairWith(await ok("code"));

  await ok("revoke", first.id);
  expect([await first.status(), await second.status()]).toEqual([401, 200]);
  expect(await run("revoke", first.id)).toMatchObject({ status: 1, json: { error: { code: "not_found" } } });

  await running.kill("SIGKILL");
  expect((await run("code")).stderr).toContain("not running");
  await ok("revoke", second.id);
  expect((await run("reset-identity")).status).toBe(1);
  expect(await ids()).toEqual([third.id]);

  const { fingerprint } = await ok("reset-identity", "--yes");
  expect(fingerprint).not.toBe(running.fingerprint);
  expect((await serve("--no-open")).fingerprint).toBe(fingerprint);
  expect(await ids()).toEqual([]);
  expect((await ok("reset-identity", "--yes")).fingerprint).not.toBe(fingerprint);
});

it("checks every file, and names a damaged one", async () => {
  const { serve, ok, run } = newComputer();
  const library = scratchFolder({ "a.txt": "sound", "Papers/b.txt": "sound too" });
  const rotting = join(library, "Papers/b.txt");
  utimesSync(rotting, 1e9, 1e9);
  await serve("--no-open", "--library", library);
  expect(await ok("check")).toEqual({ checked: 2, damaged: [] });

  writeFileSync(rotting, "sound two");
  utimesSync(rotting, 1e9, 1e9);
  expect((await run("check")).json).toEqual({ checked: 2, damaged: ["Papers/b.txt"] });
});

it.runIf(process.platform === "linux")("starts at login as it runs now", async () => {
  const { serve, ok, user, home } = newComputer();
  const entry = join(user, ".config/autostart/homeward.desktop");
  expect(await ok("autostart", "on")).toEqual({ autostart: true });
  expect(readFileSync(entry, "utf8")).toContain(`HOMEWARD_HOME=${home}`);

  await serve("--no-open");
  await ok("autostart", "on");
  expect(readFileSync(entry, "utf8")).toContain('"serve" "--no-open" "--quiet" "--host" "127.0.0.1"');
  await ok("autostart", "off");
  expect(existsSync(entry)).toBe(false);
});
