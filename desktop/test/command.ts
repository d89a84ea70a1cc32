import { spawn } from "node:child_process";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { spawnTestCompanion } from "@homeward/testkit/companion";
import { expect, onTestFinished } from "vitest";
import { builtPath } from "../src/built";
import { scratchFolder } from "./scratch";

/** A computer with a home of its own that runs the built command with `--json`. */
export function newDevice({ prefix = [], env = {} } = {}) {
  const home = scratchFolder();

  function start(args, { input = "", json = true, cwd = home, through = prefix } = {}) {
    const [program, ...rest] = [
      ...through,
      process.execPath,
      builtPath("homeward.cjs"),
      ...args,
      ...(json ? ["--json"] : []),
    ];
    const child = spawn(program, rest, { cwd, env: { ...process.env, ...env, HOMEWARD_HOME: home } });
    const output = { stdout: "", stderr: "" };
    for (const stream of ["stdout", "stderr"]) {
      child[stream].setEncoding("utf8").on("data", (text) => {
        output[stream] += text;
      });
    }
    child.stdin.on("error", () => {});
    if (input !== null) child.stdin.end(input);
    const ended = once(child, "close").then(([status]) => {
      const last = output.stdout.trimEnd().split("\n").at(-1);
      return { status, ...output, json: json && last?.startsWith("{") ? JSON.parse(last) : null };
    });
    const kill = (signal = "SIGKILL") => {
      child.kill(signal);
      return ended;
    };
    onTestFinished(async () => void (await kill()));
    return { pid: child.pid, output, ended, kill };
  }

  const run = (...args) => start(args).ended;

  /** Gives the JSON of a command that must succeed. */
  async function ok(...args) {
    const { status, stderr, json } = await run(...args);
    expect({ args, status, stderr: status === 0 ? "" : stderr }).toEqual({ args, status: 0, stderr: "" });
    return json;
  }

  return {
    home,
    start,
    run,
    ok,
    pair: async (companion, port = companion.port) =>
      ok("pair", `127.0.0.1:${port}`, "--code", await companion.code()),
    names: async (path = "/") => (await ok("ls", path)).entries.map(({ name }) => name),
  };
}

export async function newCompanion(options = {}) {
  const companion = await spawnTestCompanion(options);
  onTestFinished(() => companion.close());
  return companion;
}

/** A wire to `port` that counts the bytes of both directions together. */
async function countingWire(port) {
  let tripwire = null;
  const wire = {
    port: 0,
    bytes: 0,
    /** Runs `action` once that many more bytes have passed. No byte passes while it runs. */
    after: (bytes, action) =>
      new Promise((resolve) => {
        tripwire = { at: wire.bytes + bytes, trip: () => resolve(hold(action)) };
      }),
  };
  let held = null;
  const hold = (action) => {
    tripwire = null;
    held = Promise.resolve(action()).finally(() => {
      held = null;
    });
    return held;
  };
  const forward = (from, to) => {
    from.on("error", () => {}).on("close", () => to.destroy());
    from.on("data", async (piece) => {
      wire.bytes += piece.length;
      if (tripwire && wire.bytes >= tripwire.at) tripwire.trip();
      if (to.write(piece) && !held) return;
      from.pause();
      await Promise.allSettled([held, to.writableNeedDrain && once(to, "drain")]);
      from.resume();
    });
  };
  const server = createServer({ noDelay: true }, (near) => {
    const far = connect({ host: "127.0.0.1", port, noDelay: true });
    forward(near, far);
    forward(far, near);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close());
  wire.port = server.address().port;
  return wire;
}

/** A real companion on loopback, and a device that is paired with it. */
export async function paired({ companionOptions = {}, counted = false } = {}) {
  const companion = await newCompanion(companionOptions);
  const device = newDevice();
  const wire = counted ? await countingWire(companion.port) : null;
  await device.pair(companion, wire?.port);
  return { companion, library: companion.library, device, wire };
}

export const eventually = (read) => expect.poll(read, { timeout: 60_000, interval: 100 });
