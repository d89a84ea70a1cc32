import { type Command, CommanderError } from "commander";

let json = false;
/** A line that is redrawn in place below everything else, on a terminal. */
let statusLine = "";
let statusIsHidden = false;

const CLEAR_LINE = "\r\x1b[2K";
/** Control characters, and the marks that reorder text. */
const UNPRINTABLE = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** Names come from other machines, and must not steer the terminal. The result is still valid inside JSON. */
export function printable(text: string): string {
  return text.replace(UNPRINTABLE, (mark) => `\\u${mark.charCodeAt(0).toString(16).padStart(4, "0")}`);
}

function writeLines(stream: NodeJS.WriteStream, lines: string[]): void {
  if (statusLine) process.stderr.write(CLEAR_LINE);
  stream.write(lines.map((line) => `${printable(line)}\n`).join(""));
  if (statusLine) process.stderr.write(statusLine);
}

/** Lines on standard output, also with `--json`. */
export function say(...lines: string[]): void {
  writeLines(process.stdout, lines);
}

export function warn(...lines: string[]): void {
  writeLines(process.stderr, lines);
}

/** A command's last word: `result` with `--json`, otherwise `lines`. */
export function report(result: object, lines: string | string[]): void {
  writeLines(process.stdout, json ? [JSON.stringify(result)] : [lines].flat());
}

/** Something that was asked for was not done: says why, and makes the exit status 1. */
export function fail(message: string): void {
  warn(`homeward: ${message}`);
  process.exitCode = 1;
}

/** An empty text takes the line away. It does nothing unless standard error is a terminal. */
export function showStatus(text: string): void {
  if (!process.stderr.isTTY || statusIsHidden || text === statusLine) return;
  statusLine = printable(text).slice(0, (process.stderr.columns || 80) - 1);
  process.stderr.write(CLEAR_LINE + statusLine);
}

/** Keeps the line away from a question, while transfers go on behind it. */
export function withoutStatus<T>(work: () => Promise<T>): Promise<T> {
  showStatus("");
  statusIsHidden = true;
  return work().finally(() => {
    statusIsHidden = false;
  });
}

export function describeError(error: unknown): { code: string; message: string } {
  if (!(error instanceof Error)) return { code: "internal", message: String(error) };
  return { code: "code" in error ? String(error.code) : "internal", message: error.message };
}

/** Adds `--json`, before or after any subcommand, and runs. What an action throws is printed as one line. */
export async function runProgram(program: Command): Promise<void> {
  program.option("--json", "end standard output with one JSON object").on("option:json", () => {
    json = true;
  });
  for (const command of [program, ...program.commands]) {
    command.exitOverride().configureHelp({ showGlobalOptions: true });
  }
  // A reader that has left, as in `homeward ls | head`, is no failure and stops no work.
  process.stderr.on("error", () => {});
  process.stdout.on("error", (error) => {
    const { code, message } = describeError(error);
    if (code !== "EPIPE") fail(`Cannot write to standard output: ${message}`);
  });
  try {
    await program.parseAsync();
  } catch (error) {
    showStatus("");
    if (error instanceof CommanderError) {
      process.exitCode = error.exitCode;
      if (error.exitCode !== 0) report({ error: { code: "usage", message: error.message } }, []);
      return;
    }
    const described = describeError(error);
    fail(described.message);
    report({ error: described }, []);
  }
}
