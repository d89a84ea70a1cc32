import { baseName, type FolderColor, type RemoteEntry } from "@homeward/protocol";
import { useTranslation } from "react-i18next";
import { useEngine } from "@/hooks/use-engine";
import { NamePage } from "./name-page";
import { PinPage } from "./pin-page";

const FIRST_COLOR: FolderColor = "#14B8A6";

export type Task = { kind: "newFolder"; parent: string } | { kind: "rename" | "pin"; entry: RemoteEntry };

/** These cover the tab and are not routes, since leaving the tab would lock the folder being worked in. */
export function TaskPage({ task, onClose }: { task: Task; onClose(): void }) {
  const { t } = useTranslation(["files", "common"]);
  const { files } = useEngine();

  if (task.kind === "newFolder") {
    return (
      <NamePage
        title={t("name.newFolder")}
        subtitle={baseName(task.parent) || t("root")}
        submitLabel={t("name.create")}
        initial={{ name: "", color: FIRST_COLOR }}
        onSubmit={({ name, color }) => files.createFolder(task.parent, name, color)}
        onClose={onClose}
      />
    );
  }
  const { entry } = task;
  if (task.kind === "pin") return <PinPage folder={entry} onClose={onClose} />;
  return (
    <NamePage
      title={t("menu.rename")}
      subtitle={entry.name}
      submitLabel={t("common:save")}
      initial={{ name: entry.name, color: null }}
      onSubmit={async ({ name }) => name === entry.name || files.change(entry.path, { name })}
      onClose={onClose}
    />
  );
}
