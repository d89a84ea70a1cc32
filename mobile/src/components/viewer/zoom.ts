export const MAX_ZOOM = 4;

export interface Size {
  width: number;
  height: number;
}

/** A scale about the stage's centre, then a shift in points. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };

export function clamp(value: number, least: number, most: number): number {
  "worklet";
  return Math.min(most, Math.max(least, value));
}

/** The size at which a picture fits the stage. One of unknown size is taken to fill it. */
export function fitted(picture: Size, stage: Size): Size {
  if (picture.width === 0 || picture.height === 0) return stage;
  const ratio = Math.min(stage.width / picture.width, stage.height / picture.height);
  return { width: picture.width * ratio, height: picture.height * ratio };
}

/** How far the picture may shift either way before its edge comes inside the stage. */
export function reach(scale: number, picture: Size, stage: Size): { x: number; y: number } {
  "worklet";
  return {
    x: Math.max(0, (picture.width * scale - stage.width) / 2),
    y: Math.max(0, (picture.height * scale - stage.height) / 2),
  };
}

/** Scales so that what lies under `point`, measured from the stage's corner, stays there as far as the edges allow. */
export function zoomAbout(
  from: Zoom,
  wanted: number,
  point: { x: number; y: number },
  picture: Size,
  stage: Size,
): Zoom {
  "worklet";
  const scale = clamp(wanted, 1, MAX_ZOOM);
  const limit = reach(scale, picture, stage);
  const x = point.x - stage.width / 2;
  const y = point.y - stage.height / 2;
  return {
    scale,
    x: clamp(x - ((x - from.x) * scale) / from.scale, -limit.x, limit.x),
    y: clamp(y - ((y - from.y) * scale) / from.scale, -limit.y, limit.y),
  };
}

/** Double taps go 1×, 2×, 4× and back. */
export function nextZoomStop(scale: number): number {
  "worklet";
  if (scale < 1.5) return 2;
  return scale < 3 ? MAX_ZOOM : 1;
}

/** Where a swipe lands: the next item (1), the previous (-1), or the same. A flick counts as further travel. */
export function swipeStep(travel: number, velocity: number, width: number): -1 | 0 | 1 {
  "worklet";
  const projected = travel + velocity * 0.2;
  if (Math.abs(projected) < width / 3 || projected * travel <= 0) return 0;
  return projected < 0 ? 1 : -1;
}
