import { baseName, parentPath } from "@homeward/protocol";
import FolderOpen from "lucide-react-native/icons/folder-open";
import FolderX from "lucide-react-native/icons/folder-x";
import SearchX from "lucide-react-native/icons/search-x";
import Upload from "lucide-react-native/icons/upload";
import { useTranslation } from "react-i18next";
import { EmptyState, ErrorState, SkeletonRows, Text } from "@/components/ui";
import { useEngine } from "@/hooks/use-engine";
import { PinPad } from "./pin-pad";
import type { EntryList } from "./use-listing";

function Waiting({ list }: { list: EntryList }) {
  return list.error ? (
    <ErrorState className="mt-3" error={list.error} onRetry={list.reload} />
  ) : (
    <SkeletonRows count={6} />
  );
}

interface FolderPlaceholderProps {
  folder: string;
  list: EntryList;
  onOpen(folder: string): void;
  onUpload?(): void;
}

/** What a folder shows in place of rows. */
export function FolderPlaceholder({ folder, list, onOpen, onUpload }: FolderPlaceholderProps) {
  const { t } = useTranslation("files");
  const { locks } = useEngine();
  const { lockedPath } = list;

  if (lockedPath !== undefined) {
    return (
      <PinPad
        key={lockedPath}
        folder={lockedPath}
        title={t("pin.unlockTitle")}
        body={t("pin.unlockBody", { name: baseName(lockedPath) })}
        onPin={(pin) => locks.unlock(lockedPath, pin)}
      />
    );
  }
  if (list.gone) {
    const action = { label: t("gone.action"), onPress: () => onOpen(parentPath(folder)) };
    return (
      <EmptyState
        className="mt-3"
        icon={FolderX}
        title={t("gone.title")}
        body={t("gone.body")}
        action={action}
      />
    );
  }
  if (!list.entries) return <Waiting list={list} />;
  return (
    <EmptyState
      testID="folder-empty"
      className="mt-3"
      icon={FolderOpen}
      title={t("empty.title")}
      body={t("empty.body")}
      action={onUpload && { label: t("upload.action"), icon: Upload, onPress: onUpload }}
    />
  );
}

export function SearchPlaceholder({ typed, list }: { typed: string; list: EntryList }) {
  const { t } = useTranslation("files");
  if (typed === "") {
    return (
      <Text variant="secondary" className="px-4 pt-6 text-center">
        {t("search.hint")}
      </Text>
    );
  }
  if (!list.entries) return <Waiting list={list} />;
  return (
    <EmptyState className="mt-3" icon={SearchX} title={t("search.noneTitle")} body={t("search.noneBody")} />
  );
}
