import { Fingerprint as FingerprintIcon, Monitor } from "lucide-react";
import type { Overview } from "../../admin/api";
import { Fingerprint } from "../components/fingerprint";
import { AutostartRow } from "../components/settings/autostart-row";
import { Button } from "../components/ui/button";
import { Confirm } from "../components/ui/dialog";
import { Panel, Row } from "../components/ui/panel";
import { IconTile } from "../components/ui/tone";
import { call, useAction } from "../lib/admin";
import { strings } from "../strings";

const words = strings.settings;

export function SettingsView({
  overview: { name, addresses, port, autostart, fingerprint },
}: {
  overview: Overview;
}) {
  const regenerate = useAction(
    () => call("resetIdentity"),
    () => words.regenerated,
  );
  const reach = addresses.map((address) => `${address}:${port}`).join(", ");
  return (
    <>
      <Panel title={words.computer}>
        <div className="grid gap-2">
          <Row
            as="div"
            tile={<IconTile icon={Monitor} />}
            title={name}
            detail={reach || words.noAddress(port)}
          />
          <AutostartRow on={autostart} />
        </div>
      </Panel>
      <Panel title={words.identity} hint={words.identityHint}>
        <Row
          as="div"
          tile={<IconTile icon={FingerprintIcon} />}
          title={strings.pairing.fingerprint}
          detail={<Fingerprint value={fingerprint} />}
        >
          <Confirm
            trigger={
              <Button variant="danger" disabled={regenerate.isPending}>
                {words.regenerate}
              </Button>
            }
            title={words.confirm}
            hint={words.confirmHint}
            label={words.regenerate}
            onConfirm={regenerate.mutate}
          />
        </Row>
      </Panel>
    </>
  );
}
