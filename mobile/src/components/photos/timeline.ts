import type { MediaApi, MediaDay, MediaItem } from "@homeward/engine";
import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

export const PAGE_SIZE = 120;
/** Read beyond each watched range, so that scrolling and newly arrived items find their page loaded. */
const MARGIN = 40;

export interface TimelineState {
  /** Null until the first read. */
  days: MediaDay[] | null;
  total: number;
  pages: Map<number, MediaItem[]>;
  error: unknown;
}

export function itemAt({ pages }: TimelineState, index: number): MediaItem | undefined {
  return pages.get(Math.floor(index / PAGE_SIZE))?.[index % PAGE_SIZE];
}

/** Null when the item is gone, or not in a loaded page. */
export function indexOfItem({ pages }: TimelineState, id: string): number | null {
  for (const [page, items] of pages) {
    const found = items.findIndex((item) => item.id === id);
    if (found >= 0) return page * PAGE_SIZE + found;
  }
  return null;
}

/**
 * The library's day counts, and only those pages of items that something on screen watches. Counts and pages are
 * replaced together, and an unchanged item keeps its identity, so a refresh redraws only what changed.
 */
export function createTimeline(media: Pick<MediaApi, "days" | "page">) {
  const store = createStore<TimelineState>(() => ({ days: null, total: 0, pages: new Map(), error: null }));
  const watched = new Set<{ offset: number; count: number }>();
  let stale = true;
  let reading = false;

  function wantedPages(): number[] {
    const wanted = new Set([0]);
    for (const { offset, count } of watched) {
      const last = Math.floor((offset + count + MARGIN) / PAGE_SIZE);
      for (let page = Math.floor(Math.max(0, offset - MARGIN) / PAGE_SIZE); page <= last; page++) {
        wanted.add(page);
      }
    }
    return [...wanted];
  }

  async function read(afresh: boolean) {
    const before = store.getState();
    const known = new Map([...before.pages.values()].flat().map((item) => [item.id, item]));
    const readPage = async (page: number) => {
      const loaded = afresh ? undefined : before.pages.get(page);
      const items = loaded ?? (await media.page({ offset: page * PAGE_SIZE, limit: PAGE_SIZE }));
      return [page, items.map((item) => replaceEqualDeep(known.get(item.id), item))] as const;
    };
    const [days, pages] = await Promise.all([
      afresh || !before.days ? media.days() : before.days,
      Promise.all(wantedPages().map(readPage)),
    ]);
    store.setState({
      days: replaceEqualDeep(before.days, days),
      total: days.reduce((sum, day) => sum + day.count, 0),
      pages: new Map(pages),
      error: null,
    });
  }

  async function catchUp() {
    if (reading) return;
    reading = true;
    try {
      // Rows mount together: let them all ask first.
      await Promise.resolve();
      while (stale || wantedPages().some((page) => !store.getState().pages.has(page))) {
        const afresh = stale;
        stale = false;
        await read(afresh);
      }
    } catch (error) {
      stale = true;
      store.setState({ error });
    } finally {
      reading = false;
    }
  }

  return {
    store,
    /** Keeps these items loaded until the returned function is called. */
    watch(offset: number, count: number): () => void {
      const range = { offset, count };
      watched.add(range);
      void catchUp();
      return () => void watched.delete(range);
    },
    refresh(): void {
      stale = true;
      void catchUp();
    },
  };
}

export type Timeline = ReturnType<typeof createTimeline>;
