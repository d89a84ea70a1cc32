import { baseName, mediaTypeOf, parentPath, type TrashItem } from "@homeward/protocol";
import { keepPreviousData } from "@tanstack/react-query";
import { File, Film, Folder, Image, Trash2, Undo2 } from "lucide-react";
import { useState } from "react";
import { Button } from "../components/ui/button";
import { Confirm } from "../components/ui/dialog";
import { Loaded } from "../components/ui/loaded";
import { EmptyState, Panel, Row } from "../components/ui/panel";
import { IconTile } from "../components/ui/tone";
import { call, useAction, useAdmin } from "../lib/admin";
import { timeAgo } from "../lib/time";
import { strings } from "../strings";

const words = strings.trash;
const PAGE_ITEMS = 50;
const ICONS = { photo: Image, raw: Image, video: Film, other: File };

function Trashed({
  item: { id, path, isFolder, sizeBytes, deletedAt },
  now,
}: {
  item: TrashItem;
  now: number;
}) {
  const name = baseName(path);
  const restore = useAction(
    () => call("restore", { id }),
    (restored) => words.restored(restored.path),
  );
  const facts = [
    parentPath(path),
    strings.bytes(sizeBytes),
    words.deleted(timeAgo(deletedAt, now) ?? strings.justNow),
  ];
  return (
    <Row
      tile={<IconTile icon={isFolder ? Folder : ICONS[mediaTypeOf(name)?.kind ?? "other"]} tone="quiet" />}
      title={name}
      detail={facts.filter(Boolean).join(" · ")}
    >
      <Button
        aria-label={words.restoreNamed(name)}
        disabled={restore.isPending}
        onClick={() => restore.mutate()}
      >
        <Undo2 aria-hidden />
        {words.restore}
      </Button>
    </Row>
  );
}

export function TrashView() {
  const [limit, setLimit] = useState(PAGE_ITEMS);
  const trash = useAdmin("trash", { refetchInterval: 3000, placeholderData: keepPreviousData }, { limit });
  const empty = useAction(
    () => call("emptyTrash"),
    () => words.emptied,
  );
  const { total = 0, bytes = 0 } = trash.data ?? {};
  return (
    <Panel
      title={words.title}
      hint={words.hint}
      action={
        total > 0 && (
          <Confirm
            trigger={
              <Button variant="danger" disabled={empty.isPending}>
                {words.empty}
              </Button>
            }
            title={words.confirm}
            hint={words.confirmHint(total, bytes)}
            label={words.empty}
            onConfirm={empty.mutate}
          />
        )
      }
    >
      <Loaded query={trash}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={Trash2} title={words.none} hint={words.noneHint} />
          ) : (
            <ul className="grid gap-2">
              {items.map((item) => (
                <Trashed key={item.id} item={item} now={trash.dataUpdatedAt} />
              ))}
            </ul>
          )
        }
      </Loaded>
      {total > limit && <Button onClick={() => setLimit(limit + PAGE_ITEMS)}>{words.more}</Button>}
    </Panel>
  );
}
