import type { BackupStatus, ConnectionState, Settings, TransfersState } from "../api";

/** All that the rules for notifications look at. */
export interface Situation {
  now: number;
  settings: Settings;
  connection: ConnectionState;
  backup: BackupStatus;
  transfers: TransfersState;
}

export function backupIsOn({ settings, connection, backup }: Situation): boolean {
  return settings.autoSync && backup.configured && backup.phase !== "off" && connection.status !== "unpaired";
}
