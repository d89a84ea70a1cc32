import { once } from "node:events";
import { type AddressInfo, createServer, type Server, type Socket } from "node:net";

function explain(error: NodeJS.ErrnoException, host: string, port: number): Error {
  const reasons: Record<string, string> = {
    EADDRINUSE: `Port ${port} is already in use on ${host}. Stop the program that has it, or choose another with --port.`,
    EADDRNOTAVAIL: `${host} is not an address of this computer.`,
    EACCES: `This user may not listen on port ${port}. Choose another with --port.`,
  };
  error.message = reasons[error.code ?? ""] ?? error.message;
  return error;
}

export interface Listeners {
  /** Where 0 was asked for, the port that the first address was given. */
  port(): number;
  addresses(): string[];
  /** Listens on exactly these addresses from now on. Gives the failures, which the next call tries again. */
  follow(addresses: string[]): Promise<Error[]>;
  close(): void;
}

/** One port on a changing set of addresses. Never on all of them: a public address stays closed. */
export function createListeners(
  wantedPort: number,
  onConnection: (socket: Socket) => void,
  onError: (error: unknown) => void,
): Listeners {
  const servers = new Map<string, Server>();
  let port = wantedPort;

  async function listen(host: string): Promise<void> {
    const options = { pauseOnConnect: true, noDelay: true, keepAlive: true, keepAliveInitialDelay: 30_000 };
    const server = createServer(options, onConnection).listen({ host, port, exclusive: true });
    await once(server, "listening");
    port = (server.address() as AddressInfo).port;
    servers.set(host, server.on("error", onError));
  }

  function keepOnly(addresses: string[]): void {
    for (const [host, server] of servers) {
      if (addresses.includes(host)) continue;
      server.close();
      servers.delete(host);
    }
  }

  return {
    port: () => port,
    addresses: () => [...servers.keys()],
    async follow(addresses) {
      keepOnly(addresses);
      const failures: Error[] = [];
      for (const host of addresses) {
        if (!servers.has(host))
          await listen(host).catch((error) => failures.push(explain(error, host, port)));
      }
      return failures;
    },
    close: () => keepOnly([]),
  };
}
