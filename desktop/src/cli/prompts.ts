import { createInterface, type Interface } from "node:readline";
import { Writable } from "node:stream";
import { printable, withoutStatus } from "./output";

/** One reader for all questions, since a pipe hands over later answers together with the first. */
let piped: { reader: Interface; lines: AsyncIterator<string, undefined> } | undefined;

async function readPiped(signal?: AbortSignal): Promise<string | null> {
  if (!piped) {
    const reader = createInterface({ input: process.stdin, signal });
    piped = { reader, lines: reader[Symbol.asyncIterator]() };
  }
  piped.reader.resume();
  const { value } = await piped.lines.next();
  piped.reader.pause();
  process.stderr.write("\n");
  return value ?? null;
}

function readTyped(question: string, secret: boolean, signal?: AbortSignal): Promise<string | null> {
  const output = secret ? new Writable({ write: (_chunk, _encoding, done) => done() }) : process.stderr;
  const reader = createInterface({ input: process.stdin, output, terminal: true, signal });
  return new Promise((resolve) => {
    let answer: string | null = null;
    reader.on("close", () => {
      if (secret || answer === null) process.stderr.write("\n");
      resolve(answer);
    });
    reader.question(question, (typed) => {
      answer = typed;
      reader.close();
    });
  });
}

/** Asks on standard error and reads one line, typed or piped. Null at the end of input, or on Ctrl+C. */
export function ask(
  question: string,
  { secret = false, signal }: { secret?: boolean; signal?: AbortSignal } = {},
): Promise<string | null> {
  return withoutStatus(async () => {
    const text = `${printable(question)} `;
    if (secret || !process.stdin.isTTY) process.stderr.write(text);
    const answer = await (process.stdin.isTTY ? readTyped(text, secret, signal) : readPiped(signal));
    return answer?.trim() ?? null;
  });
}

/** Only a yes is a yes. */
export async function confirm(question: string): Promise<boolean> {
  return /^y(es)?$/i.test((await ask(`${question} [y/N]`)) ?? "");
}
