import type { Endpoint, Transport, TransportRequest, TransportResponse } from "@homeward/engine";
import { HomewardError } from "@homeward/protocol";
import type { FakeClock } from "../fakes/clock";
import type { FakeNetwork } from "../fakes/network";
import type { StandIn } from "../stand-in/stand-in";
import type { Computer } from "./computer";
import type { Random } from "./random";

/** How likely each fault is, for each request. */
export interface Weather {
  drop: number;
  silence: number;
  loseReply: number;
  repeat: number;
  corrupt: number;
  delay: number;
}

export const CALM: Weather = { drop: 0, silence: 0, loseReply: 0, repeat: 0, corrupt: 0, delay: 0 };
export const LONGEST_DELAY_MS = 8000;

const SEALED_REQUEST = /^PUT .*\/chunks\/|^POST \/batches\/up/;
const SEALED_REPLY = /^GET .*\/chunks\/|^POST \/batches\/down/;

const unreachable = () => new HomewardError("unreachable", "The computer does not answer.");

/** The home network. It checks the pin, as every transport must, and brings the faults. */
export class Wire {
  weather = CALM;
  /** Another companion, at an address that the computer has left. */
  neighbour: StandIn | null = null;
  onReply: (body: Uint8Array) => void = () => {};

  constructor(
    private readonly clock: FakeClock,
    private readonly random: Random,
    private readonly computer: Computer,
  ) {}

  transportFor(network: FakeNetwork): Transport {
    const neighbourAt = ({ host }: Endpoint) =>
      this.neighbour?.endpoint.host === host ? this.neighbour : null;
    const assertReachable = ({ host }: Endpoint) => {
      if (!network.onWifi) throw new HomewardError("no_wifi", "There is no Wi-Fi.");
      if (host !== this.computer.host || !this.computer.running) throw unreachable();
    };
    return {
      probe: async (endpoint) => {
        const neighbour = neighbourAt(endpoint);
        if (neighbour) return neighbour.probe();
        assertReachable(endpoint);
        return this.computer.certificate;
      },
      request: async (request) => {
        const neighbour = neighbourAt(request);
        if (neighbour) return neighbour.request(request);
        assertReachable(request);
        if (request.fingerprint !== this.computer.identity.fingerprint) {
          throw new HomewardError("identity_changed", "The computer presents another certificate.");
        }
        return this.carry(request);
      },
    };
  }

  /** A request that is under way arrives even if its sender has stopped waiting. */
  private carry(request: TransportRequest): Promise<TransportResponse> {
    const { clock, random, weather } = this;
    const { running } = this.computer;
    const line = `${request.method} ${request.path}`;
    const travel = () => random.below(random.chance(weather.delay) ? LONGEST_DELAY_MS / 2 : 30);
    const damage = (bytes: Uint8Array, sealed: RegExp) => {
      if (!sealed.test(line) || !random.chance(weather.corrupt)) return bytes;
      const copy = new Uint8Array(bytes);
      const spot = random.below(copy.length);
      copy[spot] = (copy[spot] ?? 0) ^ 1;
      return copy;
    };
    const deliver = async () => {
      if (!running?.life.alive) throw unreachable();
      const { method, headers } = request;
      const body = request.body && (damage(request.body, SEALED_REQUEST) as Uint8Array<ArrayBuffer>);
      const response = await running.fetch(
        new Request(`https://computer${request.path}`, { method, headers, body }),
      );
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (!running.life.alive) throw unreachable();
      if (!SEALED_REPLY.test(line)) this.onReply(bytes);
      return { status: response.status, body: response.ok ? damage(bytes, SEALED_REPLY) : bytes };
    };

    return new Promise<TransportResponse>((resolve, reject) => {
      const fail = () => reject(unreachable());
      const stopTimer = clock.after(request.idleTimeoutMs, fail);
      const stopWatching = running?.life.until(fail);
      const settle = (response: TransportResponse) => {
        resolve(response);
        stopTimer();
        stopWatching?.();
      };
      if (request.signal?.aborted) return reject(new HomewardError("cancelled", "Stopped."));
      request.signal?.addEventListener("abort", () => reject(new HomewardError("cancelled", "Stopped.")));
      if (random.chance(weather.silence)) return;
      if (random.chance(weather.drop)) return void clock.after(travel(), fail);
      if (random.chance(weather.repeat))
        clock.after(travel() + travel(), () => void deliver().catch(() => {}));
      const replyIsLost = random.chance(weather.loseReply);
      const [there, back] = [travel(), travel()];
      clock.after(there, () => {
        request.onMoved?.(request.body?.length ?? 0);
        deliver().then(
          (response) => clock.after(back, () => (replyIsLost ? fail() : settle(response))),
          fail,
        );
      });
    });
  }
}
