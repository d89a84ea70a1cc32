import { createEngine } from "@homeward/engine";
import { createFakePorts, pairEngine, StandIn } from "@homeward/testkit";
import { describe, expect, onTestFinished, test } from "vitest";
import { chunksOf, HOUR, newPhone, SECOND } from "../../test/phone";

async function unpaired() {
  const ports = createFakePorts();
  const engine = await createEngine(ports);
  onTestFinished(() => ports.clock.finish(engine.close()));
  return { ...ports, engine };
}

describe("discovery", () => {
  test("N3: a computer with many adapters is listed once, at the address that answers, and is sent no request", async () => {
    const { engine, browser, server, clock } = await unpaired();
    const service = server.service();
    const txt = { ...service.txt, ip: `10.8.0.2,172.17.0.1,${server.endpoint.host}` };
    browser.announce({ ...service, txt, addresses: ["fe80::1", "10.8.0.2"] });
    browser.announce({ ...service, instance: "second adapter", txt, addresses: ["172.17.0.1"] });
    const scan = engine.trust.discover();
    await clock.advance(SECOND);
    expect(scan.state.getState()).toEqual({
      phase: "found",
      servers: [{ id: server.trust.id, name: "Study PC", os: "linux", ...server.endpoint, reachable: true }],
    });
    expect(server.log).toEqual([]);
    scan.stop();
    expect(browser.browsing).toBe(false);
  });

  test("N4: one that is found and does not answer says so until it does; nothing found is empty after 15 s", async () => {
    const { engine, browser, server, clock } = await unpaired();
    server.offline = true;
    const { state } = engine.trust.discover();
    await clock.advance(SECOND);
    expect(state.getState().servers).toMatchObject([{ reachable: false }]);
    server.offline = false;
    await clock.advance(5 * SECOND);
    expect(state.getState().servers).toMatchObject([{ reachable: true }]);

    browser.withdraw(server.trust.id);
    expect(state.getState().phase).toBe("scanning");
    await clock.advance(9 * SECOND);
    expect(state.getState().phase).toBe("empty");
  });

  test("without Wi-Fi it stops scanning, and starts again with it", async () => {
    const { engine, browser, network, clock } = await unpaired();
    const { state } = engine.trust.discover();
    network.setLocal(false);
    await clock.advance(20 * SECOND);
    expect([state.getState(), browser.browsing]).toEqual([{ phase: "no_wifi", servers: [] }, false]);
    network.setLocal(true);
    await clock.advance(SECOND);
    expect(state.getState().phase).toBe("found");
  });
});

describe("pairing", () => {
  test.each(["8.8.8.8", "127.0.0.1", "home.example", "169.254.0.9"])(
    "%s is refused before any connection",
    async (host) => {
      const { engine } = await unpaired();
      await expect(engine.trust.beginPairing({ host, port: 1 })).rejects.toMatchObject({
        code: "forbidden_address",
      });
    },
  );

  test("five wrong codes block it, and nothing is saved", async () => {
    const { engine, server, secrets } = await unpaired();
    const pairing = await engine.trust.beginPairing(server.endpoint);
    const wrong = server.code === "000000" ? "000001" : "000000";
    for (const attemptsLeft of [4, 3, 2, 1]) {
      expect(await pairing.submit(wrong)).toEqual({
        step: "awaiting_code",
        attemptsLeft,
        error: "wrong_code",
      });
    }
    expect(await pairing.submit(wrong)).toEqual({ step: "blocked", error: "wrong_code" });
    expect((await pairing.submit(server.code)).step).toBe("blocked");
    expect([engine.trust.state.getState(), await secrets.get("credentials.v1")]).toEqual([
      { status: "unpaired" },
      null,
    ]);

    await pairEngine(engine, server.endpoint, server.code);
    expect(engine.trust.state.getState().status).toBe("online");
  });

  test("a companion of another protocol version is refused by name", async () => {
    const { engine, server } = await unpaired();
    server.protocol = 2;
    await expect(engine.trust.beginPairing(server.endpoint)).rejects.toThrow(/version 2.*version 1/);
  });

  test("a secure store that cannot be read is an error, and not an unpaired phone", async () => {
    const phone = await newPhone();
    phone.secrets.failure = new Error("The keychain is locked.");
    await expect(createEngine(phone.ports)).rejects.toThrow("keychain");
  });
});

