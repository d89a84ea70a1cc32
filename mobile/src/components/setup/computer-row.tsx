import type { DiscoveredServer } from "@homeward/engine";
import Laptop from "lucide-react-native/icons/laptop";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Dot, IconTile, Text, type Tone } from "@/components/ui";

const OS_NAMES = { mac: "macOS", windows: "Windows", linux: "Linux" };

interface ComputerRowProps {
  computer: Pick<DiscoveredServer, "name" | "os" | "host">;
  status: string;
  tone: Tone;
  /** What trails the row. */
  children?: ReactNode;
}

export function ComputerRow({ computer: { name, os, host }, status, tone, children }: ComputerRowProps) {
  return (
    <View className="min-h-[76px] flex-row items-center gap-3 px-3.5 py-2.5">
      <IconTile icon={Laptop} size={44} round />
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="meta" tabular>
          {OS_NAMES[os]} · {host}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Dot tone={tone} />
          <Text variant="meta" tone={tone} className="shrink font-medium">
            {status}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
