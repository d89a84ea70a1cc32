import Grid2 from "lucide-react-native/icons/grid-2x2";
import Grid3 from "lucide-react-native/icons/grid-3x3";
import Grip from "lucide-react-native/icons/grip";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StatusPill } from "@/components/status/status-pill";
import { Button, IconButton, TabHeader, Text } from "@/components/ui";
import { useEngine, useSettings, useUpdateSettings } from "@/hooks/use-engine";
import { attempt } from "@/stores/toast";
import { NEXT_DENSITY } from "./grid-rows";
import { clearSelection, setSelected, useSelection } from "./selection";

const DENSITY_ICONS = { dense: Grip, normal: Grid3, large: Grid2 };

export function PhotosHeader({ total }: { total: number }) {
  const { t } = useTranslation(["photos", "common"]);
  const { gridDensity } = useSettings();
  const update = useUpdateSettings();
  return (
    <TabHeader
      title={t("common:tabs.photos")}
      subtitle={total > 0 ? t("common:items", { count: total }) : undefined}
    >
      <StatusPill />
      <IconButton
        testID="density"
        icon={DENSITY_ICONS[gridDensity]}
        label={t(`density.${gridDensity}`)}
        onPress={() => update({ gridDensity: NEXT_DENSITY[gridDensity] })}
      />
    </TabHeader>
  );
}

export function SelectionHeader({ total }: { total: number }) {
  const { t } = useTranslation("photos");
  const { media } = useEngine();
  const count = useSelection((ids) => ids.size);
  return (
    <View className="min-h-14 flex-row items-center gap-3 py-1 pr-1.5 pl-5">
      <IconButton testID="selection-end" icon={X} label={t("selection.end")} onPress={clearSelection} />
      <Text role="heading" aria-live="polite" variant="heading" tabular className="flex-1">
        {t("selection.count", { count })}
      </Text>
      <Button
        variant="ghost"
        label={t("selection.all")}
        disabled={count >= total}
        className="max-w-[40%]"
        onPress={() => attempt(async () => setSelected(await media.ids(), true))}
      />
    </View>
  );
}
