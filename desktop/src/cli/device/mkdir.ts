import { assertTypedName, baseName, parentPath, pathNames, type RemoteEntry } from "@homeward/protocol";
import { report } from "../output";
import { libraryPath, shownPath, withRemote } from "./remote";

export function mkdir(typed: string): Promise<void> {
  const path = libraryPath(typed);
  assertTypedName(baseName(path));
  return withRemote(async (remote, { files }) => {
    let existing = parentPath(path);
    while (existing !== "" && !(await remote.find(existing))) existing = parentPath(existing);
    const missing = pathNames(path).slice(pathNames(existing).length);
    // All are checked first, so that a bad name leaves no folder behind.
    missing.forEach(assertTypedName);
    let entry: RemoteEntry | undefined;
    for (const name of missing) {
      const parent = entry?.path ?? existing;
      entry = await remote.unlocking(() => files.createFolder(parent, name, null));
    }
    report({ entry }, `Made ${shownPath(entry?.path ?? path)}.`);
  });
}
