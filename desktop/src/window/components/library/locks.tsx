import { baseName, parentPath } from "@homeward/protocol";
import { Lock } from "lucide-react";
import { call, useAction, useAdmin } from "../../lib/admin";
import { strings } from "../../strings";
import { Button } from "../ui/button";
import { Confirm } from "../ui/dialog";
import { Loaded } from "../ui/loaded";
import { Panel, Row } from "../ui/panel";
import { IconTile, Note } from "../ui/tone";

const words = strings.locks;

function LockedFolder({ path }: { path: string }) {
  const reset = useAction(
    () => call("resetPin", { path }),
    () => words.done,
  );
  return (
    <Row tile={<IconTile icon={Lock} />} title={baseName(path)} detail={parentPath(path)}>
      <Confirm
        trigger={<Button aria-label={words.resetNamed(path)}>{words.reset}</Button>}
        title={words.confirm(baseName(path))}
        hint={words.confirmHint}
        label={words.reset}
        onConfirm={reset.mutate}
      />
    </Row>
  );
}

export function Locks() {
  const locked = useAdmin("lockedFolders", { refetchInterval: 3000 });
  return (
    <Panel title={words.title} hint={words.hint}>
      <Loaded query={locked}>
        {({ paths }) =>
          paths.length === 0 ? (
            <Note tone="quiet">{words.none}</Note>
          ) : (
            <ul className="grid gap-2">
              {paths.map((path) => (
                <LockedFolder key={path} path={path} />
              ))}
            </ul>
          )
        }
      </Loaded>
    </Panel>
  );
}
