import { spawn } from "node:child_process";
import { once } from "node:events";
import { expect } from "@playwright/test";

export const DEMO = [process.execPath, "--import", "tsx", "scripts/demo.ts", "--no-open"];

/** A program that runs until it is stopped. */
export function startProgram([program, ...parameters]: string[], env: NodeJS.ProcessEnv) {
  const child = spawn(program, parameters, {
    env: { ...process.env, ...env },
    stdio: ["pipe", "pipe", "inherit"],
  });
  const ended = once(child, "close");
  let output = "";
  child.stdout.on("data", (text) => {
    output += text;
  });
  return {
    /** Waits for that in its output, and gives the first group. */
    async printed(pattern: RegExp): Promise<string> {
      await expect.poll(() => output, { timeout: 90_000 }).toMatch(pattern);
      return pattern.exec(output)?.[1] ?? "";
    },
    pressEnter: () => child.stdin.write("\n"),
    /** Gives its exit status. */
    async stop(): Promise<number> {
      child.kill();
      return (await ended)[0];
    },
  };
}
