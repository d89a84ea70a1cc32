import {
  baseName,
  type FolderColor,
  joinPath,
  nameKey,
  type RemoteEntry,
  safeName,
} from "@homeward/protocol";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import type { PickedDocument } from "@/core/types";
import { useEngine } from "@/hooks/use-engine";
import { codeText } from "@/i18n/errors";
import { haptics } from "@/lib/haptics";
import { choose, confirm } from "@/stores/dialog";
import { attempt, toast } from "@/stores/toast";
import { judgeMove } from "./drop-rules";

export function useFileActions() {
  const { t } = useTranslation(["files", "common"]);
  const { files, transfers, trust } = useEngine();

  async function askAboutClashes(picked: PickedDocument[], folder: string) {
    const clashes: string[] = [];
    for (const { name } of picked) {
      const standing = await files.entry(joinPath(folder, safeName(name)));
      if (standing && !standing.isFolder) clashes.push(standing.name);
    }
    const [name] = clashes;
    if (name === undefined) return { onClash: "keepBoth", clashes } as const;
    const onClash = await choose({
      title:
        clashes.length === 1
          ? t("upload.clashTitle", { name })
          : t("upload.clashesTitle", { count: clashes.length }),
      message: t("upload.clashBody"),
      choices: [
        { value: "keepBoth", label: t("upload.keepBoth") },
        { value: "replace", label: t("upload.replace"), destructive: true },
      ],
    });
    return { onClash, clashes };
  }

  return {
    /** Offline nobody can say what is there, so the files are queued and a clash keeps both. */
    upload: (pick: () => Promise<PickedDocument[]>, folder: string) =>
      attempt(async () => {
        const picked = await pick();
        if (picked.length === 0) return;
        const online = trust.state.getState().status === "online";
        const { onClash, clashes } = await askAboutClashes(online ? picked : [], folder);
        if (onClash === null) return;
        const asked = new Set(clashes.map(nameKey));
        await transfers.upload(
          picked.map(({ uri, name, modifiedAt }) => ({
            uri,
            name,
            modifiedAt,
            folder,
            takeOver: true,
            // Only what the user was asked about is replaced, and only once.
            onClash: asked.delete(nameKey(safeName(name))) ? onClash : "keepBoth",
          })),
        );
        toast.show(t(online ? "upload.started" : "upload.queued", { count: picked.length }));
      }),

    /** Resolves to whether the entry is now in `folder`. */
    async move(entry: RemoteEntry, folder: string): Promise<boolean> {
      const verdict = judgeMove(entry, folder);
      if (verdict === "into_itself") toast.error(codeText("invalid_move"));
      if (verdict !== "allowed") return verdict === "already_there";
      return attempt(async () => {
        await files.change(entry.path, { folder });
        haptics.success();
        toast.show(t("move.done", { folder: baseName(folder) || t("root") }));
      });
    },

    recolor: (entry: RemoteEntry, color: FolderColor) => attempt(() => files.change(entry.path, { color })),

    async remove({ name, path, isFolder }: RemoteEntry) {
      const confirmed = await confirm({
        icon: Trash,
        title: t("delete.title", { name }),
        message: t(isFolder ? "delete.folderBody" : "delete.fileBody"),
        confirmLabel: t("common:delete"),
        destructive: true,
      });
      if (!confirmed) return;
      await attempt(async () => {
        const { id } = await files.remove(path);
        toast.show(t("delete.done", { name }), { undo: () => files.restore(id) });
      });
    },
  };
}
