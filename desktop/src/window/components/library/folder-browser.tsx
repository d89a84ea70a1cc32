import { keepPreviousData } from "@tanstack/react-query";
import { ArrowUp, Folder, HardDrive, House } from "lucide-react";
import { useAdmin } from "../../lib/admin";
import { strings } from "../../strings";
import { Button } from "../ui/button";
import { Loaded } from "../ui/loaded";

const words = strings.chooser;

/** A page cannot learn a path from the system's own picker, so the companion lists the folders. */
export function FolderBrowser({ path, onChange }: { path: string; onChange(path: string): void }) {
  const listing = useAdmin("listFolders", { placeholderData: keepPreviousData }, { path });
  const parent = listing.data?.parent;
  return (
    <>
      <div className="flex items-end gap-2">
        <label className="grid min-w-0 flex-1 gap-1 font-medium text-small">
          {words.path}
          <input
            value={path}
            onChange={(event) => onChange(event.target.value)}
            spellCheck={false}
            className="h-9 min-w-0 rounded-lg border border-outline bg-page px-3 font-mono font-normal"
          />
        </label>
        <Button
          aria-label={words.up}
          title={words.up}
          className="w-9 px-0"
          disabled={!parent}
          onClick={() => parent && onChange(parent)}
        >
          <ArrowUp aria-hidden />
        </Button>
      </div>
      <div className="flex h-64 flex-col gap-2">
        <Loaded query={listing}>
          {({ home, drives, folders, exists }) => (
            <>
              <div className="flex shrink-0 gap-1 overflow-x-auto p-1">
                {[{ name: words.home, path: home }, ...drives].map((place) => (
                  <Button
                    key={place.path}
                    variant="ghost"
                    className="h-7 rounded-full bg-quiet px-2.5"
                    onClick={() => onChange(place.path)}
                  >
                    {place.path === home ? <House aria-hidden /> : <HardDrive aria-hidden />}
                    {place.name}
                  </Button>
                ))}
              </div>
              <div className="flex flex-1 flex-col overflow-y-auto rounded-2xl border bg-page p-1.5">
                {folders.map((folder) => (
                  <Button
                    key={folder.path}
                    variant="ghost"
                    className="justify-start px-2.5 text-foreground"
                    onClick={() => onChange(folder.path)}
                  >
                    <Folder className="text-accent-text" aria-hidden />
                    <span className="truncate">{folder.name}</span>
                  </Button>
                ))}
                {folders.length === 0 && (
                  <p className="m-auto text-muted text-small">{exists ? words.empty : words.absent}</p>
                )}
              </div>
            </>
          )}
        </Loaded>
      </div>
    </>
  );
}
