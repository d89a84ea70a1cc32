import { reachCompanion } from "../../companion/reach";
import { formatTable, formatTime } from "../format";
import { report } from "../output";

export async function devices(): Promise<void> {
  const paired = await reachCompanion({
    running: async (call) => (await call("devices")).devices,
    stopped: async (savedTrust) => (await savedTrust()).devices.list(),
  });
  const rows = paired.map(({ id, name, lastSeenAt, lastBackupAt }) => [
    id,
    formatTime(lastSeenAt),
    lastBackupAt ? formatTime(lastBackupAt) : "never",
    name,
  ]);
  const table = formatTable([["ID", "LAST SEEN", "LAST BACKUP", "NAME"], ...rows]);
  report({ devices: paired }, rows.length > 0 ? table : "No device is paired.");
}
