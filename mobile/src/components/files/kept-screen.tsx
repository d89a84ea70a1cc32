import type { KeptFile } from "@homeward/engine";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { EmptyState, PageHeader, QueryList, Screen } from "@/components/ui";
import { useEngine } from "@/hooks/use-engine";
import { useEngineQuery } from "@/hooks/use-engine-query";
import { formatBytes, formatDate } from "@/i18n/format";
import { confirm } from "@/stores/dialog";
import { attempt } from "@/stores/toast";
import { FileRow } from "./file-row";
import { HandoffProgress } from "./handoff-progress";
import { libraryFile } from "./outgoing-file";
import { useHandoff } from "./use-handoff";

export function KeptScreen() {
  const { t } = useTranslation(["files", "common"]);
  const { downloads } = useEngine();
  const handoff = useHandoff();
  const query = useEngineQuery("files", ["kept"], () => downloads.kept());
  const kept = query.data ?? [];

  async function remove({ name, path }: KeptFile) {
    const confirmed = await confirm({
      title: t("kept.removeTitle", { name }),
      message: t("kept.removeBody"),
      confirmLabel: t("kept.remove"),
      destructive: true,
    });
    if (confirmed) await attempt(() => downloads.removeKept([path]));
  }

  const bytes = kept.reduce((sum, file) => sum + file.sizeBytes, 0);
  const subtitle =
    kept.length > 0 ? `${t("common:items", { count: kept.length })} · ${formatBytes(bytes)}` : undefined;
  return (
    <Screen testID="kept" scroll={false} header={<PageHeader title={t("kept.title")} subtitle={subtitle} />}>
      <QueryList
        list={{ query, loadMore() {} }}
        keyExtractor={(file) => file.path}
        empty={
          <EmptyState icon={HardDriveDownload} title={t("kept.emptyTitle")} body={t("kept.emptyBody")} />
        }
        renderItem={({ item: file }) => (
          <FileRow
            className="-mx-3"
            file={file}
            detail={`${formatBytes(file.sizeBytes)} · ${formatDate(file.modifiedAt)}`}
            onPress={() => handoff.openInOtherApp(libraryFile(file.name, file))}
            action={{
              icon: Trash,
              label: t("kept.removeNamed", { name: file.name }),
              onPress: () => remove(file),
            }}
          />
        )}
      />
      <HandoffProgress handoff={handoff} />
    </Screen>
  );
}
