import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "@/components/ui";
import { useEngine } from "@/hooks/use-engine";
import { useEngineQuery } from "@/hooks/use-engine-query";
import { formatDay } from "@/i18n/format";
import { haptics } from "@/lib/haptics";
import { attempt } from "@/stores/toast";
import { CheckMark } from "./check-mark";
import { setSelected, useSelection } from "./selection";

const LAYOUT = "min-h-12 flex-row items-center gap-3 px-5 pt-2";

export function DayHeading({ day }: { day: string }) {
  const { t } = useTranslation("photos");
  const { media } = useEngine();
  const selecting = useSelection((ids) => ids.size > 0);
  const { data: dayIds } = useEngineQuery("media", ["ids", day], () => media.ids(day), {
    enabled: selecting,
    keepPrevious: false,
  });
  const whole = useSelection((ids) => dayIds?.every((id) => ids.has(id)) ?? false);
  const name = formatDay(day);
  const title = (
    <Text role="heading" variant="rowTitle" className="flex-1">
      {name}
    </Text>
  );
  if (!selecting) return <View className={LAYOUT}>{title}</View>;

  const toggle = () => {
    haptics.select();
    void attempt(async () => setSelected(await media.ids(day), !whole));
  };
  return (
    <Pressable
      role="checkbox"
      aria-checked={whole}
      aria-label={t("selection.day", { day: name })}
      onPress={toggle}
      className={`${LAYOUT} active:opacity-70`}
    >
      {title}
      <CheckMark checked={whole} />
    </Pressable>
  );
}
