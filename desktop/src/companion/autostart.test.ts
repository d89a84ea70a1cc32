import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, it } from "vitest";
import { autostartThrough, loginEntry } from "./autostart";

const user = mkdtempSync(join(tmpdir(), "homeward-autostart-"));
afterAll(() => rmSync(user, { recursive: true }));

const launch = { command: ["/opt/my node/node", "/a&b/100%/$x/homeward.js", "serve"], home: "/état <1>" };
const entry = (os) => loginEntry(os, launch, user, {});

it("quotes a Linux desktop entry", () => {
  expect(entry("linux").path).toBe(join(user, ".config/autostart/homeward.desktop"));
  expect(entry("linux").text).toContain(
    String.raw`Exec="env" "HOMEWARD_HOME=/état <1>" "/opt/my node/node" "/a&b/100%%/\\$x/homeward.js" "serve"`,
  );
});

it("escapes a Mac launch agent", () => {
  expect(entry("mac").path).toBe(join(user, "Library/LaunchAgents/app.homeward.companion.plist"));
  expect(entry("mac").text).toContain("<string>/a&#38;b/100%/$x/homeward.js</string>");
  expect(entry("mac").text).toContain("<key>HOMEWARD_HOME</key><string>/état &#60;1&#62;</string>");
});

it("quotes a Windows batch file", () => {
  expect(entry("windows").path).toContain(join("Programs", "Startup", "Homeward.cmd"));
  expect(entry("windows").text).toContain(
    'set "HOMEWARD_HOME=/état <1>"\r\nstart "Homeward" /min "/opt/my node/node" "/a&b/100%%/$x/homeward.js" "serve"\r\n',
  );
});

it.each(["linux", "mac", "windows"])(
  "turns on and off on %s, and counts another installation's entry as off",
  (os) => {
    const autostart = autostartThrough(entry(os));
    autostart.set(false);
    autostart.set(true);
    expect(autostart.isOn()).toBe(true);
    expect(autostartThrough(loginEntry(os, { command: ["elsewhere"] }, user, {})).isOn()).toBe(false);
    autostart.set(false);
    expect([autostart.isOn(), existsSync(entry(os).path)]).toEqual([false, false]);
  },
);
