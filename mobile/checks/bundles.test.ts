import { readFileSync } from "node:fs";
import { join } from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import { expo, scratchFolder } from "./tools";

const output = scratchFolder();
// Hermes ships its compiler for x64 Linux only.
const bytecode = process.platform !== "linux" || process.arch === "x64";

beforeAll(() =>
  expo([
    "export",
    "-p",
    "android",
    "-p",
    "ios",
    "--source-maps",
    "--output-dir",
    output,
    ...(bytecode ? [] : ["--no-bytecode"]),
  ]),
);

describe.each(["android", "ios"])("the %s bundle", (platform) => {
  const read = (path) => readFileSync(join(output, path));
  const bundle = () => JSON.parse(read("metadata.json")).fileMetadata[platform].bundle;
  const sources = () => JSON.parse(read(`${bundle()}.map`)).sources;

  test.runIf(bytecode)("is Hermes bytecode", () => {
    expect(read(bundle()).readBigUInt64LE()).toBe(0x1f1903c103bc1fc6n);
  });

  test.each([
    "packages/engine/src/engine.ts",
    "src/core/platform.ts",
    "src/core/background.ts",
    "homeward-device/index.ts",
  ])("holds %s", (path) => {
    expect(sources().filter((source) => source.endsWith(path))).toHaveLength(1);
  });

  test("holds nothing of the testkit, the demo's bridge or the companion", () => {
    const ours = sources().filter((source) => !source.includes("node_modules"));
    expect(ours.filter((source) => /testkit|bridge|desktop\/|\/test\/|\.(web|test)\./.test(source))).toEqual(
      [],
    );
  });
});
