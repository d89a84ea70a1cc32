import { findProgram } from "@homeward/testkit/needs";

export const chromiumPath =
  ["chromium", "chromium-browser", "google-chrome"].map(findProgram).find(Boolean) ?? undefined;

/** The browser itself contacts nothing. */
export const QUIET_FLAGS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--disable-quic",
  "--no-first-run",
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
];

export const PHONE_SCREEN = { viewport: { width: 390, height: 844 }, hasTouch: true };
