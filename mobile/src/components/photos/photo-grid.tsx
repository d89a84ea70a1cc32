import "./covered-grid.css";
import type { MediaDay } from "@homeward/engine";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused, useScrollToTop } from "expo-router";
import { memo, type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { DayHeading } from "./day-heading";
import { COLUMNS, type GridRow, gridRows, rowIndexOf } from "./grid-rows";
import { lastViewed } from "./last-viewed";
import { Tile } from "./tile";

interface PhotoGridProps {
  days: MediaDay[];
  columns: number;
  header: ReactElement;
  /** Room under the last row, for what floats over the grid. */
  bottomInset: number;
}

/** Every row changes height with the columns, so the list starts afresh, at the item that was on top. */
export function PhotoGrid(props: PhotoGridProps) {
  const topItem = useRef(0);
  return <Rows key={props.columns} topItem={topItem} {...props} />;
}

function Rows({
  days,
  columns,
  header,
  bottomInset,
  topItem,
}: PhotoGridProps & { topItem: { current: number } }) {
  const rows = useMemo(() => gridRows(days, columns), [days, columns]);
  const [firstRow] = useState(() => rowIndexOf(rows, topItem.current));
  const list = useRef<FlashListRef<GridRow>>(null);
  useScrollToTop(list);

  const focused = useIsFocused();
  const comeBack = useEffectEvent(() => {
    const viewed = lastViewed.getState().index;
    lastViewed.setState({ index: null });
    if (viewed === null || !list.current) return;
    const index = rowIndexOf(rows, viewed);
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (index < startIndex || index > endIndex) void list.current.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (focused) comeBack();
  }, [focused]);

  function renderRow({ item: row }: { item: GridRow }) {
    if (row.kind === "header") return header;
    if (row.kind === "day") return <DayHeading day={row.day} />;
    return <TileRow offset={row.offset} count={row.count} columns={columns} />;
  }

  return (
    <FlashList
      ref={list}
      nativeID="photo-grid"
      testID="photo-grid"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      initialScrollIndex={firstRow || undefined}
      onScroll={() => {
        topItem.current = rows[list.current?.getFirstVisibleIndex() ?? 0]?.offset ?? 0;
      }}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

const TileRow = memo(function TileRow({
  offset,
  count,
  columns,
}: {
  offset: number;
  count: number;
  columns: number;
}) {
  return (
    <View testID="grid-row" className="flex-row gap-0.5 pb-0.5">
      {[...Array(columns).keys()].map((column) => (
        <View key={column} className="aspect-square flex-1">
          {column < count && <Tile index={offset + column} dense={columns === COLUMNS.dense} />}
        </View>
      ))}
    </View>
  );
});
