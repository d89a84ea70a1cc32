export type Turns = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs what it is given one at a time, in order. */
export function takeTurns(): Turns {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = last.then(work, work);
    last = turn;
    return turn;
  };
}
