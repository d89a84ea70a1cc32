import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { useTheme } from "@/hooks/use-theme";
import { cn } from "@/lib/cn";
import { INK_COLOR, type Ink, TINT_CLASS, type Tone } from "./tone";

interface IconProps {
  as: LucideIcon;
  size?: number;
  tone?: Ink;
  /** In place of a tone, as over a photo. */
  color?: string;
  strokeWidth?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ as: Glyph, size = 20, tone = "default", color, strokeWidth }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors[INK_COLOR[tone]]} strokeWidth={strokeWidth} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  round?: boolean;
}

export function IconTile({ icon, size = 32, tone = "accent", round }: IconTileProps) {
  return (
    <View
      className={cn("items-center justify-center", round ? "rounded-full" : "rounded-lg", TINT_CLASS[tone])}
      style={{ width: size, height: size }}
    >
      <Icon as={icon} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}
