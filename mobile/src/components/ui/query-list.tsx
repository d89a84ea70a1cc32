import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ErrorState } from "./empty-state";
import { SkeletonRows } from "./skeleton";

interface QueryListProps<T> extends Pick<FlashListProps<T>, "renderItem" | "keyExtractor"> {
  list: { query: UseQueryResult<T[]>; loadMore(): void };
  header?: ReactElement;
  empty: ReactElement | null;
}

/** The rows of `useGrowingList`, with its loading, error and empty states. */
export function QueryList<T>({ list: { query, loadMore }, header, empty, ...props }: QueryListProps<T>) {
  const standIn = query.isPending ? (
    <SkeletonRows />
  ) : query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    empty
  );
  return (
    <FlashList
      data={query.data}
      ListHeaderComponent={header}
      ListEmptyComponent={standIn}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      // Rows change places as they finish, and the view should not chase them.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 8, paddingBottom: 24 }}
      {...props}
    />
  );
}
