import type { SyncAlbum } from "@homeward/engine";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useEngine, useSettings } from "@/hooks/use-engine";
import { useEngineQuery } from "@/hooks/use-engine-query";
import { usePermission } from "@/hooks/use-permission";

/** The user's choice of albums, which takes effect only when it is saved. */
export function useAlbumChoice() {
  const engine = useEngine();
  const settings = useSettings();
  const photos = usePermission("photos");
  const access = photos.state?.status;
  const allowed = access === "full" || access === "limited";
  const query = useEngineQuery("backup", ["albums", access], ({ backup }) => backup.albums(), {
    enabled: allowed,
  });
  const [changes, setChanges] = useState<Record<string, boolean>>({});
  const [autoSync, setAutoSync] = useState(settings.autoSync);

  const stored = allowed ? (query.data ?? []) : [];
  const albums = stored.map(
    (album): SyncAlbum => ({ ...album, enabled: changes[album.id] ?? album.enabled }),
  );

  const save = useMutation({
    async mutationFn() {
      await engine.settings.update({ autoSync });
      // With no list to choose from, an earlier choice stands.
      if (albums.length === 0 && engine.backup.state.getState().configured) return;
      await engine.backup.setAlbums(albums.filter(({ enabled }) => enabled).map(({ id }) => id));
    },
  });

  return {
    photos,
    allowed,
    query,
    albums,
    autoSync,
    setAutoSync,
    save,
    loading: photos.isPending || (allowed && query.isPending),
    changed:
      autoSync !== settings.autoSync || albums.some(({ enabled }, at) => enabled !== stored[at]?.enabled),
    enable: (ids: string[], on: boolean) =>
      setChanges({ ...changes, ...Object.fromEntries(ids.map((id) => [id, on])) }),
  };
}
export type AlbumChoice = ReturnType<typeof useAlbumChoice>;
