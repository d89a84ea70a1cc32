import type { Engine, MediaItem } from "@homeward/engine";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useEngine } from "@/hooks/use-engine";
import { createTimeline, itemAt, type Timeline } from "./timeline";

const timelines = new WeakMap<Engine, Timeline>();

function timelineOf(engine: Engine): Timeline {
  const known = timelines.get(engine);
  if (known) return known;
  const timeline = createTimeline(engine.media);
  engine.revisions.subscribe((now, before) => {
    if (now.media !== before.media) timeline.refresh();
  });
  timeline.refresh();
  timelines.set(engine, timeline);
  return timeline;
}

/** One for the grid and the viewer, so that a tapped item is already loaded. */
export function useTimeline(): Timeline {
  return timelineOf(useEngine());
}

/** Undefined until its page has been read. */
export function useTimelineItem(index: number): MediaItem | undefined {
  const { store, watch } = useTimeline();
  useEffect(() => watch(index, 1), [watch, index]);
  return useStore(store, (state) => itemAt(state, index));
}
