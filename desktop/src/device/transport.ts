import { Agent, type ClientRequest, request as httpRequest, type IncomingMessage } from "node:http";
import type { TLSSocket } from "node:tls";
import {
  cancelled,
  MAX_REPLY_BYTES,
  type Transport,
  type TransportRequest,
  type TransportResponse,
} from "@homeward/engine";
import { HomewardError } from "@homeward/protocol";
import { allocate, drain } from "../buffers";
import { connectPinned, handshake, unreachable } from "./pinned-socket";

/** A body leaves in slices, each a sign of life, so that a slow link is not taken for a silent one. */
const SLICE_BYTES = 256 * 1024;
const CONNECT_TIMEOUT_MS = 10_000;
const KEPT_CONNECTIONS = 16;

const tooLarge = () => new HomewardError("bad_reply", "The computer's reply is too large.");

function writeBody(
  outgoing: ClientRequest,
  body: Uint8Array,
  moved: (bytes: number) => void,
  start = 0,
): void {
  const end = start + SLICE_BYTES;
  if (end >= body.length) {
    outgoing.end(body.subarray(start), () => moved(body.length - start));
    return;
  }
  outgoing.write(body.subarray(start, end), (error) => {
    moved(SLICE_BYTES);
    if (!error) writeBody(outgoing, body, moved, end);
  });
}

function readBody(
  incoming: IncomingMessage,
  declared: number,
  moved: (bytes: number) => void,
): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    if (declared > MAX_REPLY_BYTES) throw tooLarge();
    let buffer: Buffer = allocate(declared);
    let length = 0;
    incoming.on("data", (piece: Buffer) => {
      moved(piece.length);
      const needed = length + piece.length;
      if (needed > MAX_REPLY_BYTES) return reject(tooLarge());
      if (needed > buffer.length) buffer = Buffer.concat([buffer.subarray(0, length)], needed * 2);
      length += drain(piece, buffer, length);
    });
    incoming.on("end", () => resolve(buffer.subarray(0, length)));
    incoming.on("error", reject);
  });
}

/** Gives null when a kept-alive connection turns out to have been closed, which says nothing of the computer. */
function exchange(agent: Agent, request: TransportRequest): Promise<TransportResponse | null> {
  const { host, port, method, path, body, signal } = request;
  const headers = body ? { ...request.headers, "content-length": body.length } : request.headers;
  const outgoing = httpRequest({ agent, host, port, method, path, headers });
  let release = () => {};
  return new Promise<TransportResponse | null>((resolve, reject) => {
    let answered = false;
    const fail = (error: Error) => {
      reject(error instanceof HomewardError ? error : unreachable(request, error));
      outgoing.destroy();
    };
    const cancel = () => fail(cancelled());
    const silence = setTimeout(() => fail(new Error("timed out")), request.idleTimeoutMs);
    const moved = (bytes: number) => {
      silence.refresh();
      request.onMoved?.(bytes);
    };
    signal?.addEventListener("abort", cancel);
    release = () => {
      clearTimeout(silence);
      signal?.removeEventListener("abort", cancel);
    };

    outgoing.on("error", (error) => (outgoing.reusedSocket && !answered ? resolve(null) : fail(error)));
    outgoing.on("response", (incoming) => {
      answered = true;
      moved(0);
      const declared = method === "HEAD" ? 0 : Number(incoming.headers["content-length"] ?? 0);
      readBody(incoming, declared, moved).then((reply) => {
        resolve({ status: incoming.statusCode ?? 0, body: reply });
        // A refusal can come before the whole body has left.
        if (!outgoing.writableEnded) outgoing.destroy();
      }, fail);
    });
    if (body) writeBody(outgoing, body, moved);
    else outgoing.end();
  }).finally(() => release());
}

export interface NodeTransport extends Transport {
  /** Ends every connection. */
  close(): void;
}

export function nodeTransport(): NodeTransport {
  const sockets = new Set<TLSSocket>();
  /** One a lane and pin, so that a connection serves only requests for the certificate that it showed. */
  const agents = new Map<string, Agent>();

  function agentFor({ lane, host, port, fingerprint }: TransportRequest): Agent {
    const key = `${lane} ${host}:${port} ${fingerprint}`;
    const known = agents.get(key);
    if (known) return known;
    const agent = Object.assign(new Agent({ keepAlive: true, maxFreeSockets: KEPT_CONNECTIONS }), {
      createConnection(_options: unknown, done: (error: Error | null, socket?: TLSSocket) => void) {
        connectPinned({ host, port, fingerprint }, CONNECT_TIMEOUT_MS, sockets).then(
          (socket) => done(null, socket),
          done,
        );
      },
    });
    agents.set(key, agent);
    return agent;
  }

  return {
    async request(request) {
      const agent = agentFor(request);
      for (;;) {
        if (request.signal?.aborted) throw cancelled();
        const response = await exchange(agent, request);
        if (response) return response;
        // Its idle siblings are as old.
        for (const idle of Object.values(agent.freeSockets).flat()) idle?.destroy();
      }
    },
    async probe(endpoint, timeoutMs) {
      const { socket, certificate } = await handshake(endpoint, timeoutMs, sockets);
      socket.destroy();
      return certificate;
    },
    close() {
      for (const socket of sockets) socket.destroy();
    },
  };
}
