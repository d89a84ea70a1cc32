import { ShieldCheck } from "lucide-react";
import type { CheckState } from "../../../admin/api";
import { call, useAction } from "../../lib/admin";
import { strings } from "../../strings";
import { Button } from "../ui/button";
import { Panel } from "../ui/panel";
import { Progress } from "../ui/progress";
import { Note } from "../ui/tone";

const words = strings.check;

function Outcome({ check }: { check: CheckState }) {
  switch (check.kind) {
    case "idle":
      return null;
    case "failed":
      return <Note tone="danger">{check.message}</Note>;
    case "running":
      return (
        <div className="grid gap-2 text-muted text-small tabular-nums">
          <Progress label={words.title} done={check.checked} total={check.total} />
          {words.progress(check.checked, check.total)}
        </div>
      );
    case "done":
      if (check.damaged.length === 0) return <Note tone="success">{words.sound(check.checked)}</Note>;
      return (
        <Note tone="danger">
          {words.damaged(check.damaged.length, check.checked)}
          <ul className="mt-2 max-h-48 overflow-y-auto font-mono text-xs leading-5">
            {check.damaged.map((path) => (
              <li key={path}>{path}</li>
            ))}
          </ul>
        </Note>
      );
  }
}

export function Check({ check, disabled }: { check: CheckState; disabled: boolean }) {
  const start = useAction(() => call("startCheck"));
  return (
    <Panel
      title={words.title}
      hint={words.hint}
      action={
        <Button
          variant="primary"
          disabled={disabled || start.isPending || check.kind === "running"}
          onClick={() => start.mutate()}
        >
          <ShieldCheck aria-hidden />
          {words.start}
        </Button>
      }
    >
      <Outcome check={check} />
    </Panel>
  );
}
