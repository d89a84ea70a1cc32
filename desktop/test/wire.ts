import {
  answerPairing,
  encodeJson,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
  readIdentity,
} from "@homeward/protocol";
import { nodeTransport } from "../src/device/transport";
import { nodeCrypto } from "../src/node-crypto";

/** Plain requests to whatever listens at `endpoint`, pinned to the certificate that it shows now. */
export async function connectTo({ host, port }: { host: string; port: number }) {
  const transport = nodeTransport();
  const { serverId, fingerprint } = readIdentity(await transport.probe({ host, port }, 30_000));

  async function send(
    method: string,
    path: string,
    { body, headers }: { body?: object; headers?: object } = {},
  ) {
    const reply = await transport.request({
      host,
      port,
      fingerprint,
      method,
      path,
      headers: { [PROTOCOL_HEADER]: String(PROTOCOL_VERSION), ...headers },
      body: body && (body instanceof Uint8Array ? body : encodeJson(body)),
      lane: "browse",
      idleTimeoutMs: 30_000,
    });
    return {
      status: reply.status,
      body: reply.body.length > 0 ? JSON.parse(Buffer.from(reply.body).toString()) : null,
    };
  }

  /** Gives the companion's reply, and on success the headers of a paired request. */
  async function pair(code: string, deviceName = "Phone") {
    const offer = (await send("POST", "/pair/start")).body;
    const answer = answerPairing(
      nodeCrypto,
      code,
      { serverId: String(serverId), fingerprint },
      offer,
      deviceName,
    );
    const reply = await send("POST", "/pair", { body: answer.request });
    const credentials = reply.status === 200 ? answer.confirm(reply.body) : null;
    return { ...reply, credentials, headers: { authorization: `Bearer ${credentials?.token}` } };
  }

  return { serverId, fingerprint, send, pair, close: transport.close };
}
