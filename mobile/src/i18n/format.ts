import { BYTES_PER_MB } from "@homeward/engine";
import dayjs, { type ConfigType } from "dayjs";
import localizedFormat from "dayjs/plugin/localizedFormat";
import relativeTime from "dayjs/plugin/relativeTime";
import { i18n } from "./index";

dayjs.extend(localizedFormat);
dayjs.extend(relativeTime);

const UNITS = ["byte", "kilobyte", "megabyte", "gigabyte", "terabyte"] as const;

export function formatNumber(value: number, decimals = 0): string {
  return i18n.t("units.number", { value, maximumFractionDigits: decimals });
}

/** In powers of 1,000, as phones count storage. */
export function formatBytes(bytes: number): string {
  let value = bytes;
  let step = 0;
  for (; value >= 999.5 && step < UNITS.length - 1; step++) value /= 1000;
  return i18n.t(`units.${UNITS[step] ?? "byte"}`, {
    value: formatNumber(value, step > 1 && value < 100 ? 1 : 0),
  });
}

/** Always in MB. Only nothing at all reads as 0. */
export function formatMegabytes(bytes: number): string {
  const value = bytes === 0 ? 0 : Math.max(0.1, bytes / BYTES_PER_MB);
  return i18n.t("units.megabyte", { value: formatNumber(value, value < 100 ? 1 : 0) });
}

export function formatSpeed(bytesPerSecond: number): string {
  return i18n.t("units.perSecond", { size: formatBytes(bytesPerSecond) });
}

/** A rough span, as "40 s", "12 min" or "2 h 5 min". */
export function formatDuration(seconds: number): string {
  if (seconds <= 59) return i18n.t("units.seconds", { seconds: Math.max(1, Math.ceil(seconds)) });
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return i18n.t("units.minutes", { minutes });
  return i18n.t("units.hours", { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** A video's length or a countdown, as "4:05" or "1:04:05". */
export function formatClock(seconds: number): string {
  const whole = Math.round(seconds);
  const two = (value: number) => String(value % 60).padStart(2, "0");
  const minutes = Math.floor(whole / 60);
  return minutes < 60
    ? `${minutes}:${two(whole)}`
    : `${Math.floor(minutes / 60)}:${two(minutes)}:${two(whole)}`;
}

/** A dayjs in the app's language. */
export function localDate(date?: ConfigType) {
  return dayjs(date).locale(i18n.language);
}

export function formatDate(date: ConfigType): string {
  return localDate(date).format("ll");
}

export function formatDateTime(date: ConfigType): string {
  return localDate(date).format("lll");
}

/** "Today", "Yesterday" or the date. */
export function formatDay(date: ConfigType): string {
  const day = localDate(date);
  if (day.isSame(dayjs(), "day")) return i18n.t("time.today");
  if (day.isSame(dayjs().subtract(1, "day"), "day")) return i18n.t("time.yesterday");
  return day.format("LL");
}

/** "just now" or "2 minutes ago". */
export function formatAgo(at: number, now = Date.now()): string {
  return now - at < 45_000 ? i18n.t("time.justNow") : localDate(at).from(now);
}
