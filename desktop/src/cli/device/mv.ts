import { baseName, HomewardError, parentPath } from "@homeward/protocol";
import { report } from "../output";
import { libraryPath, shownPath, withRemote } from "./remote";

export function mv(typedFrom: string, typedTo: string): Promise<void> {
  const from = libraryPath(typedFrom);
  const to = libraryPath(typedTo);
  if (from === "") throw new HomewardError("invalid_move", "The library itself cannot be moved.");
  return withRemote(async (remote, { files }) => {
    const source = await remote.entry(from);
    const meansFolder = to === "" || /\/\.?$/.test(typedTo);
    const target = to === "" ? null : await (meansFolder ? remote.entry(to) : remote.find(to));
    // The library ignores case, so in `mv docs Docs` the target is the source itself.
    const goesInto = meansFolder || (target?.isFolder && target.path !== source.path);
    const change = goesInto
      ? { folder: to }
      : { folder: parentPath(to), name: baseName(to) === source.name ? undefined : baseName(to) };
    const entry = await remote.unlocking(() => files.change(source.path, change));
    report({ entry }, `Moved ${shownPath(source.path)} to ${shownPath(entry.path)}.`);
  });
}
