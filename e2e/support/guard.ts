import type { BrowserContext } from "@playwright/test";

const LOCAL = /^(data:|blob:|about:|(http|ws):\/\/127\.0\.0\.1[:/])/;

/** Collects what no page may do: throw uncaught, or ask for anything beyond loopback. */
export function watchForOffences(context: BrowserContext): string[] {
  const offences: string[] = [];
  const check = (request: { url(): string }) => {
    if (!LOCAL.test(request.url())) offences.push(`Requested ${request.url()}`);
  };
  context.on("request", check);
  context.on("page", (page) => page.on("websocket", check));
  context.on("weberror", (event) =>
    offences.push(`Uncaught ${event.error().stack || event.error().message}`),
  );
  return offences;
}
