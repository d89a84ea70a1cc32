import { expect, test } from "vitest";
import { simulate } from "./simulate";

const ONCE_FAILED = [352, 1462, 1508];
const SEEDS = [...Array.from({ length: 17 }, (_, index) => index + 1), ...ONCE_FAILED];
const totals = { stored: 0, chunked: 0, freed: 0 };

test.each(SEEDS)("seed %i keeps every promise and converges", async (seed) => {
  const done = await simulate(seed);
  for (const name of Object.keys(totals)) totals[name] += done[name];
  expect(done.steps.at(-1)).toBe("every fault ends");
});

test("those seeds did store, chunk and free photos", () => {
  expect(Object.values(totals).every((count) => count >= 10)).toBe(true);
});

test("a seed replays step for step", async () => {
  expect(await simulate(7)).toEqual(await simulate(7));
});
