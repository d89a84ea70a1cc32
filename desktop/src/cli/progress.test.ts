import { describe, expect, it } from "vitest";
import { formatBytes, formatDuration } from "./format";
import { printable } from "./output";
import { progressLine } from "./progress";

describe("terminal output", () => {
  it("draws a bar with speed and time left, and only the label while the total is unknown", () => {
    const progress = {
      label: "2 files to go",
      done: 1,
      total: 4,
      bytesPerSecond: 48_200_000,
      secondsLeft: 130,
    };
    expect(progressLine(progress)).toBe("█████░░░░░░░░░░░░░░░  25%  48.2 MB/s  2 min left  2 files to go");
    expect(progressLine({ ...progress, total: 0 })).toBe("2 files to go");
  });

  it("rounds into the next unit", () => {
    expect([0, 999, 999_600, 123_400_000].map(formatBytes)).toEqual(["0 B", "999 B", "1.0 MB", "123 MB"]);
    expect([0.2, 59.5, 3599].map(formatDuration)).toEqual(["1 s", "1 min", "1 h 0 min"]);
  });

  it("escapes what would steer a terminal, and leaves JSON meaning the same", () => {
    const name = "é\x1b\x9b\u202e🌅";
    expect(printable(name)).toBe("é\\u001b\\u009b\\u202e🌅");
    expect(JSON.parse(printable(JSON.stringify(name)))).toBe(name);
  });
});
