import { inspect } from "node:util";
import { baseName, HomewardError } from "@homeward/protocol";
import { ACTIONS } from "./actions";
import type { Phone } from "./phone";
import { contentHash, partHashes, VAULT } from "./promises";
import { CALM, LONGEST_DELAY_MS } from "./wire";
import { World } from "./world";

const STEPS = 60;
const ALL = { offset: 0, limit: 10_000 };
const DAY_MS = 24 * 60 * 60_000;
const TOTAL_WEIGHT = ACTIONS.reduce((sum, [, weight]) => sum + weight, 0);

async function checkPhone({ promises }: World, phone: Phone): Promise<void> {
  for (const uri of phone.ports.files.under("/out").filter((file) => !file.endsWith(".part"))) {
    const bytes = phone.ports.files.get(uri);
    promises.require(
      bytes !== null && contentHash(bytes) === baseName(uri),
      `${uri} is not what was asked for`,
    );
  }
  for (const error of phone.ports.reported.splice(0))
    promises.require(false, `${phone.name} reported ${inspect(error)}`);
  if (!phone.engine) return;
  const { phase, reason } = phone.engine.backup.state.getState();
  promises.require(phase !== "waiting" || reason !== null, "9: backup waits and does not say why");
  for (const job of (await phone.during(phone.engine.transfers.list("failed", ALL))) ?? []) {
    const { remedy } = new HomewardError(job.error ?? "internal", "");
    promises.require(remedy === "retry" || remedy === "ask", `6: ${job.error} used an attempt`);
    promises.require(job.error !== "internal", `${job.name} failed with ${job.errorMessage}`);
  }
}

/** Throws every promise that has been broken. */
export async function check(world: World): Promise<void> {
  const { promises, computer, wire } = world;
  promises.checkDisk();
  promises.require(!wire.neighbour?.log.length, "4: another companion was sent a request");
  for (const error of computer.errors.splice(0))
    promises.require(false, `the companion reported ${inspect(error)}`);
  for (const phone of world.phones) await checkPhone(world, phone);
  if (promises.broken.length > 0) throw new Error([...new Set(promises.broken)].join("\n"));
}

async function step(world: World, log: string[]): Promise<void> {
  const { random, clock, computer } = world;
  let roll = random.below(TOTAL_WEIGHT * 10) / 10;
  const action = ACTIONS.find(([, weight]) => {
    roll -= weight;
    return roll < 0;
  });
  const phone = random.pick(world.phones);
  if (!action || !phone) return;
  log.push(`${new Date(clock.now()).toISOString().slice(11, 23)} ${phone.name}: ${action[0]}`);
  await action[2](world, phone);
  await clock.advance(random.below(random.pick([50, 500, 500, 2000, 10_000]) ?? 0));
  if (random.chance(0.6)) await computer.start();
  for (const other of world.phones) if (random.chance(0.6)) await other.start();
}

/** Ends every fault, and does only what the app would ask of the user. */
async function heal(world: World): Promise<void> {
  const { clock, computer, wire, phones } = world;
  wire.weather = CALM;
  Object.assign(computer.disk, { beforeStep: undefined, capacity: 2 ** 40 });
  world.plugIn();
  await computer.start();
  for (const phone of phones) {
    phone.fuse = Infinity;
    phone.ports.network.setLocal(true);
    await phone.start();
  }
  await clock.advance(2 * LONGEST_DELAY_MS);
  if (computer.running) await clock.finish(computer.running.library.check());
  for (const phone of phones) {
    const { engine } = phone;
    if (!engine) continue;
    await phone.during(engine.trust.check());
    await world.pair(phone);
    for (const job of await engine.transfers.list("unfinished", ALL)) await engine.transfers.resume(job.id);
    await engine.transfers.retryFailed();
  }
}

async function checkConverged(world: World): Promise<void> {
  const { clock, promises, phones, computer } = world;
  const isSettled = ({ engine }: Phone) => {
    const status = engine?.backup.state.getState();
    return (
      status?.phase === "done" && status.failed === 0 && engine?.transfers.state.getState().unfinished === 0
    );
  };
  await clock.advance(5000);
  await clock.until(() => phones.every(isSettled), 10 * 60_000).catch(() => {});

  const onDisk = promises.onDisk();
  for (const phone of phones) {
    const status = phone.engine?.backup.state.getState();
    promises.require(isSettled(phone), `${phone.name} did not converge: ${JSON.stringify(status)}`);
    promises.require(status?.total === phone.assets.size, `${phone.name} counts other assets than it has`);
    const skipped = new Set((await phone.engine?.backup.skipped(ALL))?.map((asset) => asset.assetId));
    for (const [id, asset] of phone.assets) {
      const parts = partHashes(asset);
      if (skipped.has(id))
        promises.require(
          parts.some((part) => promises.maybeDeleted.has(part)),
          `${id} is skipped and was never deleted`,
        );
      else
        promises.require(
          parts.every((part) => onDisk.has(part)),
          `2: ${id} of ${phone.name} counts as backed up and is not on the computer`,
        );
    }
    const tiles = (await phone.engine?.media.page(ALL)) ?? [];
    promises.require(
      !tiles.some((tile) => tile.serverPath?.startsWith(VAULT)),
      "5: the grid shows a locked file",
    );
  }
  for (const paths of onDisk.values()) {
    const backups = paths.filter((path) => path.startsWith("Photos/") && !path.endsWith(".damaged"));
    promises.require(backups.length <= 1, `6: one content was backed up as ${backups.join(" and ")}`);
  }
  await check(world);

  for (const phone of phones) phone.kill();
  computer.kill("nothing");
  await clock.advance(15 * DAY_MS);
  await computer.start();
  await clock.advance(5000);
  const leftovers = [...computer.disk.files(".homeward/staging").keys()];
  promises.require(leftovers.length === 0, `staging outlived its 14 days: ${leftovers}`);
  await check(world);
}

/** Runs one seed. It throws what was broken, with the steps that led there, and otherwise gives what was done. */
export async function simulate(seed: number) {
  const world = new World(seed);
  const log: string[] = [];
  try {
    await world.begin();
    for (let count = 0; count < STEPS; count++) {
      await step(world, log);
      await check(world);
    }
    log.push("every fault ends");
    await heal(world);
    await checkConverged(world);
    return { ...world.promises.counts, steps: log };
  } catch (error) {
    throw new Error(
      `Seed ${seed}: ${error instanceof Error ? error.message : error}\nafter\n  ${log.join("\n  ")}`,
      { cause: error },
    );
  } finally {
    world.end();
  }
}
