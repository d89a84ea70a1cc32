import { FolderOpen, HardDrive } from "lucide-react";
import type { Overview } from "../../../admin/api";
import { call, useAction } from "../../lib/admin";
import { strings } from "../../strings";
import { Button } from "../ui/button";
import { Row } from "../ui/panel";
import { IconTile } from "../ui/tone";
import { FolderChooser } from "./folder-chooser";

const words = strings.library;

export function FolderRow({ library }: Pick<Overview, "library">) {
  const { root, files, bytes, freeBytes, driveMissing } = library;
  const show = useAction(() => call("showLibrary"));
  return (
    <Row
      as="div"
      tile={<IconTile icon={HardDrive} tone={driveMissing ? "danger" : "accent"} />}
      title={root}
      detail={
        driveMissing ? (
          <span className="text-danger-text">{words.missing}</span>
        ) : (
          words.usage(files, bytes, freeBytes)
        )
      }
    >
      <Button disabled={driveMissing} onClick={() => show.mutate()}>
        <FolderOpen aria-hidden />
        {words.open}
      </Button>
      <FolderChooser root={root} />
    </Row>
  );
}
