import { createTimeline, indexOfItem, itemAt, PAGE_SIZE } from "./timeline";

const settled = () => new Promise((resolve) => setTimeout(resolve));

function library(size) {
  const items = Array.from({ length: size }, (_, index) => ({ id: `item-${index}`, syncState: "pending" }));
  const media = {
    days: jest.fn(async () => [{ day: "2026-07-01", count: items.length }]),
    page: jest.fn(async ({ offset, limit }) =>
      items.slice(offset, offset + limit).map((item) => ({ ...item })),
    ),
  };
  const timeline = createTimeline(media);
  return { items, media, ...timeline, state: timeline.store.getState };
}

test("holds a few pages wherever in 60,000 items the grid has been", async () => {
  const { watch, state, media } = library(60_000);
  for (let offset = 0; offset < 60_000; offset += 3000) {
    const release = watch(offset, 60);
    await settled();
    expect(itemAt(state(), offset).id).toBe(`item-${offset}`);
    expect(state().pages.size).toBeLessThanOrEqual(3);
    release();
  }
  expect(media.days).toHaveBeenCalledTimes(1);
});

test("reads nothing for rows that were flung past", async () => {
  const { watch, media } = library(60_000);
  for (let offset = 1000; offset < 50_000; offset += 1000) watch(offset, 3)();
  await settled();
  expect(media.page.mock.calls).toEqual([[{ offset: 0, limit: PAGE_SIZE }]]);
});

test("a refresh never empties a tile, and keeps the identity of what did not change", async () => {
  const { watch, refresh, state, store, items } = library(500);
  watch(0, 30);
  await settled();
  const [first, second] = [itemAt(state(), 0), itemAt(state(), 1)];
  const seen = [];
  store.subscribe((next) => seen.push([next.total, itemAt(next, 0)?.id]));

  items[1].syncState = "synced";
  items.unshift({ id: "new" });
  refresh();
  await settled();

  expect(seen).toEqual([[501, "new"]]);
  expect(itemAt(state(), 1)).toBe(first);
  expect(itemAt(state(), 2)).toEqual({ ...second, syncState: "synced" });
  expect(indexOfItem(state(), first.id)).toBe(1);
});

test("a change during a read is caught up with", async () => {
  const { refresh, state, media, items } = library(3);
  media.page.mockImplementationOnce(async () => {
    items.pop();
    refresh();
    return [];
  });
  refresh();
  await settled();
  expect(state().total).toBe(2);
  expect(itemAt(state(), 1).id).toBe("item-1");
});

test("a failed read keeps what is shown, and the next one clears the error", async () => {
  const { refresh, state, media } = library(3);
  refresh();
  await settled();
  media.days.mockRejectedValueOnce(new Error("busy"));
  refresh();
  await settled();
  expect(state()).toMatchObject({ total: 3, error: new Error("busy") });
  refresh();
  await settled();
  expect(state().error).toBeNull();
});
