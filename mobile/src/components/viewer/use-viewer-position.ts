import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { lastViewed } from "@/components/photos/last-viewed";
import { indexOfItem, itemAt } from "@/components/photos/timeline";
import { useTimeline, useTimelineItem } from "@/components/photos/use-timeline";
import { clamp } from "./zoom";

/**
 * Which item is showing. It follows the item, not its index, when a backup adds others before it.
 * `slot` counts swipes, and places pages on the track.
 */
export function useViewerPosition(startIndex: number) {
  const { store } = useTimeline();
  const timeline = useStore(store);
  const [place, setPlace] = useState({ index: startIndex, id: itemAt(timeline, startIndex)?.id, slot: 0 });

  const followed = place.id === undefined ? null : indexOfItem(timeline, place.id);
  const index = followed ?? clamp(place.index, 0, Math.max(0, timeline.total - 1));
  const item = useTimelineItem(index);
  if (item && (item.id !== place.id || index !== place.index)) setPlace({ ...place, index, id: item.id });
  useEffect(() => lastViewed.setState({ index }), [index]);

  return {
    item,
    index,
    slot: place.slot,
    total: timeline.total,
    isEmpty: timeline.days?.length === 0,
    swipe: (step: number) =>
      setPlace((from) => ({ index: from.index + step, id: undefined, slot: from.slot + step })),
    jumpTo: (to: number) => setPlace((from) => ({ ...from, index: to, id: undefined })),
  };
}

export type ViewerPosition = ReturnType<typeof useViewerPosition>;
