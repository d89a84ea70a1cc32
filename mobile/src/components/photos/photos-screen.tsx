import { router, useFocusEffect } from "expo-router";
import Images from "lucide-react-native/icons/images";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { HandoffProgress } from "@/components/files/handoff-progress";
import { useHandoff } from "@/components/files/use-handoff";
import { BackupStatusCard } from "@/components/status/backup-status-card";
import { OfflineBanner } from "@/components/status/offline-banner";
import { EmptyState, ErrorState, Screen } from "@/components/ui";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useEngine, useSettings } from "@/hooks/use-engine";
import { COLUMNS } from "./grid-rows";
import { PhotoGrid } from "./photo-grid";
import { PhotosHeader, SelectionHeader } from "./photos-header";
import { clearSelection, useSelection } from "./selection";
import { SelectionSheet } from "./selection-sheet";
import { useTimeline } from "./use-timeline";

const SHEET_HANDLE = 24;

export function PhotosScreen() {
  const { t } = useTranslation("photos");
  const { store, refresh } = useTimeline();
  const days = useStore(store, (state) => state.days);
  const total = useStore(store, (state) => state.total);
  const error = useStore(store, (state) => state.error);
  const { gridDensity } = useSettings();
  const away = useStore(
    useEngine().trust.state,
    ({ status }) => status === "offline" || status === "untrusted",
  );
  const selecting = useSelection((ids) => ids.size > 0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const handoff = useHandoff();

  useBackHandler(selecting, clearSelection);
  useFocusEffect(useCallback(() => clearSelection, []));

  const status = (
    <View className="gap-2 px-5 pt-1">
      {away ? <OfflineBanner /> : <BackupStatusCard />}
      {error ? <ErrorState error={error} onRetry={refresh} /> : null}
      {days?.length === 0 && (
        <EmptyState
          testID="photos-empty"
          className="mt-2"
          icon={Images}
          title={t("empty.title")}
          body={t("empty.body")}
          action={{
            label: t("empty.action"),
            variant: "secondary",
            onPress: () => router.navigate("/albums"),
          }}
        />
      )}
    </View>
  );

  return (
    <Screen
      inTabs
      scroll={false}
      testID="photos"
      header={selecting ? <SelectionHeader total={total} /> : <PhotosHeader total={total} />}
    >
      {days ? (
        <PhotoGrid
          days={days}
          columns={COLUMNS[gridDensity]}
          header={status}
          bottomInset={selecting ? sheetHeight + SHEET_HANDLE : 16}
        />
      ) : (
        status
      )}
      {selecting && <SelectionSheet handoff={handoff} onHeight={setSheetHeight} />}
      <HandoffProgress handoff={handoff} />
    </Screen>
  );
}
