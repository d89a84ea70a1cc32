import { expect, test } from "vitest";
import { killDuringBackup } from "./kills";

test("eight SIGKILLs during a mixed backup leave every hash right, no duplicate and no leftover", {
  timeout: 600_000,
}, async () => {
  const victims = [];
  await killDuringBackup(8, 1, ({ victim }) => victims.push(victim));
  expect(victims.sort()).toEqual([...Array(4).fill("command"), ...Array(4).fill("companion")]);
});
