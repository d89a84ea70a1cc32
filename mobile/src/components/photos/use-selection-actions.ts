import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { mediaFile } from "@/components/files/outgoing-file";
import type { Handoff } from "@/components/files/use-handoff";
import { useChosenAssets } from "@/components/free-up/chosen-assets";
import { useEngine } from "@/hooks/use-engine";
import { confirm } from "@/stores/dialog";
import { attempt, toast } from "@/stores/toast";
import { clearSelection, describeSelection, useSelection } from "./selection";

/** Each is copied into the cache first, and share sheets refuse long lists. */
const MAX_SHARED = 50;

export type SelectionAction = "share" | "export" | "remove" | "delete";

export function useSelectionActions(handoff: Handoff) {
  const { t } = useTranslation(["photos", "common"]);
  const { media } = useEngine();
  const [running, setRunning] = useState<SelectionAction | null>(null);

  const actions: Record<SelectionAction, (ids: string[]) => Promise<void>> = {
    async share(ids) {
      if (ids.length > MAX_SHARED) return toast.error(t("share.tooMany", { limit: MAX_SHARED }));
      if (await handoff.share((await media.get(ids)).map(mediaFile))) clearSelection();
    },

    async export(ids) {
      const { queued } = await media.exportToGallery(ids);
      toast.show(queued === 0 ? t("export.nothing") : t("export.queued", { count: queued }));
      clearSelection();
    },

    async remove(ids) {
      const { onPhone } = await describeSelection(media, ids);
      if (onPhone.length === 0) return toast.error(t("remove.nothing"));
      useChosenAssets.setState({ assetIds: onPhone });
      router.navigate({ pathname: "/free-up", params: { scope: "chosen" } });
      clearSelection();
    },

    async delete(ids) {
      const { onComputer, lastCopies } = await describeSelection(media, ids);
      if (onComputer.length === 0) return toast.error(t("delete.nothing"));
      const consequences = [
        lastCopies > 0 && t("delete.lastCopies", { count: lastCopies }),
        lastCopies < onComputer.length && t("delete.phoneCopies"),
        t("delete.trash"),
      ];
      const confirmed = await confirm({
        icon: Trash,
        title: t("delete.title", { count: onComputer.length }),
        message: consequences.filter(Boolean).join("\n\n"),
        confirmLabel: t("common:delete"),
        destructive: true,
      });
      if (!confirmed) return;
      const { deleted, undo } = await media.deleteFromServer(onComputer);
      toast.show(t("delete.done", { count: deleted }), { undo });
      clearSelection();
    },
  };

  async function run(action: SelectionAction) {
    setRunning(action);
    await attempt(() => actions[action]([...useSelection.getState()]));
    setRunning(null);
  }

  return { running, run };
}
