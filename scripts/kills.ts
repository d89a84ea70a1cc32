// SIGKILLs the command and the companion during a backup: `npm run kills -- [COUNT] [SEED]`.
import { killDuringBackup } from "@homeward/testkit/kills/kills";

const [count = 200, seed = 1] = process.argv.slice(2).map(Number);
const tally: Record<string, { command: number; companion: number }> = {};
let done = 0;
const { files, bytes } = await killDuringBackup(count, seed, ({ victim, during }) => {
  tally[during] ??= { command: 0, companion: 0 };
  tally[during][victim]++;
  if (++done % 10 === 0) console.log(`${done} kills.`);
});
console.table(tally);
console.log(
  `${files} files, ${Math.round(bytes / 2 ** 20)} MiB: every hash right, no duplicate, no leftover.`,
);
