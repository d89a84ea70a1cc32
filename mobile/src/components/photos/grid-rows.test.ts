import { gridRows, rowIndexOf } from "./grid-rows";

const DAYS = [
  { day: "2026-07-02", count: 4 },
  { day: "2026-07-01", count: 3 },
];

test("each day gets a heading and rows of its own", () => {
  expect(
    gridRows(DAYS, 3)
      .slice(1)
      .map((row) => row.day ?? [row.offset, row.count]),
  ).toEqual(["2026-07-02", [0, 3], [3, 1], "2026-07-01", [4, 3]]);
});

test("a new day leaves the keys of the other rows alone", () => {
  const keys = (days) => gridRows(days, 3).map((row) => row.key);
  expect(keys([{ day: "2026-07-03", count: 1 }, ...DAYS]).slice(3)).toEqual(keys(DAYS).slice(1));
});

test("finds an item's row under any number of columns", () => {
  expect([0, 1, 3, 4, 6].map((offset) => rowIndexOf(gridRows(DAYS, 2), offset))).toEqual([0, 2, 3, 4, 6]);
  expect(rowIndexOf(gridRows(DAYS, 5), 3)).toBe(2);
  expect(rowIndexOf([], 9)).toBe(0);
});
