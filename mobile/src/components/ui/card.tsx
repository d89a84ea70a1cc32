import { View, type ViewProps } from "react-native";
import { cn } from "@/lib/cn";

export function Card({ className, ...props }: ViewProps) {
  return <View className={cn("rounded-card border border-border bg-card p-3.5", className)} {...props} />;
}
