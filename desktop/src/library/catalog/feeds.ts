import type { BlobChanges, MediaPage } from "@homeward/protocol";
import type { Catalog } from "./catalog";

interface FeedQuery {
  since: number;
  limit: number;
}

function readFeed<Row extends { seq: number }>(
  catalog: Catalog,
  statement: { all(query: FeedQuery): Row[] },
  { since, limit }: FeedQuery,
) {
  const { epoch, cursor } = catalog.state();
  const rows = statement.all({ since, limit: limit + 1 });
  const next = rows[limit];
  return { rows: rows.slice(0, limit), page: { epoch, cursor: next ? next.seq - 1 : cursor, more: !!next } };
}

export function mediaSince(catalog: Catalog, query: FeedQuery): MediaPage {
  const { rows, page } = readFeed(catalog, catalog.query.mediaSince, query);
  return {
    ...page,
    items: rows.flatMap(({ item }) => (item ? [JSON.parse(item)] : [])),
    removed: rows.flatMap(({ id, item }) => (item ? [] : [String(id)])),
  };
}

export function blobChangesSince(catalog: Catalog, query: FeedQuery): BlobChanges {
  const { rows, page } = readFeed(catalog, catalog.query.blobChangesSince, query);
  return { ...page, prefixes: rows.map(({ prefix }) => prefix) };
}
