import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, it } from "vitest";
import { MAX_LOG_BYTES, openLog } from "./log";

const folder = mkdtempSync(join(tmpdir(), "homeward-log-"));
afterAll(() => rmSync(folder, { recursive: true }));

it("keeps two bounded files, and of an error only its description", () => {
  const log = openLog(folder);
  for (let line = 0; line < 400; line++) log.info("x".repeat(10_000));
  log.error({ err: Object.assign(new Error("It broke."), { headers: { authorization: "Bearer hush" } }) });

  const sizes = readdirSync(folder).map((name) => statSync(join(folder, name)).size);
  expect(sizes).toHaveLength(2);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_LOG_BYTES);
  const latest = readFileSync(join(folder, "companion.log"), "utf8");
  expect(latest).toContain("It broke.");
  expect(latest).not.toContain("hush");
});
