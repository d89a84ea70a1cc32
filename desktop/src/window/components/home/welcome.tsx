import type { Overview } from "../../../admin/api";
import { call, useAction } from "../../lib/admin";
import { strings } from "../../strings";
import { FolderRow } from "../library/folder-row";
import { AutostartRow } from "../settings/autostart-row";
import { Button } from "../ui/button";
import { Panel } from "../ui/panel";

export function Welcome({ overview }: { overview: Overview }) {
  const finish = useAction(() => call("finishFirstRun"));
  return (
    <Panel
      title={strings.welcome.title}
      hint={strings.welcome.hint}
      className="border-accent/40"
      action={
        <Button
          variant="primary"
          className="px-5"
          disabled={finish.isPending}
          onClick={() => finish.mutate()}
        >
          {strings.welcome.done}
        </Button>
      }
    >
      <div className="grid gap-2 wide:grid-cols-[1fr_22rem]">
        <FolderRow library={overview.library} />
        <AutostartRow on={overview.autostart} />
      </div>
    </Panel>
  );
}
