import { readFile } from "node:fs/promises";
import { getMimeType } from "hono/utils/mime";
import { builtPath } from "../built";

const ASSET = /^\/assets\/\w[\w.-]*$/;

const POLICY = [
  "default-src 'none'",
  ...["script", "style", "img", "font", "connect"].map((kind) => `${kind}-src 'self'`),
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ");

/** The built page, which holds no secret: it gets the token from the fragment of its link. */
export async function pageFile(path: string): Promise<Response | null> {
  const isPage = path === "/";
  if (!isPage && !ASSET.test(path)) return null;
  const name = isPage ? "/index.html" : path;
  const bytes = await readFile(builtPath(`window${name}`)).catch(() => null);
  if (!bytes) return null;
  return new Response(bytes, {
    headers: {
      "content-type": getMimeType(name) ?? "application/octet-stream",
      "content-security-policy": POLICY,
      "cache-control": isPage ? "no-store" : "private, max-age=31536000, immutable",
      "cross-origin-opener-policy": "same-origin",
      "cross-origin-resource-policy": "same-origin",
      "referrer-policy": "no-referrer",
      "x-content-type-options": "nosniff",
    },
  });
}
