import { isWithin, parentPath, type RemoteEntry } from "@homeward/protocol";

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export function contains(box: Box, point: Point): boolean {
  return point.x >= box.x && point.x < box.x + box.width && point.y >= box.y && point.y < box.y + box.height;
}

export type MoveVerdict = "allowed" | "already_there" | "into_itself";

export function judgeMove(entry: Pick<RemoteEntry, "path">, folder: string): MoveVerdict {
  if (isWithin(folder, entry.path)) return "into_itself";
  return parentPath(entry.path) === folder ? "already_there" : "allowed";
}

const EDGE = 48;
const TOP_SPEED = 14;

/** Points to scroll each frame while something is held at `y` over `list`: faster nearer its top or bottom. */
export function edgeScroll(list: Box, y: number): number {
  const fromTop = y - list.y;
  const fromBottom = list.y + list.height - y;
  if (fromTop >= 0 && fromTop < EDGE) return -TOP_SPEED * (1 - fromTop / EDGE);
  return fromBottom < EDGE ? TOP_SPEED * Math.min(1, 1 - fromBottom / EDGE) : 0;
}
