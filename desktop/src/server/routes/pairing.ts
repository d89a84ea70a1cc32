import {
  type Hello,
  HomewardError,
  MAX_UNPAIRED_JSON_BYTES,
  OPEN_ROUTES,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
} from "@homeward/protocol";
import type { Clock } from "../../library/ports";
import type { Pairing } from "../../trust/pairing";
import type { PairedApp, PairedContext } from "../context";
import { jsonReply, readInput } from "../mount";
import { rateLimit } from "../rate-limit";

function clientAddress(c: PairedContext): string | undefined {
  return c.env?.incoming && (c.env.incoming.socket.remoteAddress ?? "");
}

export function assertProtocol(c: PairedContext): void {
  if (c.req.header(PROTOCOL_HEADER) === String(PROTOCOL_VERSION)) return;
  throw new HomewardError(
    "unsupported_protocol",
    `This computer speaks version ${PROTOCOL_VERSION} of the protocol, and the request does not. Update both sides.`,
  );
}

function spend(allowed: boolean): void {
  if (!allowed)
    throw new HomewardError("busy", "Too many requests. Try again in a moment.", { retryAfterMs: 1000 });
}

/** All that an unpaired client can reach. */
export function mountOpenRoutes(app: PairedApp, pairing: Pairing, hello: () => Hello, clock: Clock): void {
  const fromAddress = rateLimit(clock, { burst: 120, perSecond: 20 });
  // An offer costs milliseconds of the thread that also moves the paired devices' bytes.
  const offers = rateLimit(clock, { burst: 60, perSecond: 5 });

  function mount(name: keyof typeof OPEN_ROUTES, handle: (c: PairedContext) => Promise<unknown>): void {
    app.on(OPEN_ROUTES[name].method, OPEN_ROUTES[name].path, async (c) => {
      spend(fromAddress(clientAddress(c)));
      if (name !== "hello") assertProtocol(c);
      return jsonReply(await handle(c));
    });
  }

  mount("hello", async () => hello());
  mount("startPairing", async (c) => {
    await readInput(c, OPEN_ROUTES.startPairing.input, MAX_UNPAIRED_JSON_BYTES);
    spend(offers());
    return pairing.start();
  });
  mount("pair", async (c) =>
    pairing.finish(await readInput(c, OPEN_ROUTES.pair.input, MAX_UNPAIRED_JSON_BYTES)),
  );
}
