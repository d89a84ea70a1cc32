import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { AssetRow } from "@/components/status/asset-row";
import { useBackupAction } from "@/components/status/use-backup-summary";
import { Button, EmptyState, PageHeader, QueryList, Screen } from "@/components/ui";
import { useGrowingList } from "@/hooks/use-engine-query";
import { codeText } from "@/i18n/errors";

export default function Problems() {
  const { t } = useTranslation("backup");
  const offer = useBackupAction();
  const problems = useGrowingList("backup", ["problems"], ({ backup }, page) => backup.problems(page));

  return (
    <Screen
      testID="problems"
      scroll={false}
      header={<PageHeader title={t("problems.title")} />}
      footer={Boolean(problems.query.data?.length) && <Button size="large" {...offer("retry")} />}
    >
      <QueryList
        list={problems}
        keyExtractor={({ assetId }) => assetId}
        renderItem={({ item }) => <AssetRow asset={item} problem={codeText(item.error)} />}
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t("problems.emptyTitle")}
            body={t("problems.emptyBody")}
          />
        }
      />
    </Screen>
  );
}
