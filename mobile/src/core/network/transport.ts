import { type Endpoint, MAX_REPLY_BYTES, type Transport } from "@homeward/engine";
import { HomewardError, isPrivateAddress } from "@homeward/protocol";
import { device, fromNative, report } from "../native";

const STATUS_BYTES = 2;
let requests = 0;

const cancelled = () => new HomewardError("cancelled", "The request was cancelled.");

function assertPrivate({ host }: Endpoint): void {
  if (!isPrivateAddress(host)) throw new HomewardError("unreachable", `${host} is not a private address.`);
}

export const transport: Transport = {
  async request(request) {
    const { host, port, path, method, headers, body, fingerprint, lane, idleTimeoutMs, signal } = request;
    assertPrivate(request);
    if (signal?.aborted) throw cancelled();
    const id = String(++requests);
    const url = `https://${host}:${port}${path}`;
    const cancel = () => void device.cancel(id).catch(report);
    signal?.addEventListener("abort", cancel);
    const progress =
      request.onMoved &&
      device.addListener("onMoved", (event) => {
        if (event.id === id) request.onMoved?.(event.bytes);
      });
    try {
      const reply = await device.request(
        {
          id,
          url,
          method,
          headers,
          fingerprint,
          lane,
          idleTimeoutMs,
          maxReplyBytes: MAX_REPLY_BYTES,
          reportsMoved: progress !== undefined,
        },
        body?.length ? body : null,
      );
      return {
        status: new DataView(reply.buffer, reply.byteOffset).getUint16(0),
        body: reply.subarray(STATUS_BYTES),
      };
    } catch (error) {
      throw fromNative(error, "unreachable");
    } finally {
      progress?.remove();
      signal?.removeEventListener("abort", cancel);
    }
  },

  async probe(endpoint, timeoutMs) {
    assertPrivate(endpoint);
    return device.probe(endpoint.host, endpoint.port, timeoutMs).catch((error: unknown) => {
      throw fromNative(error, "unreachable");
    });
  },
};
