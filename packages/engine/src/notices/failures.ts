import { type ErrorCode, HomewardError } from "@homeward/protocol";
import { sql } from "kysely";
import type { Base } from "../core";
import { indexed } from "../database/core-schema";
import type { Situation } from "./situation";

const ID = "failures";
const SHOWN = "notices.failures";

interface Failures {
  count: number;
  cause: ErrorCode;
}

/** What has failed and not succeeded since, also while it is being tried again. An asset counts once. */
async function currentFailures({ db }: Base): Promise<Failures | null> {
  const items = db
    .selectFrom("jobs")
    .select([sql<string>`coalesce(assetId, id)`.as("item"), "error"])
    .where("state", "in", ["failed", "queued"])
    .where("error", "is not", null)
    .unionAll(
      db
        .selectFrom("assets")
        .select(["id as item", "error"])
        .where(indexed("unhashed"))
        .where("error", "is not", null),
    );
  const groups = await db
    .selectFrom(items.as("items"))
    .select(["error", sql<number>`count(DISTINCT item)`.as("count")])
    .groupBy("error")
    .orderBy("count", "desc")
    .$narrowType<{ error: ErrorCode }>()
    .execute();
  const real = groups.filter(({ error }) => new HomewardError(error, "").remedy !== "wait");
  return real[0] ? { cause: real[0].error, count: real.reduce((sum, group) => sum + group.count, 0) } : null;
}

/** One notification: sounded when it appears, updated in silence, gone on recovery. */
export async function followFailures(base: Base, { settings }: Situation): Promise<void> {
  const { facts, ports } = base;
  const failures = settings.notifications ? await currentFailures(base) : null;
  const shown = await facts.get<Failures>(SHOWN);
  if (failures?.count === shown?.count && failures?.cause === shown?.cause) return;
  if (failures) await ports.notifier.show(ID, { kind: "failures", ...failures }, { silent: shown !== null });
  else await ports.notifier.dismiss(ID);
  await facts.set(SHOWN, failures);
}
