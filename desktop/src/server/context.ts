import type { Sealer } from "@homeward/protocol";
import type { HttpBindings } from "@hono/node-server";
import type { Context, Hono } from "hono";
import type { Caller } from "../library/types";

/** Node's request and response, which are absent when the app is called with no socket. */
export type Bindings = Partial<HttpBindings> | undefined;

export interface PairedEnv {
  Bindings: Partial<HttpBindings>;
  Variables: {
    /** The device that the token names, with the unlock grants that the request carried. */
    caller: Caller;
    /** Under that device's session key. */
    sealer: Sealer;
  };
}

/** An app whose routes run only after the address, protocol version and token have been checked. */
export type PairedApp = Hono<PairedEnv>;
export type PairedContext = Context<PairedEnv>;
