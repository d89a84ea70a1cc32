import { HomewardError } from "@homeward/protocol";
import { report } from "../output";
import { libraryPath, shownPath, withRemote } from "./remote";

export function rm(typed: string): Promise<void> {
  const path = libraryPath(typed);
  if (path === "") throw new HomewardError("invalid_path", "The library itself cannot be removed.");
  return withRemote(async (remote, { files }) => {
    const trashed = await remote.unlocking(() => files.remove(path));
    report({ trashed }, `Moved ${shownPath(trashed.path)} to the trash, which keeps it for 30 days.`);
  });
}