describe("the connection", () => {
  test("a changed identity stops the jobs and gets no request, across a restart, until the pin is back", async () => {
    const phone = await newPhone();
    phone.server.latencyMs = 100;
    phone.photos.add({ bytes: chunksOf(4) });
    phone.engine.start();
    await phone.clock.until(() => phone.server.requests("putChunk").length > 0);
    const restore = phone.server.changeFingerprint();
    await phone.clock.advance(5 * SECOND);
    expect(phone.connection()).toMatchObject({ status: "untrusted", reason: "identity_changed" });

    const requests = phone.server.log.length;
    (await phone.restart()).start();
    expect(phone.connection().status).toBe("untrusted");
    await phone.clock.advance(60 * SECOND);
    await expect(phone.engine.trust.beginPairing(phone.server.endpoint)).rejects.toMatchObject({
      code: "identity_changed",
    });
    expect(phone.server.log).toHaveLength(requests);
    expect(await phone.jobs()).toMatchObject([{ state: "queued", attempts: 0 }]);

    restore();
    await phone.clock.until(() => phone.status().synced === 1);
    expect(phone.connection().status).toBe("online");
  });

  test("N2: a new address is followed with no warning, and the companion at the old one gets nothing", async () => {
    const phone = await newPhone();
    const other = new StandIn(phone.clock, { name: "Neighbour", host: phone.server.endpoint.host });
    phone.server.endpoint = { host: "192.168.1.77", port: 5000 };
    phone.computers.push(other);
    phone.browser.announce(phone.server.service());
    const seen = [];
    phone.engine.trust.state.subscribe(({ status }) => seen.push(status));
    phone.photos.add();

    expect(await phone.runOnce()).toEqual({ stoppedBy: null });
    expect([phone.status().synced, other.log, seen.includes("untrusted")]).toEqual([1, [], false]);
    await phone.restart();
    expect(phone.connection().server).toMatchObject(phone.server.endpoint);
  });

  test("N1: after eight hours of sleep in the middle of an upload it resumes by itself, with no attempt used", async () => {
    const phone = await newPhone();
    phone.server.latencyMs = 100;
    phone.photos.add({ bytes: chunksOf(3) });
    phone.engine.start();
    await phone.clock.until(() => phone.server.requests("putChunk").length > 1);
    const wake = phone.server.inject({ effect: "stall", times: Infinity });
    await phone.clock.advance(8 * HOUR);
    expect(phone.status()).toMatchObject({ phase: "waiting", reason: "unreachable", left: 1 });
    expect(await phone.jobs()).toMatchObject([{ state: "queued", attempts: 0, error: null }]);
    expect(phone.notifier.sounded()).toBe(0);
    wake();
    await phone.clock.until(() => phone.status().synced === 1, 30 * SECOND);
  });

  test("N5: on cellular it stops at once and sends nothing, then resumes on Wi-Fi", async () => {
    const phone = await newPhone();
    phone.server.latencyMs = 100;
    phone.photos.add({ bytes: chunksOf(12) });
    phone.engine.start();
    await phone.clock.until(() => phone.server.requests("putChunk").length > 0);
    phone.network.setLocal(false);
    await phone.clock.advance(0);
    expect(phone.connection()).toMatchObject({ status: "offline", reason: "no_wifi" });
    const [requests, browses] = [phone.server.log.length, phone.browser.browses];
    await phone.clock.advance(HOUR);
    expect([phone.server.log.length, phone.browser.browses, phone.status().reason]).toEqual([
      requests,
      browses,
      "no_wifi",
    ]);
    phone.network.setLocal(true);
    await phone.clock.until(() => phone.status().synced === 1, 5 * SECOND);
  });

  test.each([
    ["refuses", (server) => Object.assign(server, { offline: true })],
    ["is silent", (server) => server.inject({ effect: "stall", times: Infinity })],
    [
      "answers its status alone",
      (server) => server.inject({ route: "uploadBatch", effect: "drop", times: Infinity }),
    ],
  ])("a run gives up within 30 s on a computer that %s", async (_, impair) => {
    const phone = await newPhone();
    phone.photos.add();
    impair(phone.server);
    const began = phone.clock.now();
    expect(await phone.runOnce()).toEqual({ stoppedBy: "unreachable" });
    expect(phone.clock.now() - began).toBeLessThan(30 * SECOND);
    expect(await phone.jobs("failed")).toEqual([]);
  });

  test("a removed phone is told so, and Forget leaves no key, job or claim of a backup", async () => {
    const phone = await newPhone();
    phone.photos.add();
    await phone.runOnce();
    phone.server.trust.devices.clear();
    expect(await phone.runOnce()).toEqual({ stoppedBy: "device_removed" });
    await phone.call(phone.engine.trust.forget());
    expect([phone.connection(), await phone.secrets.get("credentials.v1"), await phone.jobs()]).toEqual([
      { status: "unpaired" },
      null,
      [],
    ]);
    expect(phone.status()).toMatchObject({ synced: 0, lastFinishedAt: null, reason: "not_paired" });
  });
});

describe("unlocks", () => {
  test("a late refusal of a request from before the unlock does not end it, and a changed PIN does", async () => {
    const phone = await newPhone();
    const unlocked = () => phone.engine.locks.state.getState().unlocked;
    const list = () => phone.engine.files.list("Private").catch((error) => error.code);
    phone.server.library.setPin("Private", "1234");
    phone.server.latencyMs = ({ route }) => (route === "listFiles" ? 100 : 0);
    const early = list();
    await phone.clock.advance(10);
    await phone.engine.locks.unlock("Private", "1234");
    expect([await phone.call(early), unlocked()]).toEqual(["folder_locked", ["Private"]]);
    phone.server.inject({ route: "listFiles", effect: "folder_locked", details: { lockedPath: "Private" } });
    expect([await phone.call(list()), unlocked()]).toEqual(["folder_locked", []]);
  });

  test("an upload begun in an unlocked folder ends after the user has left it, and shows no name", async () => {
    const phone = await newPhone();
    phone.server.library.setPin("Private", "1234");
    await phone.engine.trust.check();
    await phone.engine.locks.unlock("Private", "1234");
    const uri = phone.files.put("/picked/will.pdf", "secret");
    await phone.engine.transfers.upload([{ uri, name: "will.pdf", folder: "Private", onClash: "keepBoth" }]);
    await phone.engine.locks.relock();
    await expect(phone.engine.files.list("Private")).rejects.toMatchObject({ code: "folder_locked" });

    await phone.runOnce();
    expect(phone.server.library.paths).toEqual(["Private/will.pdf"]);
    expect(JSON.stringify(await phone.jobs())).not.toContain("will");
    expect(phone.server.requests("endUnlock")).toHaveLength(1);
  });
});
