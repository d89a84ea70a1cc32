import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { builtPath } from "@homeward/desktop/built";

export interface Ending {
  status: number | null;
  signal: string | null;
  stdout: string;
  stderr: string;
}

export type RunningCommand = ReturnType<typeof startCommand>;

/** The built `homeward` as a child process, with `--json`. */
export function startCommand(home: string, ...args: string[]) {
  const child = spawn(process.execPath, [builtPath("homeward.cjs"), ...args, "--json"], {
    env: { ...process.env, HOMEWARD_HOME: home },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const ended: Promise<Ending> = Promise.all([
    once(child, "exit"),
    text(child.stdout),
    text(child.stderr),
  ]).then(([[status, signal], stdout, stderr]) => ({ status, signal, stdout, stderr }));
  return {
    ended,
    kill(): Promise<Ending> {
      child.kill("SIGKILL");
      return ended;
    },
  };
}

/** Gives the JSON of a command that must succeed. */
export async function runCommand(home: string, ...args: string[]): Promise<Record<string, unknown>> {
  const { status, stdout, stderr } = await startCommand(home, ...args).ended;
  if (status !== 0) throw new Error(`homeward ${args[0]} ended with status ${status}: ${stderr}`);
  return JSON.parse(stdout.trimEnd().split("\n").at(-1) ?? "");
}
