import type { Base } from "../core";
import { among } from "../database/bulk";
import { indexed } from "../database/core-schema";

/** Counts the assets that this device has sent and that are now whole on the computer, each of them once. */
export async function showSummary({ db, ports, settings }: Base): Promise<void> {
  const sent = db.selectFrom("assets").select("id").where(indexed("unannounced"));
  const rows = await db
    .selectFrom("assetStates")
    .select("id")
    .where("id", "in", sent)
    .where("state", "=", "synced")
    .execute();
  if (rows.length === 0) return;
  // Shown first: if the app dies in between, the next summary replaces this one.
  if (settings.state.getState().notifications) {
    await ports.notifier.show("summary", { kind: "summary", count: rows.length }, { silent: false });
  }
  await db
    .updateTable("assets")
    .set({ unannounced: 0 })
    .where("id", "in", among(rows.map((row) => row.id)))
    .execute();
}
