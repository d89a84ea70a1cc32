import { connect, createSecureContext, type TLSSocket } from "node:tls";
import type { Endpoint } from "@homeward/engine";
import { HomewardError, readIdentity } from "@homeward/protocol";

/** Trust is the pin alone, so no authority is loaded. Every TLS 1.3 server has this suite, and it is the fastest. */
const secureContext = createSecureContext({
  ca: [],
  minVersion: "TLSv1.3",
  ciphers: "TLS_AES_128_GCM_SHA256",
});

export function unreachable({ host, port }: Endpoint, cause: Error): HomewardError {
  const why = "code" in cause ? cause.code : cause.message;
  return new HomewardError("unreachable", `The computer at ${host}:${port} does not answer (${why}).`);
}

/** A full handshake, never a resumed one: only that presents a certificate. Nothing has been written yet. */
export function handshake(
  { host, port }: Endpoint,
  timeoutMs: number,
  open: Set<TLSSocket>,
): Promise<{ socket: TLSSocket; certificate: Uint8Array }> {
  return new Promise((resolve, reject) => {
    const socket = connect({ host, port, secureContext, rejectUnauthorized: false }).setNoDelay();
    const timer = setTimeout(() => socket.destroy(new Error("timed out")), timeoutMs);
    open.add(socket);
    socket.on("error", (error) => reject(unreachable({ host, port }, error)));
    socket.once("close", () => {
      open.delete(socket);
      clearTimeout(timer);
      reject(unreachable({ host, port }, new Error("closed")));
    });
    socket.once("secureConnect", () => {
      clearTimeout(timer);
      const certificate = socket.getPeerX509Certificate()?.raw;
      if (certificate) resolve({ socket, certificate });
      else socket.destroy(new Error("no certificate"));
    });
  });
}

export async function connectPinned(
  target: Endpoint & { fingerprint: string },
  timeoutMs: number,
  open: Set<TLSSocket>,
): Promise<TLSSocket> {
  const { socket, certificate } = await handshake(target, timeoutMs, open);
  if (readIdentity(certificate).fingerprint === target.fingerprint) return socket;
  socket.destroy();
  throw new HomewardError(
    "identity_changed",
    `The computer at ${target.host}:${target.port} is not the one that was paired.`,
  );
}
