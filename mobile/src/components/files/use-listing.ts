import type { Listing } from "@homeward/engine";
import { hasCode, isWithin, type RemoteEntry } from "@homeward/protocol";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useEngine, useIsOnline } from "@/hooks/use-engine";
import { useEngineQuery, useFollowRevision } from "@/hooks/use-engine-query";

const SEARCH_AFTER_MS = 250;

export interface EntryList {
  /** Undefined while loading, and after an error that left nothing to show. */
  entries: RemoteEntry[] | undefined;
  error: unknown;
  /** Set when this folder's PIN is needed first. */
  lockedPath?: string;
  gone?: boolean;
  reload(): void;
  loadMore?(): void;
}

type Page = Pick<Listing, "entries" | "next"> & Pick<EntryList, "lockedPath" | "gone">;

export function useFolderListing(path: string): EntryList {
  const { files, locks } = useEngine();
  // Part of the key, so that what was read under an unlock is dropped the moment that the unlock ends.
  const unlocks = useStore(
    locks.state,
    ({ unlocked }) => unlocked.filter((folder) => isWithin(path, folder)).length,
  );

  const query = useInfiniteQuery({
    queryKey: ["files", "list", path, unlocks],
    initialPageParam: "",
    getNextPageParam: (last: Page) => last.next,
    // These two are answers, not failures: a failure would leave the last entries in place.
    queryFn: ({ pageParam }): Promise<Page> =>
      files.list(path, pageParam || undefined).catch((error) => {
        if (hasCode(error, "folder_locked"))
          return { entries: [], next: null, lockedPath: error.details.lockedPath ?? path };
        if (hasCode(error, "not_found")) return { entries: [], next: null, gone: true };
        throw error;
      }),
  });
  useFollowRevision("files", query);

  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = query;
  const online = useIsOnline();
  const reconnected = useEffectEvent(() => refetch({ cancelRefetch: false }));
  useEffect(() => {
    if (online) void reconnected();
  }, [online]);

  // The end may be reached while a refresh is under way: the wish for more then waits for it.
  const [wantsMore, setWantsMore] = useState(false);
  useEffect(() => {
    if (!wantsMore || isFetching) return;
    setWantsMore(false);
    if (hasNextPage) void fetchNextPage();
  }, [wantsMore, isFetching, hasNextPage, fetchNextPage]);

  const last = data?.pages.at(-1);
  const entries = useMemo(() => data?.pages.flatMap((page) => page.entries), [data]);
  return {
    entries: last?.lockedPath === undefined && !last?.gone ? entries : undefined,
    error,
    lockedPath: last?.lockedPath,
    gone: last?.gone,
    reload: () => void refetch(),
    loadMore: () => setWantsMore(true),
  };
}

export function useSearchResults(typed: string): EntryList {
  const [words, setWords] = useState("");
  useEffect(() => {
    const timer = setTimeout(setWords, typed === "" ? 0 : SEARCH_AFTER_MS, typed);
    return () => clearTimeout(timer);
  }, [typed]);
  const { data, error, refetch } = useEngineQuery(
    "files",
    ["search", words],
    ({ files }) => files.search(words),
    {
      enabled: words !== "",
      keepPrevious: words !== "",
    },
  );
  return { entries: error ? undefined : data, error, reload: () => void refetch() };
}
