import ArrowUpFromLine from "lucide-react-native/icons/arrow-up-from-line";
import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";
import { AssetRow } from "@/components/status/asset-row";
import { Button, EmptyState, IconButton, PageHeader, QueryList, Screen, Text } from "@/components/ui";
import { useEngine } from "@/hooks/use-engine";
import { useGrowingList } from "@/hooks/use-engine-query";
import { attempt } from "@/stores/toast";

export default function Skipped() {
  const { t } = useTranslation("backup");
  const { backup } = useEngine();
  const assets = useGrowingList("backup", ["skipped"], (_, page) => backup.skipped(page));
  const count = assets.query.data?.length ?? 0;
  const again = (assetIds?: string[]) => attempt(() => backup.backUpAgain(assetIds));

  return (
    <Screen
      testID="skipped"
      scroll={false}
      header={<PageHeader title={t("skipped.title")} />}
      footer={
        count > 0 && (
          <Button
            testID="back-up-again"
            size="large"
            label={t(count > 1 ? "skipped.againAll" : "skipped.again")}
            onPress={() => again()}
          />
        )
      }
    >
      <QueryList
        list={assets}
        keyExtractor={({ assetId }) => assetId}
        renderItem={({ item }) => (
          <AssetRow asset={item}>
            <IconButton
              icon={ArrowUpFromLine}
              label={t("skipped.againNamed", { name: item.filename })}
              onPress={() => again([item.assetId])}
            />
          </AssetRow>
        )}
        header={
          count > 0 ? (
            <Text variant="secondary" className="pb-4">
              {t("skipped.intro")}
            </Text>
          ) : undefined
        }
        empty={<EmptyState icon={Images} title={t("skipped.emptyTitle")} body={t("skipped.emptyBody")} />}
      />
    </Screen>
  );
}
