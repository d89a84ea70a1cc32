import { parentPath, type RemoteEntry } from "@homeward/protocol";
import { useIsFocused } from "expo-router";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import Upload from "lucide-react-native/icons/upload";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { OfflineBanner } from "@/components/status/offline-banner";
import { IconButton, Screen } from "@/components/ui";
import { platform } from "@/core/platform";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useIsOnline } from "@/hooks/use-engine";
import { EntryBrowser, TOOLBAR_HEIGHT } from "./entry-browser";
import { EntryMenu } from "./entry-menu";
import { FilesHeader } from "./files-header";
import { HandoffProgress } from "./handoff-progress";
import { MoveBar } from "./move-bar";
import { libraryFile, remoteFileOfEntry } from "./outgoing-file";
import { FolderPlaceholder, SearchPlaceholder } from "./placeholders";
import { type Task, TaskPage } from "./task-page";
import { type DropTarget, useEntryDrag } from "./use-entry-drag";
import { useFileActions } from "./use-file-actions";
import { useHandoff } from "./use-handoff";
import { useFolderListing, useSearchResults } from "./use-listing";
import { useRelock } from "./use-relock";

export function FilesScreen() {
  const { t } = useTranslation("files");
  const online = useIsOnline();
  const focused = useIsFocused();
  const [folder, setFolder] = useState("");
  const [search, setSearch] = useState<string | null>(null);
  const [menu, setMenu] = useState<RemoteEntry | null>(null);
  const [task, setTask] = useState<Task | null>(null);
  const [moving, setMoving] = useState<RemoteEntry | null>(null);
  const handoff = useHandoff();
  const actions = useFileActions();

  const searching = search !== null;
  const words = search?.trim() ?? "";
  const listing = useFolderListing(folder);
  const results = useSearchResults(words);
  const list = searching ? results : listing;
  const shownFolder = searching ? null : folder;
  /** Nothing that names what is inside may stay on screen once the folder has locked. */
  const locked = list.lockedPath !== undefined;
  const page = focused && !locked ? task : null;

  function openFolder(path: string) {
    setSearch(null);
    setTask(null);
    setFolder(path);
  }

  function openFile(entry: RemoteEntry) {
    const file = remoteFileOfEntry(entry);
    if (file) void handoff.openInOtherApp(libraryFile(entry.name, file));
  }

  function openMenu(entry: RemoteEntry) {
    Keyboard.dismiss();
    setMenu(entry);
  }

  function startMove(entry: RemoteEntry, from = parentPath(entry.path)) {
    setMoving(entry);
    openFolder(from);
  }

  function drop(entry: RemoteEntry, target: DropTarget) {
    if (target.locked) startMove(entry, target.folder);
    else if (target.folder !== entry.path || target.on !== "row") void actions.move(entry, target.folder);
  }

  const drag = useEntryDrag({
    enabled: online && !moving && !locked,
    entries: list.entries ?? [],
    folder: shownFolder,
    toolbarHeight: searching ? 0 : TOOLBAR_HEIGHT,
    onHold: openMenu,
    onOpen: openFolder,
    onDrop: drop,
  });
  const stayUnlocked = useRelock({
    folder,
    moving: moving !== null,
    onLeave() {
      setMenu(null);
      setMoving(null);
    },
  });
  useBackHandler(focused && !page && (searching || folder !== "" || moving !== null), () => {
    if (searching) setSearch(null);
    else if (folder !== "") openFolder(parentPath(folder));
    else setMoving(null);
  });

  const open = listing.entries !== undefined;
  const upload = () => void actions.upload(() => stayUnlocked(() => platform.pickDocuments()), folder);
  const tools = (
    <>
      <IconButton
        variant="ghost"
        icon={FolderPlus}
        label={t("name.newFolder")}
        disabled={!open || !online}
        onPress={() => setTask({ kind: "newFolder", parent: folder })}
      />
      {!moving && (
        <IconButton
          variant="ghost"
          icon={Upload}
          testID="upload"
          label={t("upload.action")}
          disabled={!open}
          onPress={upload}
        />
      )}
    </>
  );
  const placeholder = searching ? (
    <SearchPlaceholder typed={words} list={list} />
  ) : (
    <FolderPlaceholder
      folder={folder}
      list={list}
      onOpen={openFolder}
      onUpload={moving ? undefined : upload}
    />
  );

  return (
    <View testID="files" className="flex-1">
      <View aria-hidden={page !== null} className="flex-1">
        <Screen inTabs scroll={false} header={<FilesHeader search={search} onSearch={setSearch} />}>
          <OfflineBanner className="mx-5 my-1" />
          {moving && (
            <MoveBar
              entry={moving}
              folder={open && online ? shownFolder : null}
              onClose={() => setMoving(null)}
            />
          )}
          <EntryBrowser
            folder={shownFolder}
            list={list}
            drag={drag}
            moving={moving}
            tools={tools}
            placeholder={placeholder}
            onOpenFolder={openFolder}
            onOpenFile={openFile}
            onMenu={openMenu}
          />
        </Screen>
      </View>
      {page && (
        <View className="absolute inset-0">
          <TaskPage task={page} onClose={() => setTask(null)} />
        </View>
      )}
      <EntryMenu
        entry={locked ? null : menu}
        handoff={handoff}
        onTask={setTask}
        onMove={startMove}
        onClose={() => setMenu(null)}
      />
      <HandoffProgress handoff={handoff} />
    </View>
  );
}
