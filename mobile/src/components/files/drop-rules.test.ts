import { edgeScroll, judgeMove } from "./drop-rules";

test.each([
  ["A", "A", "into_itself"],
  ["A", "a/Deep/Deeper", "into_itself"],
  ["A", "AB", "allowed"],
  ["A/x.txt", "A", "already_there"],
  ["A/x.txt", "", "allowed"],
])("%s into '%s' is %s", (path, folder, verdict) => {
  expect(judgeMove({ path }, folder)).toBe(verdict);
});

test("the list scrolls near its ends, but not under the breadcrumb", () => {
  const list = { x: 0, y: 48, width: 390, height: 600 };
  expect([20, 60, 300, 640].map((y) => Math.sign(edgeScroll(list, y)))).toEqual([0, -1, 0, 1]);
});
