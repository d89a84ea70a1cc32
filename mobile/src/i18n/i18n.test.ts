import { ERROR_CODES, HomewardError } from "@homeward/protocol";
import { codeText, errorText } from "./errors";
import { formatAgo, formatBytes, formatClock, formatDuration, formatMegabytes } from "./format";
import { i18n } from "./index";
import { resolveLanguage } from "./languages";

describe("choosing a language", () => {
  it.each([
    ["auto", ["pt-BR"], "pt"],
    ["auto", ["zh-Hans-CN"], "zh"],
    ["auto", ["zh_TW"], "zh"],
    ["auto", ["sv-SE", "de-AT"], "de"],
    ["auto", ["sv-SE"], "en"],
    ["auto", [], "en"],
    ["ja", ["de-DE"], "ja"],
    ["unknown", ["tr-TR"], "tr"],
  ])("%s on a device with %j gives %s", (setting, tags, code) => {
    expect(resolveLanguage(setting, tags).code).toBe(code);
  });
});

describe("errors", () => {
  it("has a sentence for every code", () => {
    expect(ERROR_CODES.filter((code) => !i18n.exists(`errors:${code}`))).toEqual([]);
  });

  it("translates the code and never shows the raw message", () => {
    expect(errorText(new HomewardError("disk_full", "ENOSPC"))).toBe(codeText("disk_full"));
    expect(errorText(new TypeError("x is undefined"))).toBe(codeText("internal"));
  });
});

describe("formats", () => {
  it.each([
    [0, "0 B"],
    [999, "999 B"],
    [999_700, "1 MB"],
    [4_250_000, "4.3 MB"],
    [512_300_000, "512 MB"],
    [5e15, "5,000 TB"],
  ])("%d bytes read as %s", (bytes, text) => expect(formatBytes(bytes)).toBe(text));

  it("calls only an empty cache 0 MB", () => {
    expect([0, 1, 1.5e9].map(formatMegabytes)).toEqual(["0 MB", "0.1 MB", "1,500 MB"]);
  });

  it("rounds spans without showing 60 of a unit", () => {
    expect([0.2, 59.5, 3590, 7500].map(formatDuration)).toEqual(["1 s", "1 min", "1 h 0 min", "2 h 5 min"]);
    expect([5, 59.7, 3845].map(formatClock)).toEqual(["0:05", "1:00", "1:04:05"]);
  });

  it("never puts the last backup in the future", () => {
    expect(formatAgo(0, 120_000)).toBe("2 minutes ago");
    expect(formatAgo(500_000, 120_000)).toBe("just now");
  });
});
