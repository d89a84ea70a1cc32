import { ArrowDownToLine, ArrowDownUp, ArrowUpFromLine } from "lucide-react";
import type { Overview } from "../../../admin/api";
import { strings } from "../../strings";
import { EmptyState, Panel, Row } from "../ui/panel";
import { Progress } from "../ui/progress";
import { IconTile } from "../ui/tone";

const words = strings.transfers;
const SHOWN = 5;

export function Transfers({ transfers, devices }: Pick<Overview, "transfers" | "devices">) {
  if (transfers.length === 0) {
    return (
      <Panel title={words.title} className="flex-1">
        <EmptyState icon={ArrowDownUp} title={words.none} hint={words.noneHint} />
      </Panel>
    );
  }
  return (
    <Panel title={words.title} className="flex-1">
      <ul className="grid gap-2">
        {transfers.slice(0, SHOWN).map(({ id, deviceId, direction, name, bytesDone, sizeBytes }) => (
          <Row
            key={deviceId + id}
            tile={<IconTile icon={direction === "up" ? ArrowDownToLine : ArrowUpFromLine} />}
            title={name}
            detail={
              <div className="mt-1.5 grid gap-1">
                <Progress label={name} done={bytesDone} total={sizeBytes} />
                <p className="flex flex-wrap justify-between gap-x-3 text-xs tabular-nums">
                  <span>
                    {words[direction](devices.find((device) => device.id === deviceId)?.name ?? deviceId)}
                  </span>
                  <span>{words.progress(bytesDone, sizeBytes)}</span>
                </p>
              </div>
            }
          />
        ))}
      </ul>
      {transfers.length > SHOWN && (
        <p className="text-center text-muted text-small">{words.more(transfers.length - SHOWN)}</p>
      )}
    </Panel>
  );
}
