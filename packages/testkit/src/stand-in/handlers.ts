import {
  BINARY_ROUTES,
  JSON_ROUTES,
  OPEN_ROUTES,
  type ParsedInput,
  type RouteName,
  type RouteReply,
} from "@homeward/protocol";
import type { Caller } from "./locks";

export const ROUTES = { ...OPEN_ROUTES, ...JSON_ROUTES, ...BINARY_ROUTES };
export type AnyRouteName = keyof typeof ROUTES;

export interface Call extends Caller {
  params: Record<string, string | undefined>;
  body: Uint8Array;
}

/** A JSON route gives its reply. A binary one gives sealed bytes, JSON, or a bare status. */
export type Handlers = {
  [Name in RouteName]?: (input: ParsedInput<Name>, call: Call) => RouteReply<Name>;
} & {
  [Name in keyof typeof BINARY_ROUTES]?: (call: Call) => Promise<Uint8Array | object | number>;
};
