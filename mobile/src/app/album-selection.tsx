import { useTranslation } from "react-i18next";
import { AlbumForm } from "@/components/albums/album-form";
import { useAlbumChoice } from "@/components/albums/use-album-choice";
import { Headline, StepDots } from "@/components/setup/setup-parts";
import { Button, Screen } from "@/components/ui";
import { useConnection } from "@/hooks/use-engine";
import { usePermission } from "@/hooks/use-permission";
import { useSetup } from "@/stores/setup";
import { attempt } from "@/stores/toast";

export default function AlbumSelection() {
  const { t } = useTranslation(["setup", "common"]);
  const connection = useConnection();
  const notifications = usePermission("notifications");
  const choice = useAlbumChoice();
  if (connection.status === "unpaired") return null;

  async function save() {
    await choice.save.mutateAsync();
    useSetup.setState({ albumsDue: false });
    // Asked here, where the reason for it is plain: the first backup has just begun.
    if (notifications.state?.status === "undetermined") await notifications.request();
  }

  return (
    <Screen
      testID="album-selection"
      roomy
      className="pt-12"
      footer={
        <>
          <Button
            testID="albums-save"
            size="large"
            label={t("common:save")}
            disabled={choice.loading}
            busy={choice.save.isPending}
            onPress={() => attempt(save)}
          />
          <StepDots at="albums" />
        </>
      }
    >
      <Headline
        title={t("albums.title")}
        body={t("albums.body", { name: connection.server.name })}
        className="mb-3"
      />
      <AlbumForm choice={choice} />
    </Screen>
  );
}
