import type { FolderColor } from "@homeward/protocol";
import Lock from "lucide-react-native/icons/lock";
import type { ComponentProps } from "react";
import { Pressable, View } from "react-native";
import { Icon, IconButton, Text } from "@/components/ui";
import { cn } from "@/lib/cn";
import { FileIcon } from "./file-icon";

interface FileRowProps {
  file: { name: string; isFolder?: boolean; color?: FolderColor | null; locked?: boolean };
  detail: string;
  onPress(): void;
  /** The button at its end. */
  action?: ComponentProps<typeof IconButton>;
  disabled?: boolean;
  className?: string;
}

export function FileRow({ file, detail, onPress, action, disabled, className }: FileRowProps) {
  return (
    <View
      className={cn(
        "mx-2 flex-row items-center rounded-card border border-transparent",
        disabled && "opacity-50",
        className,
      )}
    >
      <Pressable
        role="button"
        testID={`entry-${file.name}`}
        disabled={disabled}
        onPress={onPress}
        className="min-h-[54px] flex-1 flex-row items-center gap-3 py-1.5 pl-[11px] active:opacity-70"
      >
        <FileIcon name={file.name} isFolder={file.isFolder} color={file.color} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <Text numberOfLines={1} ellipsizeMode="middle" className="shrink font-medium text-md">
              {file.name}
            </Text>
            {file.locked && <Icon as={Lock} size={14} tone="muted" />}
          </View>
          <Text variant="meta" numberOfLines={1}>
            {detail}
          </Text>
        </View>
      </Pressable>
      {action && <IconButton variant="ghost" tone="muted" {...action} />}
    </View>
  );
}
