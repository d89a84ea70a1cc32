import type { Engine, Revisions } from "@homeward/engine";
import { keepPreviousData, type RefetchOptions, useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useStore } from "zustand";
import { useEngine } from "./use-engine";

interface Options {
  enabled?: boolean;
  /** Shows the last key's answer while a new key loads. True by default. */
  keepPrevious?: boolean;
}

/** Refetches when `topic`'s revision rises. A read under way is left to finish, so a busy backup cannot starve it. */
export function useFollowRevision(
  topic: keyof Revisions,
  query: { isFetching: boolean; refetch(options: RefetchOptions): unknown },
  enabled = true,
): void {
  const revision = useStore(useEngine().revisions, (revisions) => revisions[topic]);
  const { isFetching, refetch } = query;
  const readAt = useRef(revision);
  useEffect(() => {
    if (!enabled || isFetching || readAt.current === revision) return;
    readAt.current = revision;
    void refetch({ cancelRefetch: false });
  }, [enabled, isFetching, refetch, revision]);
}

/** Reads from the engine, and again as `topic` changes. The last answer stays meanwhile, also beside an error. */
export function useEngineQuery<T>(
  topic: keyof Revisions,
  key: readonly unknown[],
  read: (engine: Engine) => Promise<T>,
  { enabled = true, keepPrevious = true }: Options = {},
) {
  const engine = useEngine();
  const query = useQuery({
    queryKey: [topic, ...key],
    queryFn: () => read(engine),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  useFollowRevision(topic, query, enabled);
  return query;
}

const PAGE_ROWS = 100;

/** A long list that grows by a page each time its end is reached. */
export function useGrowingList<T>(
  topic: keyof Revisions,
  key: readonly unknown[],
  read: (engine: Engine, page: { offset: number; limit: number }) => Promise<T[]>,
) {
  const [limit, setLimit] = useState(PAGE_ROWS);
  const query = useEngineQuery(topic, [...key, limit], (engine) => read(engine, { offset: 0, limit }));
  const loadMore = () => {
    if (query.data?.length === limit) setLimit(limit + PAGE_ROWS);
  };
  return { query, loadMore };
}
