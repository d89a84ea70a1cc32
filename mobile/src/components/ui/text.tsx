import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";
import { cn } from "@/lib/cn";
import { INK_CLASS, type Ink } from "./tone";

const VARIANTS = {
  display: "font-bold text-2xl",
  title: "font-semibold text-xl",
  heading: "font-semibold text-lg",
  rowTitle: "font-semibold text-md",
  label: "font-medium text-base",
  body: "font-normal text-base",
  secondary: "font-normal text-sm",
  meta: "font-normal text-xs",
  caption: "font-semibold text-xs uppercase tracking-wide",
  mono: "font-mono text-sm",
};
const MUTED_BY_DEFAULT = new Set(["secondary", "meta", "caption"]);
const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Ink;
  /** Digits of one width, for counters. */
  tabular?: boolean;
}

export function Text({ variant = "body", tone, tabular, className, style, ...props }: TextProps) {
  const ink = tone ?? (MUTED_BY_DEFAULT.has(variant) ? "muted" : "default");
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={cn(VARIANTS[variant], INK_CLASS[ink], className)}
      style={tabular ? [TABULAR, style] : style}
      {...props}
    />
  );
}
