// Runs the fault simulation: `npm run simulate -- FIRST [LAST]`. One seed alone prints its steps when it fails.
import { simulate } from "@homeward/testkit/simulation/simulate";

const [first = 1, last = first] = process.argv.slice(2).map(Number);
const totals = { stored: 0, chunked: 0, freed: 0 };
let failed = 0;
for (let seed = first; seed <= last; seed++) {
  try {
    const { stored, chunked, freed } = await simulate(seed);
    totals.stored += stored;
    totals.chunked += chunked;
    totals.freed += freed;
  } catch (error) {
    failed++;
    console.error(first === last ? error : String(error).split("\nafter\n")[0]);
  }
  if (seed % 100 === 0) console.log(`Seed ${seed} done.`);
}
console.log(
  `${totals.stored} files stored, ${totals.chunked} of them in chunks; ${totals.freed} assets freed`,
);
console.log(`${last - first + 1 - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
