import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { strings } from "../../strings";
import { Note } from "./tone";

/** A query's answer, its failure, or a skeleton until there is either. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}) {
  if (query.isError) return <Note tone="danger">{query.error.message}</Note>;
  if (query.isSuccess) return children(query.data);
  return (
    <div
      role="status"
      aria-label={strings.loading}
      className="h-16 rounded-2xl bg-quiet motion-safe:animate-pulse"
    />
  );
}
