import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, Pressable, type PressableProps } from "react-native";
import { useTheme } from "@/hooks/use-theme";
import { cn } from "@/lib/cn";
import { Icon } from "./icon";
import { Text } from "./text";
import { INK_COLOR, type Ink } from "./tone";

const INKS = {
  primary: "onAccent",
  secondary: "default",
  ghost: "accent",
  danger: "danger",
} satisfies Record<string, Ink>;

const surface = cva("flex-row items-center justify-center gap-2 rounded-xl active:opacity-70", {
  variants: {
    variant: {
      primary: "bg-accent",
      secondary: "border border-border bg-quiet",
      ghost: "bg-transparent",
      danger: "border border-danger/30 bg-danger-tint",
    },
    size: { icon: "h-11 w-11", regular: "min-h-11 px-3.5 py-2", large: "min-h-[52px] px-5 py-2" },
    disabled: { true: "opacity-50" },
  },
});

interface ButtonProps extends Omit<PressableProps, "children"> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof INKS;
  size?: "regular" | "large";
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  size = "regular",
  busy,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const ink = INKS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      className={cn(surface({ variant, size, disabled }), className)}
      {...props}
    >
      {busy ? (
        <ActivityIndicator size="small" color={colors[INK_COLOR[ink]]} />
      ) : (
        icon && <Icon as={icon} size={18} tone={ink} />
      )}
      <Text tone={ink} className={cn("shrink text-center font-semibold", size === "large" && "text-lg")}>
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Omit<PressableProps, "children"> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  variant?: keyof typeof INKS;
  tone?: Ink;
}

export function IconButton({
  icon,
  label,
  variant = "secondary",
  tone,
  disabled,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={cn(surface({ variant, size: "icon", disabled }), "border-0", className)}
      {...props}
    >
      <Icon as={icon} tone={tone ?? (variant === "ghost" ? "default" : INKS[variant])} />
    </Pressable>
  );
}
