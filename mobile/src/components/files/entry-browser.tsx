import type { RemoteEntry } from "@homeward/protocol";
import { FlashList } from "@shopify/flash-list";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { cn } from "@/lib/cn";
import { Breadcrumb } from "./breadcrumb";
import { describeEntry } from "./describe-entry";
import { DragGhost } from "./drag-ghost";
import { judgeMove } from "./drop-rules";
import { FileRow } from "./file-row";
import type { EntryDrag } from "./use-entry-drag";
import type { EntryList } from "./use-listing";

export const TOOLBAR_HEIGHT = 48;

interface EntryBrowserProps {
  /** Null for search results. */
  folder: string | null;
  list: EntryList;
  drag: EntryDrag;
  /** While a folder is being chosen for this entry, only folders can be opened. */
  moving: RemoteEntry | null;
  /** Buttons beside the breadcrumb. */
  tools: ReactNode;
  /** Shown when there are no rows. */
  placeholder: ReactNode;
  onOpenFolder(path: string): void;
  onOpenFile(entry: RemoteEntry): void;
  onMenu(entry: RemoteEntry): void;
}

export function EntryBrowser({
  folder,
  list,
  drag,
  moving,
  tools,
  placeholder,
  onOpenFolder,
  onOpenFile,
  onMenu,
}: EntryBrowserProps) {
  const { t } = useTranslation("files");
  const { dragged, target } = drag;

  function renderRow({ item: entry }: { item: RemoteEntry }) {
    const hovered = dragged && target?.on === "row" && target.folder === entry.path;
    const refused = hovered && judgeMove(dragged, entry.path) === "into_itself";
    const open = () => (entry.isFolder ? onOpenFolder(entry.path) : onOpenFile(entry));
    return (
      <FileRow
        file={entry}
        detail={describeEntry(entry, folder === null)}
        disabled={moving !== null && (!entry.isFolder || entry.path === moving.path)}
        onPress={() => drag.ownsTouch() || open()}
        action={
          moving
            ? undefined
            : {
                icon: EllipsisVertical,
                label: t("actionsFor", { name: entry.name }),
                onPress: () => drag.ownsTouch() || onMenu(entry),
              }
        }
        className={cn(
          dragged?.path === entry.path
            ? "opacity-40"
            : hovered && (refused ? "border-danger bg-danger-tint" : "border-accent bg-accent-tint"),
        )}
      />
    );
  }

  return (
    <GestureDetector gesture={drag.gesture} touchAction="pan-y">
      <View ref={drag.refs.area} collapsable={false} className="flex-1">
        {folder !== null && (
          <View
            className="flex-row items-center border-border border-b pr-2"
            style={{ height: TOOLBAR_HEIGHT }}
          >
            <Breadcrumb path={folder} drag={drag} onOpen={onOpenFolder} />
            {tools}
          </View>
        )}
        <View ref={drag.refs.listFrame} collapsable={false} className="flex-1">
          {list.entries?.length ? (
            <FlashList
              key={folder}
              ref={drag.refs.list}
              testID="entry-list"
              data={list.entries}
              keyExtractor={(entry) => entry.path}
              renderItem={renderRow}
              scrollEnabled={!dragged}
              onEndReached={list.loadMore}
              onEndReachedThreshold={2}
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={{ paddingVertical: 8 }}
            />
          ) : (
            <KeyboardAwareScrollView
              bottomOffset={64}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingHorizontal: 20, paddingVertical: 8 }}
            >
              {placeholder}
            </KeyboardAwareScrollView>
          )}
        </View>
        <DragGhost drag={drag} />
      </View>
    </GestureDetector>
  );
}
