import Camera from "lucide-react-native/icons/camera";
import ImageOff from "lucide-react-native/icons/image-off";
import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LimitedAccessBanner } from "@/components/status/limited-access-banner";
import { useBackupAction } from "@/components/status/use-backup-summary";
import {
  Button,
  EmptyState,
  ErrorState,
  SettingsGroup,
  SkeletonRows,
  SwitchRow,
  Text,
} from "@/components/ui";
import { codeText } from "@/i18n/errors";
import { attempt } from "@/stores/toast";
import { AutoSyncRow } from "./auto-sync-row";
import type { AlbumChoice } from "./use-album-choice";

export function AlbumForm({ choice }: { choice: AlbumChoice }) {
  return (
    <>
      <SettingsGroup>
        <AutoSyncRow testID="albums-auto-sync" on={choice.autoSync} onChange={choice.setAutoSync} />
      </SettingsGroup>
      {choice.photos.state?.status === "limited" && <LimitedAccessBanner />}
      <AlbumList choice={choice} />
    </>
  );
}

function AlbumList({ choice: { photos, allowed, loading, query, albums, enable } }: { choice: AlbumChoice }) {
  const { t } = useTranslation(["setup", "common"]);
  const offer = useBackupAction();

  if (loading) return <SkeletonRows />;
  if (!allowed) {
    const ask = { label: t("albums.allow"), onPress: () => attempt(photos.request) };
    return (
      <EmptyState
        testID="photos-denied"
        icon={ImageOff}
        tone="warning"
        title={t("albums.deniedTitle")}
        body={codeText("photo_access_denied")}
        action={{ variant: "secondary", ...(photos.state?.canAsk ? ask : offer("openSettings")) }}
      />
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (albums.length === 0)
    return <EmptyState icon={Images} title={t("albums.emptyTitle")} body={t("albums.emptyBody")} />;

  const all = albums.every(({ enabled }) => enabled);
  return (
    <View>
      <View className="-mr-2.5 flex-row items-center justify-between pl-1">
        <Text role="heading" variant="caption" className="shrink">
          {t("albums.group")}
        </Text>
        <Button
          testID="albums-all"
          variant="ghost"
          label={t(all ? "albums.selectNone" : "albums.selectAll")}
          onPress={() =>
            enable(
              albums.map(({ id }) => id),
              !all,
            )
          }
        />
      </View>
      <SettingsGroup>
        {albums.map(({ id, title, itemCount, isCamera, enabled }) => (
          <SwitchRow
            key={id}
            testID={`album-${title}`}
            icon={isCamera ? Camera : Images}
            label={title}
            hint={t("common:items", { count: itemCount })}
            on={enabled}
            onChange={(on) => enable([id], on)}
          />
        ))}
      </SettingsGroup>
    </View>
  );
}
