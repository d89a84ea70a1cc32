import type { RemoteEntry } from "@homeward/protocol";
import Download from "lucide-react-native/icons/download";
import ExternalLink from "lucide-react-native/icons/external-link";
import FolderInput from "lucide-react-native/icons/folder-input";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Sheet, SheetAction, Text } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-engine";
import { ColorPicker } from "./color-picker";
import { describeEntry } from "./describe-entry";
import { libraryFile, remoteFileOfEntry } from "./outgoing-file";
import type { Task } from "./task-page";
import { useFileActions } from "./use-file-actions";
import type { Handoff } from "./use-handoff";

interface EntryMenuProps {
  entry: RemoteEntry | null;
  handoff: Handoff;
  onTask(task: Task): void;
  onMove(entry: RemoteEntry): void;
  onClose(): void;
}

export function EntryMenu({ entry: chosen, handoff, onTask, onMove, onClose }: EntryMenuProps) {
  const { t } = useTranslation(["files", "common"]);
  const online = useIsOnline();
  const actions = useFileActions();
  // The last entry stays while the sheet slides away.
  const [entry, setEntry] = useState(chosen);
  if (chosen && chosen !== entry) setEntry(chosen);
  if (!entry) return null;

  const file = remoteFileOfEntry(entry);
  const then = (act: () => unknown) => () => {
    onClose();
    act();
  };
  const frozen = !online || entry.locked;

  return (
    <Sheet
      testID="entry-menu"
      open={chosen !== null}
      onClose={onClose}
      title={entry.name}
      subtitle={describeEntry(entry)}
    >
      {entry.isFolder && !frozen && (
        <View className="mb-1 border-border border-b pb-2">
          <ColorPicker
            value={entry.color}
            onChange={(color) => then(() => actions.recolor(entry, color))()}
          />
        </View>
      )}
      {file ? (
        <>
          <SheetAction
            icon={ExternalLink}
            label={t("menu.open")}
            onPress={then(() => handoff.openInOtherApp(libraryFile(entry.name, file)))}
          />
          <SheetAction
            icon={Share}
            label={t("menu.share")}
            onPress={then(() => handoff.share([libraryFile(entry.name, file)]))}
          />
          <SheetAction
            icon={Download}
            label={t("menu.download")}
            disabled={!online}
            onPress={then(() => handoff.download(file))}
          />
        </>
      ) : (
        <SheetAction
          icon={entry.locked ? LockOpen : Lock}
          label={t(entry.locked ? "menu.clearPin" : "menu.setPin")}
          disabled={!online}
          onPress={then(() => onTask({ kind: "pin", entry }))}
        />
      )}
      <SheetAction
        icon={Pencil}
        label={t("menu.rename")}
        disabled={frozen}
        onPress={then(() => onTask({ kind: "rename", entry }))}
      />
      <SheetAction
        icon={FolderInput}
        label={t("menu.move")}
        disabled={frozen}
        onPress={then(() => onMove(entry))}
      />
      <SheetAction
        icon={Trash}
        label={t("common:delete")}
        destructive
        disabled={frozen}
        onPress={then(() => actions.remove(entry))}
      />
      {frozen && <Text variant="meta">{t(online ? "menu.lockedHint" : "menu.offlineHint")}</Text>}
    </Sheet>
  );
}
