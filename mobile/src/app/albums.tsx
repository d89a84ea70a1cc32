import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AlbumForm } from "@/components/albums/album-form";
import { useAlbumChoice } from "@/components/albums/use-album-choice";
import { Button, goBack, PageHeader, Screen } from "@/components/ui";
import { confirm } from "@/stores/dialog";
import { attempt } from "@/stores/toast";

export default function Albums() {
  const { t } = useTranslation(["setup", "common"]);
  const navigation = useNavigation();
  const choice = useAlbumChoice();
  const { save, changed, loading } = choice;

  usePreventRemove(changed && !save.isSuccess, async ({ data }) => {
    const discard = await confirm({
      title: t("albums.discardTitle"),
      message: t("albums.discardBody"),
      confirmLabel: t("albums.discard"),
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (save.isSuccess) goBack();
  }, [save.isSuccess]);

  return (
    <Screen
      testID="albums"
      header={<PageHeader title={t("albums.header")} />}
      footer={
        <Button
          testID="albums-save"
          size="large"
          label={t("common:save")}
          disabled={loading}
          busy={save.isPending}
          onPress={() => attempt(save.mutateAsync)}
        />
      }
    >
      <AlbumForm choice={choice} />
    </Screen>
  );
}
