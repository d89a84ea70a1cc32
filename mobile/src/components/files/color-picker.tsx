import { FOLDER_COLORS, type FolderColor } from "@homeward/protocol";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui";
import { haptics } from "@/lib/haptics";

const NAMES = {
  "#EF4444": "red",
  "#F97316": "orange",
  "#EAB308": "yellow",
  "#22C55E": "green",
  "#14B8A6": "teal",
  "#3B82F6": "blue",
  "#8B5CF6": "purple",
  "#EC4899": "pink",
} as const satisfies Record<FolderColor, string>;
/** Two groups, so that a narrow phone wraps them into even rows. */
const HALVES = [FOLDER_COLORS.slice(0, 4), FOLDER_COLORS.slice(4)];

export function ColorPicker({
  value,
  onChange,
}: {
  value: FolderColor | null;
  onChange(color: FolderColor): void;
}) {
  const { t } = useTranslation("files");
  return (
    <View role="radiogroup" aria-label={t("color.label")} className="-mx-1.5 flex-row flex-wrap">
      {HALVES.map((half) => (
        <View key={half[0]} className="grow flex-row justify-around">
          {half.map((color) => (
            <Pressable
              key={color}
              role="radio"
              aria-checked={color === value}
              aria-label={t(`color.${NAMES[color]}`)}
              className="h-11 w-11 items-center justify-center active:opacity-70"
              onPress={() => {
                haptics.select();
                onChange(color);
              }}
            >
              <View
                className="h-8 w-8 items-center justify-center rounded-full"
                style={{ backgroundColor: color }}
              >
                {color === value && <Icon as={Check} size={18} strokeWidth={3} tone="onAccent" />}
              </View>
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}
