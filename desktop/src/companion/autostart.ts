import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { homedir } from "node:os";
import { dirname, join } from "node:path";
import type { Os } from "@homeward/protocol";
import { builtPath } from "../built";
import { homePath } from "../home";
import { computerOs } from "../this-computer";

export interface Launch {
  command: string[];
  /** HOMEWARD_HOME, where it is set. */
  home?: string;
}

export interface Autostart {
  isOn(): boolean;
  set(on: boolean): void;
}

const lines = (...texts: string[]) => `${texts.join("\n")}\n`;

/** The Desktop Entry specification quotes an argument first, and then escapes the value as a whole. */
function desktopEntry({ command, home }: Launch): string {
  const quote = (argument: string) =>
    `"${argument.replace(/["`$\\]/g, "\\$&")}"`
      .replaceAll("\\", "\\\\")
      .replaceAll("\n", "\\n")
      .replaceAll("%", "%%");
  const exec = [...(home ? ["env", `HOMEWARD_HOME=${home}`] : []), ...command].map(quote).join(" ");
  return lines("[Desktop Entry]", "Type=Application", "Name=Homeward", `Exec=${exec}`, "Terminal=false");
}

function launchAgent({ command, home }: Launch): string {
  const text = (value: string) =>
    `<string>${value.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`)}</string>`;
  return lines(
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<plist version="1.0"><dict>',
    `<key>Label</key>${text("app.homeward.companion")}`,
    `<key>ProgramArguments</key><array>${command.map(text).join("")}</array>`,
    ...(home ? [`<key>EnvironmentVariables</key><dict><key>HOMEWARD_HOME</key>${text(home)}</dict>`] : []),
    "<key>RunAtLoad</key><true/>",
    "<key>KeepAlive</key><dict><key>Crashed</key><true/></dict>",
    "</dict></plist>",
  );
}

/** No Windows path holds a quotation mark, and inside quotes only `%` is special. */
function batchFile({ command, home }: Launch): string {
  const quote = (argument: string) => `"${argument.replaceAll("%", "%%")}"`;
  return lines(
    "@echo off",
    "chcp 65001 >nul",
    ...(home ? [`set ${quote(`HOMEWARD_HOME=${home}`)}`] : []),
    `start "Homeward" /min ${command.map(quote).join(" ")}`,
  ).replaceAll("\n", "\r\n");
}

/** The file that makes each system run `launch` at login. */
export function loginEntry(
  os: Os,
  launch: Launch,
  userHome = homedir(),
  env = process.env,
): { path: string; text: string } {
  switch (os) {
    case "linux":
      return {
        path: join(env.XDG_CONFIG_HOME || join(userHome, ".config"), "autostart/homeward.desktop"),
        text: desktopEntry(launch),
      };
    case "mac":
      return {
        path: join(userHome, "Library/LaunchAgents/app.homeward.companion.plist"),
        text: launchAgent(launch),
      };
    case "windows":
      return {
        path: join(
          env.APPDATA || join(userHome, "AppData/Roaming"),
          "Microsoft/Windows/Start Menu/Programs/Startup/Homeward.cmd",
        ),
        text: batchFile(launch),
      };
  }
}

/** An entry that names another Node, installation or options counts as off, since it would not start this. */
export function autostartThrough({ path, text }: { path: string; text: string }): Autostart {
  return {
    isOn: () => existsSync(path) && readFileSync(path, "utf8") === text,
    set(on) {
      if (!on) return rmSync(path, { force: true });
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, text);
    },
  };
}

export function systemAutostart(serveOptions: string[] = []): Autostart {
  const command = [
    process.execPath,
    builtPath("homeward.cjs"),
    "serve",
    "--no-open",
    "--quiet",
    ...serveOptions,
  ];
  return autostartThrough(
    loginEntry(computerOs(), { command, home: process.env.HOMEWARD_HOME && homePath() }),
  );
}
