import type { Base } from "../core";
import type { NeedsYouCause } from "../ports";
import { reasonOf } from "../trust/reasons";
import type { Situation } from "./situation";

const SHOWN = "notices.needsYou";

/** Whether each cause holds. Null where that cannot be told now, as away from home, which mends nothing. */
function causesIn({
  connection,
  backup,
  transfers,
  settings,
}: Situation): Record<NeedsYouCause, boolean | null> {
  const paired = connection.status !== "unpaired";
  const canTell = connection.status === "online" || !paired;
  const fromConnection = (cause: NeedsYouCause) => reasonOf(connection) === cause || (canTell ? false : null);
  const accessIsKnown = backup.phase !== "scanning";
  return {
    identity_changed: fromConnection("identity_changed"),
    device_removed: fromConnection("device_removed"),
    drive_missing: fromConnection("drive_missing"),
    disk_full:
      transfers.waitingFor === "disk_full" || (canTell && transfers.waitingFor === null ? false : null),
    photo_access_denied: accessIsKnown ? paired && settings.autoSync && backup.access === "denied" : null,
  };
}

/** Each cause is told once, until it is mended. These show with notifications off too, as backup has stopped. */
export async function followNeedsYou({ facts, ports }: Base, situation: Situation): Promise<void> {
  const shown = new Set(await facts.get<NeedsYouCause[]>(SHOWN));
  for (const [cause, holds] of Object.entries(causesIn(situation)) as [NeedsYouCause, boolean | null][]) {
    if (holds === null || holds === shown.has(cause)) continue;
    const id = `needs-you.${cause}`;
    if (holds) {
      await ports.notifier.show(id, { kind: "needsYou", cause }, { silent: false });
      shown.add(cause);
    } else {
      await ports.notifier.dismiss(id);
      shown.delete(cause);
    }
    await facts.set(SHOWN, [...shown]);
  }
}
