import { formatBytes, formatDuration } from "./format";
import { showStatus } from "./output";

const BAR_CELLS = 20;

export interface Progress {
  label: string;
  /** In any one unit. There is no bar while `total` is 0. */
  done: number;
  total: number;
  bytesPerSecond?: number | null;
  secondsLeft?: number | null;
}

export function progressLine({ label, done, total, bytesPerSecond, secondsLeft }: Progress): string {
  if (total <= 0) return label;
  const share = Math.min(1, done / total);
  const bar = "█".repeat(Math.floor(share * BAR_CELLS)).padEnd(BAR_CELLS, "░");
  return [
    `${bar} ${String(Math.floor(share * 100)).padStart(3)}%`,
    bytesPerSecond && `${formatBytes(bytesPerSecond)}/s`,
    secondsLeft && `${formatDuration(secondsLeft)} left`,
    label,
  ]
    .filter(Boolean)
    .join("  ");
}

/** Draws the bar on a terminal, and nothing elsewhere. Null takes it away. */
export function showProgress(progress: Progress | null): void {
  showStatus(progress ? progressLine(progress) : "");
}
