/*
 * A capture time is ISO 8601 to the second, in one of three forms:
 *   2026-12-30T23:04:00+08:00   the clock and the zone where it was taken
 *   2026-12-30T23:04:00         the clock alone, which is never shifted
 *   2026-12-30T15:04:00Z        the instant alone, as videos record it; shown in the reader's zone
 */

const pad = (value: number) => String(value).padStart(2, "0");

/** The capture time of an instant, in this device's zone. */
export function localCaptureTime(epochMs: number): string {
  const east = -Math.round(new Date(epochMs).getTimezoneOffset());
  const clock = new Date(epochMs + east * 60_000).toISOString().slice(0, 19);
  return `${clock}${east < 0 ? "-" : "+"}${pad(Math.floor(Math.abs(east) / 60))}:${pad(Math.abs(east) % 60)}`;
}

export function captureInstant(takenAt: string): number {
  return Date.parse(takenAt);
}

/** The local date of capture, as `2026-12-30`. */
export function captureDay(takenAt: string): string {
  return (takenAt.endsWith("Z") ? localCaptureTime(captureInstant(takenAt)) : takenAt).slice(0, 10);
}

/** Where backup files something taken at that time. */
export function backupFolder(takenAt: string): string {
  const day = captureDay(takenAt);
  return `Photos/${day.slice(0, 4)}/${day.slice(5, 7)}`;
}
