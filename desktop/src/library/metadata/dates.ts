import { CaptureTime } from "@homeward/protocol";

const FIRST_YEAR = 1826;
const LAST_YEAR = 2099;
/** From 1904, where MP4 counts from, to 1970. */
const MP4_EPOCH_MS = 2_082_844_800_000;

/** EXIF asks for `2026:12:30 23:04:00`. Cameras and editors also write dashes, slashes, a T, a zone or less. */
const EXIF_DATE =
  /^(\d{4})[:/.-] ?(\d\d?)[:/.-] ?(\d\d?)(?:[ T:]+(\d\d?)[:.] ?(\d\d?)(?:[:.] ?(\d\d?)(?:[.,]\d+)?)?)?\s*(.*)$/s;
const ZONE = /^([+-])(0?\d|1[0-4]):?([0-5]\d)?$/;

const twoDigits = (digits = "0") => digits.padStart(2, "0");

function plausible(time: string): string | null {
  const year = Number.parseInt(time, 10);
  return year >= FIRST_YEAR && year <= LAST_YEAR && CaptureTime.safeParse(time).success ? time : null;
}

function zoneOf(text: string): string {
  if (text === "Z") return "+00:00";
  const zone = ZONE.exec(text);
  return zone ? `${zone[1]}${twoDigits(zone[2])}:${twoDigits(zone[3])}` : "";
}

function hourOf(written: number, halfOfDay: string): number {
  if (/^[ap]m$/i.test(halfOfDay)) return (written % 12) + (/^p/i.test(halfOfDay) ? 12 : 0);
  // Some Android versions call the hour after midnight 24.
  return written === 24 ? 0 : written;
}

/** Null for a date that is blank, zeroed or not in the calendar. A zone that makes no sense is left out. */
export function exifCaptureTime(date: string, offset: string): string | null {
  const match = EXIF_DATE.exec(date.trim());
  if (!match) return null;
  const [, year, month, day, hour = "0", minute, second, rest = ""] = match;
  const clock = [String(hourOf(Number(hour), rest)), minute, second].map(twoDigits).join(":");
  const zone = zoneOf(offset.trim()) || zoneOf(rest);
  return plausible(`${year}-${twoDigits(month)}-${twoDigits(day)}T${clock}${zone}`);
}

/** Null for a date that was never set. */
export function videoCaptureTime(date: Date | null | undefined): string | null {
  const written = date?.getTime();
  if (!written) return null;
  // Some recorders count from 1970, which reads as 66 years early.
  const shifted = written + MP4_EPOCH_MS;
  const instant = written < 0 && shifted <= Date.now() ? shifted : written;
  return plausible(`${new Date(instant).toISOString().slice(0, 19)}Z`);
}
