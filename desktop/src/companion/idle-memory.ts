const LOOK_EVERY_MS = 10_000;
/** Of processor time between two looks. A phone or the page that only polls stays below it. */
const BUSY_MICROSECONDS = 300_000;

/** V8 keeps the young generation that a scan has grown. This call shrinks it, and opens no port. */
async function collectGarbage(): Promise<void> {
  const { Session } = await import("node:inspector/promises");
  const session = new Session();
  session.connect();
  await session.post("HeapProfiler.collectGarbage").finally(() => setImmediate(() => session.disconnect()));
}

/** Gives memory back once after each spell of work. */
export function shrinkWhenIdle(onError: (error: unknown) => void): void {
  let lastLook = { user: 0, system: 0 };
  let hasWorked = false;
  setInterval(() => {
    const { user, system } = process.cpuUsage(lastLook);
    const isBusy = user + system > BUSY_MICROSECONDS;
    const settled = hasWorked && !isBusy ? collectGarbage().catch(onError) : Promise.resolve();
    hasWorked = isBusy;
    // Counted from after the collection, which is work too.
    settled.then(() => {
      lastLook = process.cpuUsage();
    });
  }, LOOK_EVERY_MS).unref();
}
