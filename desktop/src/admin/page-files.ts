import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";
import { getMimeType } from "hono/utils/mime";
import { builtPath } from "../built";

const ASSET = /^\/assets\/\w[\w.-]*$/;

function policy(nonce: string): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'self' 'nonce-${nonce}'`,
    "img-src 'self'",
    "font-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join("; ");
}

/** The built page, which holds no secret: it gets the token from the fragment of its link. */
export async function pageFile(path: string): Promise<Response | null> {
  const isPage = path === "/";
  if (!isPage && !ASSET.test(path)) return null;
  const name = isPage ? "/index.html" : path;
  const bytes = await readFile(builtPath(`window${name}`)).catch(() => null);
  if (!bytes) return null;
  const nonce = randomBytes(16).toString("hex");
  return new Response(isPage ? bytes.toString().replaceAll("__NONCE__", nonce) : bytes, {
    headers: {
      "content-type": getMimeType(name) ?? "application/octet-stream",
      "content-security-policy": policy(nonce),
      "cache-control": isPage ? "no-store" : "private, max-age=31536000, immutable",
      "cross-origin-opener-policy": "same-origin",
      "cross-origin-resource-policy": "same-origin",
      "referrer-policy": "no-referrer",
      "x-content-type-options": "nosniff",
    },
  });
}
