import { joinPath, pathNames } from "@homeward/protocol";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { cn } from "@/lib/cn";
import type { EntryDrag } from "./use-entry-drag";

interface BreadcrumbProps {
  path: string;
  drag: EntryDrag;
  onOpen(path: string): void;
}

export function Breadcrumb({ path, drag: { refs, target }, onOpen }: BreadcrumbProps) {
  const { t } = useTranslation("files");
  const scroller = useRef<ScrollView>(null);
  const names = pathNames(path);
  const segments = [t("root"), ...names].map((name, depth) => ({
    name,
    folder: joinPath(...names.slice(0, depth)),
  }));

  return (
    <ScrollView
      ref={scroller}
      testID="breadcrumb"
      horizontal
      showsHorizontalScrollIndicator={false}
      className="flex-1"
      contentContainerClassName="items-center pl-3"
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
    >
      {segments.map(({ name, folder }) => (
        <Fragment key={folder}>
          {folder !== "" && <Icon as={ChevronRight} size={14} tone="muted" />}
          <Pressable
            ref={(view) => {
              if (view) refs.crumbs.set(folder, view);
              else refs.crumbs.delete(folder);
            }}
            role="button"
            aria-selected={folder === path}
            onPress={() => onOpen(folder)}
            className="min-h-11 min-w-11 items-center justify-center active:opacity-70"
          >
            <View
              className={cn(
                "max-w-40 rounded-lg border border-transparent px-[7px] py-1",
                target?.on === "crumb" && target.folder === folder && "border-accent bg-accent-tint",
              )}
            >
              <Text
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
                tone={folder === path ? "default" : "accent"}
                className={folder === path ? "font-semibold" : "font-medium"}
              >
                {name}
              </Text>
            </View>
          </Pressable>
        </Fragment>
      ))}
    </ScrollView>
  );
}
