import type { RemoteEntry } from "@homeward/protocol";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Text } from "@/components/ui";
import { judgeMove } from "./drop-rules";
import { useFileActions } from "./use-file-actions";

interface MoveBarProps {
  entry: RemoteEntry;
  /** The folder that is open, if it can take the entry now. */
  folder: string | null;
  onClose(): void;
}

/** "Move to…": the user browses as usual, PINs and new folders included, and then says where. */
export function MoveBar({ entry, folder, onClose }: MoveBarProps) {
  const { t } = useTranslation(["files", "common"]);
  const { move } = useFileActions();
  const [busy, setBusy] = useState(false);

  async function moveHere() {
    if (folder === null) return;
    setBusy(true);
    if (await move(entry, folder)) onClose();
    setBusy(false);
  }

  return (
    <View testID="move-bar" className="gap-2 border-accent border-b bg-accent-tint px-5 py-3">
      <Text aria-live="polite" variant="label" numberOfLines={2}>
        {t("move.title", { name: entry.name })}
      </Text>
      <View className="flex-row gap-2">
        <Button className="flex-1 bg-page" variant="secondary" label={t("common:cancel")} onPress={onClose} />
        <Button
          className="flex-1"
          label={t("move.here")}
          busy={busy}
          disabled={folder === null || judgeMove(entry, folder) !== "allowed"}
          onPress={moveHere}
        />
      </View>
    </View>
  );
}
