import { fitted, swipeStep, UNZOOMED, zoomAbout } from "./zoom";

const STAGE = { width: 400, height: 800 };
const LANDSCAPE = fitted({ width: 4000, height: 3000 }, STAGE);

test("what is under the fingers stays there", () => {
  const { scale, x } = zoomAbout(UNZOOMED, 2, { x: 300, y: 400 }, LANDSCAPE, STAGE);
  expect(200 + 100 * scale + x).toBe(300);
});

test("stops at 4x, and comes back centred", () => {
  const closest = zoomAbout(UNZOOMED, 9, { x: 0, y: 0 }, LANDSCAPE, STAGE);
  expect(closest).toEqual({ scale: 4, x: 600, y: 200 });
  const back = zoomAbout(closest, 0.2, { x: 390, y: 700 }, LANDSCAPE, STAGE);
  expect([back.scale, Math.abs(back.x), Math.abs(back.y)]).toEqual([1, 0, 0]);
});

test.each([
  ["a long drag", -200, 0, 1],
  ["a short flick", 30, 900, -1],
  ["a short drag", -60, 0, 0],
  ["a drag that is flung back", -200, 2500, 0],
])("%s", (_name, travel, velocity, step) => {
  expect(swipeStep(travel, velocity, STAGE.width)).toBe(step);
});
