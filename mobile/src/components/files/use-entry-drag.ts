import type { RemoteEntry } from "@homeward/protocol";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { haptics } from "@/lib/haptics";
import { type Box, contains, edgeScroll, type Point } from "./drop-rules";

const LIFT_AFTER_MS = 350;
const OPEN_AFTER_MS = 1000;
/** A hold that moves less than this is a long press, not a drag. */
const SLOP = 10;
const NOWHERE: Box = { x: 0, y: 0, width: 0, height: 0 };

export interface DropTarget {
  folder: string;
  /** `list` is anywhere else in the folder that is open. */
  on: "row" | "crumb" | "list";
  locked: boolean;
}

interface DragOptions {
  enabled: boolean;
  entries: RemoteEntry[];
  /** The folder that the list shows; null for search results. */
  folder: string | null;
  /** No drag starts above this. */
  toolbarHeight: number;
  /** Held, and let go without moving. */
  onHold(entry: RemoteEntry): void;
  /** A folder was hovered over long enough to open. */
  onOpen(folder: string): void;
  onDrop(entry: RemoteEntry, target: DropTarget): void;
}

/**
 * One gesture over the breadcrumb and the list together: a row could not carry it, since rows are recycled as the
 * list scrolls and replaced when a hovered folder opens.
 */
export function useEntryDrag({
  enabled,
  entries,
  folder,
  toolbarHeight,
  onHold,
  onOpen,
  onDrop,
}: DragOptions) {
  const area = useRef<View>(null);
  const listFrame = useRef<View>(null);
  const list = useRef<FlashListRef<RemoteEntry>>(null);
  const [crumbs] = useState(() => new Map<string, View>());
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const hold = useRef<{ entry: RemoteEntry; from: Point; at: Point; moved: boolean }>(null);
  const releasedAt = useRef(0);
  const [dragged, setDragged] = useState<RemoteEntry | null>(null);
  const [target, setTarget] = useState<DropTarget | null>(null);

  function boxOf(view: View | null): Box {
    if (!view || !area.current) return NOWHERE;
    const origin = area.current.getBoundingClientRect();
    const { x, y, width, height } = view.getBoundingClientRect();
    return { x: x - origin.x, y: y - origin.y, width, height };
  }

  function entryAt(point: Point): RemoteEntry | undefined {
    const frame = boxOf(listFrame.current);
    const rows = list.current;
    if (!rows || entries.length === 0 || !contains(frame, point)) return undefined;
    const y = point.y - frame.y + rows.getAbsoluteLastScrollOffset() - rows.getFirstItemOffset();
    const { startIndex, endIndex } = rows.computeVisibleIndices();
    return entries.slice(startIndex, endIndex + 1).find((_entry, shown) => {
      const row = rows.getLayout(startIndex + shown);
      return row && y >= row.y && y < row.y + row.height;
    });
  }

  function targetAt(point: Point): DropTarget | null {
    for (const [path, view] of crumbs) {
      if (contains(boxOf(view), point)) return { folder: path, on: "crumb", locked: false };
    }
    const entry = entryAt(point);
    if (entry?.isFolder) return { folder: entry.path, on: "row", locked: entry.locked };
    return folder !== null && contains(boxOf(listFrame.current), point)
      ? { folder, on: "list", locked: false }
      : null;
  }

  function lift(point: Point) {
    const entry = entryAt(point);
    if (!entry) return;
    haptics.impact();
    hold.current = { entry, from: point, at: point, moved: false };
    if (!entry.locked) setDragged(entry);
  }

  function follow(point: Point) {
    if (!hold.current) return;
    const { from } = hold.current;
    hold.current.at = point;
    hold.current.moved ||= Math.hypot(point.x - from.x, point.y - from.y) > SLOP;
  }

  function release(point: Point, finished: boolean) {
    follow(point);
    const held = hold.current;
    if (!held) return;
    hold.current = null;
    releasedAt.current = Date.now();
    setDragged(null);
    setTarget(null);
    if (!finished) return;
    if (!held.moved || held.entry.locked) return onHold(held.entry);
    const landing = targetAt(point);
    if (landing) onDrop(held.entry, landing);
  }

  const onFrame = useEffectEvent(() => {
    if (!hold.current?.moved) return;
    const { at } = hold.current;
    const distance = edgeScroll(boxOf(listFrame.current), at.y);
    if (distance !== 0) {
      const offset = Math.max(0, (list.current?.getAbsoluteLastScrollOffset() ?? 0) + distance);
      list.current?.scrollToOffset({ offset, animated: false });
    }
    const next = targetAt(at);
    if (next?.folder === target?.folder && next?.on === target?.on) return;
    if (next && next.on !== "list") haptics.select();
    setTarget(next);
  });
  useEffect(() => {
    if (!dragged) return;
    const timer = setInterval(onFrame, 16);
    return () => clearInterval(timer);
  }, [dragged]);

  const open = useEffectEvent(onOpen);
  useEffect(() => {
    if (target?.on !== "row" || target.locked) return;
    const timer = setTimeout(() => open(target.folder), OPEN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [target]);

  const gesture = Gesture.Pan()
    .enabled(enabled)
    .hitSlop({ top: -toolbarHeight })
    .maxPointers(1)
    .activateAfterLongPress(LIFT_AFTER_MS)
    .onStart(({ x, y }) => {
      finger.value = { x, y };
      scheduleOnRN(lift, { x, y });
    })
    .onUpdate(({ x, y }) => {
      finger.value = { x, y };
      scheduleOnRN(follow, { x, y });
    })
    .onEnd(({ x, y }, finished) => scheduleOnRN(release, { x, y }, finished));

  return {
    gesture,
    refs: { area, listFrame, list, crumbs },
    finger,
    dragged,
    target,
    /** A browser still sends the row a click when a drag ends. */
    ownsTouch: () => hold.current !== null || Date.now() - releasedAt.current < 100,
  };
}

export type EntryDrag = ReturnType<typeof useEntryDrag>;
