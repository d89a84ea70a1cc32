import type { Endpoint, Ports, Transport } from "@homeward/engine";
import { HomewardError } from "@homeward/protocol";
import { testCrypto } from "../bytes";
import { StandIn } from "../stand-in/stand-in";
import { FakeClock } from "./clock";
import { MemoryFiles } from "./files";
import { FakeBrowser, FakeNetwork } from "./network";
import { RecordingNotifier } from "./notifier";
import { FakePhotoLibrary } from "./photos";
import { MemoryKeyValue, memorySql } from "./storage";

export interface FakePorts extends Ports {
  clock: FakeClock;
  preferences: MemoryKeyValue;
  secrets: MemoryKeyValue;
  files: MemoryFiles;
  network: FakeNetwork;
  browser: FakeBrowser;
  photos: FakePhotoLibrary;
  notifier: RecordingNotifier;
  /** The home computer, already announced to `browser`. */
  server: StandIn;
  /** All that answers on the network, each at its `endpoint`. Push another companion here. */
  computers: StandIn[];
  /** What the engine gave to `report`. */
  reported: unknown[];
}

function homeNetwork(network: FakeNetwork, computers: StandIn[]): Transport {
  const reach = async <T>({ host, port }: Endpoint, talk: (computer: StandIn) => Promise<T>) => {
    const assertWifi = () => {
      if (!network.onWifi) throw new HomewardError("no_wifi", "There is no Wi-Fi.");
    };
    assertWifi();
    const computer = computers.find(({ endpoint }) => endpoint.host === host && endpoint.port === port);
    if (!computer) throw new HomewardError("unreachable", `Nothing answers at ${host}:${port}.`);
    return talk(computer).finally(assertWifi);
  };
  return {
    request: (request) => reach(request, (computer) => computer.request(request)),
    probe: (endpoint) => reach(endpoint, (computer) => computer.probe()),
  };
}

/**
 * A phone and a computer in memory. They outlive an engine, so a second engine on them is a restart.
 * For a second phone, pass the first one's `clock` and `server`.
 */
export function createFakePorts(overrides: Partial<FakePorts> = {}): FakePorts {
  const {
    clock = new FakeClock(),
    files = new MemoryFiles(clock),
    network = new FakeNetwork(),
    browser = new FakeBrowser(),
    server = new StandIn(clock),
    computers = [server],
    reported = [],
  } = overrides;
  const folders = { data: "/data", cache: "/cache" };
  for (const folder of Object.values(folders)) void files.makeFolder(folder);
  browser.announce(server.service());
  return {
    deviceName: "Test phone",
    clock,
    crypto: testCrypto,
    sql: overrides.sql ?? memorySql(),
    preferences: new MemoryKeyValue(),
    secrets: new MemoryKeyValue(),
    files,
    folders,
    transport: homeNetwork(network, computers),
    network,
    browser,
    photos: new FakePhotoLibrary(files, clock),
    notifier: new RecordingNotifier(clock),
    report: (error) => void reported.push(error),
    server,
    computers,
    reported,
    ...overrides,
  };
}
