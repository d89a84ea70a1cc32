import { CHUNK_BYTES, WINDOW_CHUNKS } from "@homeward/protocol";
import { expect, test } from "vitest";
import { LinkWindow } from "./link-window";

function setUp() {
  const clock = { time: 0, now: () => clock.time };
  const window = new LinkWindow(clock);
  const sent = [];
  function ask(name, { rank = 0, signal = new AbortController().signal } = {}) {
    return window.carry(
      CHUNK_BYTES,
      rank,
      signal,
      (move) => new Promise((confirm, fail) => sent.push({ name, move, confirm, fail })),
    );
  }
  return { clock, window, ask, sent, names: () => sent.map(({ name }) => name) };
}

test("the next request leaves while earlier ones still move, the lowest rank first", () => {
  const { ask, sent, names } = setUp();
  for (const name of ["a", "b", "c"]) ask(name, { rank: 5 });
  ask("urgent", { rank: 1 });
  sent[0].move(CHUNK_BYTES / 4);
  expect(names()).toEqual(["a", "b"]);
  sent[1].move(CHUNK_BYTES / 2);
  expect(names()).toEqual(["a", "b", "urgent"]);
});

test("however much has moved, four chunks are unconfirmed at first, and eight at most", async () => {
  const { ask, sent } = setUp();
  const [first] = Array.from({ length: 12 }, (_, index) => ask(index));
  const moveAll = () => {
    // More than its size, as a retry inside the transport would report.
    for (const request of sent) request.move(3 * CHUNK_BYTES);
  };
  moveAll();
  expect(sent).toHaveLength(4);
  sent[0].confirm("reply");
  expect(await first).toBe("reply");
  moveAll();
  expect(sent).toHaveLength(1 + WINDOW_CHUNKS);
});

test.each([
  ["a fast link opens it", 5, 1 + WINDOW_CHUNKS],
  ["a slow link keeps it small", 2000, 3],
])("%s", async (_, tookMs, expected) => {
  const { clock, ask, sent } = setUp();
  const [first] = Array.from({ length: 12 }, (_, index) => ask(index));
  clock.time += tookMs;
  sent[0].confirm();
  await first;
  expect(sent).toHaveLength(expected);
});

test("a failure gives its room back, and a request that is stopped while it waits never leaves", async () => {
  const { ask, sent, names } = setUp();
  const stopper = new AbortController();
  const [failing, , stopped] = [ask("a"), ask("b"), ask("c", { signal: stopper.signal }), ask("d")];
  stopper.abort();
  await expect(stopped).rejects.toMatchObject({ code: "cancelled" });
  sent[0].fail(new Error("lost"));
  await expect(failing).rejects.toThrow("lost");
  expect(names()).toEqual(["a", "b", "d"]);
});
