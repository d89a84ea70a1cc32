import { writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { createSealer, offerPairing } from "@homeward/protocol";
import { needs, seededBytes, testCrypto } from "@homeward/testkit";
import { build } from "esbuild";
import { beforeAll, describe, expect, test } from "vitest";
import { MOBILE, requireInApp, run, scratchFolder } from "../tools";

const BUILDS = { "linux-x64": "linux64", "darwin-x64": "osx", "darwin-arm64": "osx" };
const machine = `${process.platform}-${process.arch}`;
const hermes = join(
  dirname(requireInApp.resolve("hermes-engine-cli/package.json")),
  `${BUILDS[machine] ?? machine}-bin/hermes`,
);
const script = join(scratchFolder(), "phone.js");

const code = "123456";
const channel = { serverId: "ab".repeat(16), fingerprint: "cd".repeat(32) };

describe.runIf(needs("the Hermes checks", { files: [hermes] }))("on a Hermes VM", () => {
  let program;
  beforeAll(async () => {
    const entryPoints = [join(import.meta.dirname, "phone.ts")];
    const { outputFiles } = await build({ entryPoints, bundle: true, write: false, target: "es2020" });
    const preset = { unstable_transformProfile: "hermes-v0", enableBabelRuntime: false };
    const options = {
      cwd: MOBILE,
      filename: script,
      configFile: false,
      compact: false,
      presets: [["babel-preset-expo", preset]],
    };
    program = requireInApp("@babel/core").transformSync(outputFiles[0].text, options).code;
  });

  async function onHermes(input) {
    writeFileSync(script, `globalThis.input = ${JSON.stringify({ channel, ...input })};\n${program}`);
    return JSON.parse(await run(hermes, ["-w", script]));
  }

  test("pairs with Node, and opens and seals its chunks", async () => {
    const { offer, check } = offerPairing(testCrypto, code, channel);
    const first = await onHermes({ code, offer });
    expect(first).toMatchObject({ request: expect.anything() });
    const { reply, credentials } = check(first.request);

    const sealer = createSealer(testCrypto, Buffer.from(credentials.sessionKey, "hex"));
    const plain = seededBytes(70_000, 1);
    const index = 2 ** 32 + 5;
    const sealed = Buffer.from(await sealer.seal(index, plain)).toString("hex");
    const second = await onHermes({ code, offer, reply, chunk: { index, sealed } });
    expect(second).toMatchObject({ credentials, misplaced: "chunk_corrupt" });
    expect(Buffer.compare(await sealer.open(index + 1, Buffer.from(second.resealed, "hex")), plain)).toBe(0);
  });

  test("a wrong code proves nothing", async () => {
    const { offer, check } = offerPairing(testCrypto, code, channel);
    expect(check((await onHermes({ code: "654321", offer })).request)).toBeNull();
  });
});
