import type { Overview } from "../../admin/api";
import { Check } from "../components/library/check";
import { FolderRow } from "../components/library/folder-row";
import { Locks } from "../components/library/locks";
import { Panel } from "../components/ui/panel";
import { strings } from "../strings";

export function LibraryView({ overview: { library, check } }: { overview: Overview }) {
  return (
    <>
      <Panel title={strings.library.title} hint={strings.library.hint}>
        <FolderRow library={library} />
      </Panel>
      <Check check={check} disabled={library.driveMissing} />
      <Locks />
    </>
  );
}
