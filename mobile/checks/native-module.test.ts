import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";
import { ERROR_CODES } from "@homeward/protocol";
import { expect, test } from "vitest";
import { MODULE } from "./tools";

registerDynamicLanguage({ swift });

const read = (path) => readFileSync(join(MODULE, path), "utf8");
const filesEnding = (ending) =>
  readdirSync(MODULE, { recursive: true }).filter((path) => path.endsWith(ending));
const sourceOf = (ending) => filesEnding(ending).map(read).join("\n");
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

const syntaxErrors = (source) =>
  parse("swift", source)
    .root()
    .findAll({ rule: { kind: "ERROR" } })
    .map((node) => `line ${node.range().start.line + 1}: ${node.text()}`);

test.each(filesEnding(".swift"))("%s parses", (path) => {
  expect(syntaxErrors(read(path))).toEqual([]);
});

test("the parser notices broken Swift", () => {
  expect(syntaxErrors("func broken( { let = }")).not.toEqual([]);
});

const [shared, androidOnly, iosOnly] = read("index.ts")
  .split("declare class")[1]
  .split(/\/\/ \w+ only\./);

test.each([
  [".kt", androidOnly],
  [".swift", iosOnly],
])("the %s files define just the functions that TypeScript declares", (ending, own) => {
  expect(matches(sourceOf(ending), /AsyncFunction(?:<\w+>)?\("(\w+)"\)/g)).toEqual(
    matches(shared + own, /^ {2}(\w+)\(/gm),
  );
});

test.each([".kt", ".swift"])("the %s files fail with codes of the protocol only", (ending) => {
  const codes = matches(sourceOf(ending), /"([a-z]+_[a-z_]+)"/g);
  expect(codes).toContain("identity_changed");
  expect(ERROR_CODES).toEqual(expect.arrayContaining(codes));
});
