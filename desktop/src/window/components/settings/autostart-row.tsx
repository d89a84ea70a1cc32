import { Power } from "lucide-react";
import { call, useAction } from "../../lib/admin";
import { strings } from "../../strings";
import { Row } from "../ui/panel";
import { Switch } from "../ui/switch";
import { IconTile } from "../ui/tone";

export function AutostartRow({ on }: { on: boolean }) {
  const change = useAction((wanted: boolean) => call("setAutostart", { on: wanted }));
  const { autostart, autostartHint } = strings.settings;
  return (
    <Row as="div" tile={<IconTile icon={Power} />} title={autostart} detail={autostartHint}>
      <Switch
        aria-label={autostart}
        checked={change.isPending ? change.variables : on}
        onCheckedChange={(wanted) => change.mutate(wanted)}
      />
    </Row>
  );
}
