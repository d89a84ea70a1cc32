import { Smartphone } from "lucide-react";
import type { PairedDevice } from "../../../admin/api";
import { call, useAction } from "../../lib/admin";
import { timeAgo, useNow } from "../../lib/time";
import { strings } from "../../strings";
import { Button } from "../ui/button";
import { Confirm } from "../ui/dialog";
import { EmptyState, Panel, Row } from "../ui/panel";
import { IconTile } from "../ui/tone";

const words = strings.devices;

function DeviceCard({ device: { id, name, lastSeenAt, lastBackupAt } }: { device: PairedDevice }) {
  const now = useNow();
  const away = timeAgo(lastSeenAt, now);
  const remove = useAction(
    () => call("revoke", { id }),
    () => words.removed(name),
  );
  return (
    <Row
      tile={<IconTile icon={Smartphone} tone={away ? "quiet" : "accent"} className="size-11 rounded-full" />}
      title={name}
      detail={
        <p className="flex flex-wrap gap-x-3">
          <span className={away ? undefined : "font-medium text-success-text"}>
            <span className="mr-1.5 inline-block size-2 rounded-full bg-current" />
            {away ? words.seen(away) : words.connected}
          </span>
          <span>
            {lastBackupAt ? words.lastBackup(timeAgo(lastBackupAt, now) ?? strings.justNow) : words.noBackup}
          </span>
        </p>
      }
    >
      <Confirm
        trigger={
          <Button variant="ghost" aria-label={words.removeNamed(name)}>
            {words.remove}
          </Button>
        }
        title={words.confirm(name)}
        hint={words.confirmHint}
        label={words.remove}
        onConfirm={remove.mutate}
      />
    </Row>
  );
}

export function Devices({ devices }: { devices: PairedDevice[] }) {
  return (
    <Panel title={words.title} className={devices.length === 0 ? "flex-1" : undefined}>
      {devices.length === 0 ? (
        <EmptyState icon={Smartphone} title={words.none} hint={words.noneHint} />
      ) : (
        <ul className="grid gap-2">
          {devices.map((device) => (
            <DeviceCard key={device.id} device={device} />
          ))}
        </ul>
      )}
    </Panel>
  );
}
