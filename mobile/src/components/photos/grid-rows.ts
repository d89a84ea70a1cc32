import type { MediaDay, Settings } from "@homeward/engine";

type Density = Settings["gridDensity"];

export const COLUMNS: Record<Density, number> = { dense: 5, normal: 3, large: 2 };
export const NEXT_DENSITY: Record<Density, Density> = { normal: "dense", dense: "large", large: "normal" };

export type GridRow =
  /** A row like the others, since the list holds its first visible row still: at the top, new photos come into view. */
  | { kind: "header"; key: string; offset: 0 }
  | { kind: "day"; key: string; day: string; offset: number }
  /** `count` items from `offset`, in the order of `media.page`. */
  | { kind: "tiles"; key: string; offset: number; count: number };

/** Lays out the whole library from its day counts alone, so no item is read until its row is near the screen. */
export function gridRows(days: MediaDay[], columns: number): GridRow[] {
  const rows: GridRow[] = [{ kind: "header", key: "header", offset: 0 }];
  let offset = 0;
  for (const { day, count } of days) {
    rows.push({ kind: "day", key: day, day, offset });
    for (let first = 0; first < count; first += columns) {
      rows.push({
        kind: "tiles",
        key: `${day}/${first}`,
        offset: offset + first,
        count: Math.min(columns, count - first),
      });
    }
    offset += count;
  }
  return rows;
}

/** The row that holds the item at `offset`, or the heading above it if the item comes first. */
export function rowIndexOf(rows: GridRow[], offset: number): number {
  const index = rows.findIndex((row) => row.offset + (row.kind === "tiles" ? row.count : 1) > offset);
  return Math.max(0, index);
}
