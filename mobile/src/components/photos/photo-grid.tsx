import type { MediaDay } from "@homeward/engine";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { memo, type ReactElement, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { DayHeading } from "./day-heading";
import { COLUMNS, type GridRow, gridRows, rowIndexOf } from "./grid-rows";
import { Tile } from "./tile";

const NEAR_TOP = 120;

interface PhotoGridProps {
  days: MediaDay[];
  columns: number;
  header: ReactElement;
  empty: ReactElement;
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
  empty,
  bottomInset,
  topItem,
}: PhotoGridProps & { topItem: { current: number } }) {
  const rows = useMemo(() => gridRows(days, columns), [days, columns]);
  const [firstRow] = useState(() => rowIndexOf(rows, topItem.current));
  const [nearTop, setNearTop] = useState(firstRow === 0);
  const list = useRef<FlashListRef<GridRow>>(null);
  useScrollToTop(list);

  return (
    <FlashList
      ref={list}
      testID="photo-grid"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) =>
        row.kind === "day" ? (
          <DayHeading day={row.day} />
        ) : (
          <TileRow offset={row.offset} count={row.count} columns={columns} />
        )
      }
      initialScrollIndex={firstRow || undefined}
      // At the top, new photos should come into view. Further down they must not move what is being looked at.
      maintainVisibleContentPosition={{ disabled: nearTop }}
      onScroll={({ nativeEvent }) => {
        setNearTop(nativeEvent.contentOffset.y < NEAR_TOP);
        topItem.current = rows[list.current?.getFirstVisibleIndex() ?? 0]?.offset ?? 0;
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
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
