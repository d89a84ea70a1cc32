import { describe, expect, it } from "vitest";
import { browsingPhone } from "../../../test/browsing";

const names = ({ entries }) => entries.map(({ name }) => name);

describe("listings", () => {
  it("are paged, and come from the cache offline and after a restart", async () => {
    const phone = await browsingPhone();
    for (let index = 0; index < 250; index++) phone.put(`Many/${index}.txt`);
    const first = await phone.list("Many");
    const second = await phone.list("Many", first.next);
    expect([first.entries.length, second.entries.length, second.next, first.fromCache]).toEqual([
      200,
      50,
      null,
      false,
    ]);

    await phone.goOffline();
    await phone.reopen();
    expect(await phone.list("many")).toEqual({ ...first, fromCache: true });
    expect(await phone.list("Many", first.next)).toEqual({ ...second, fromCache: true });
    expect(await phone.clock.finish(phone.engine.files.entry("Many/7.txt"))).toMatchObject({ name: "7.txt" });
    await expect(phone.list("Unseen")).rejects.toMatchObject({ code: "unreachable" });
    await expect(phone.clock.finish(phone.engine.files.remove("Many"))).rejects.toMatchObject({
      code: "unreachable",
    });
  });

  it("end offline where the pages seen do", async () => {
    const phone = await browsingPhone();
    for (let index = 0; index < 250; index++) phone.put(`${index}.txt`);
    await phone.list("");
    await phone.goOffline();
    expect((await phone.list("")).next).toBeNull();
  });

  it("follow this device's changes without being asked for again", async () => {
    const phone = await browsingPhone();
    const { files, revisions } = phone.engine;
    for (const path of ["a.txt", "b.txt", "Old/c.txt", "Older/d.txt"]) phone.put(path);
    for (const folder of ["", "Old", "Older"]) await phone.list(folder);
    const before = revisions.getState().files;
    await phone.clock.finish(Promise.all([files.change("a.txt", { name: "z.txt" }), files.remove("Old")]));
    await phone.goOffline();

    expect(names(await phone.list(""))).toEqual(["Older", "z.txt", "b.txt"]);
    expect(names(await phone.list("Older"))).toEqual(["d.txt"]);
    await expect(phone.list("Old")).rejects.toMatchObject({ code: "unreachable" });
    expect(revisions.getState().files).toBeGreaterThan(before);
  });
});

it("makes, finds, removes and restores entries", async () => {
  const phone = await browsingPhone();
  const { files } = phone.engine;
  const run = (work) => phone.clock.finish(work);
  expect(await run(files.createFolder("", "Taxes", "#EF4444"))).toMatchObject({ color: "#EF4444" });
  await expect(run(files.createFolder("", "taxes", null))).rejects.toMatchObject({ code: "name_taken" });
  expect(await run(files.ensureFolder("Taxes/a:b/c"))).toMatchObject({ path: "Taxes/a_b/c" });
  expect(await run(files.search(" tax "))).toMatchObject([{ path: "Taxes" }]);
  const { id } = await run(files.remove("Taxes"));
  expect(await run(files.entry("Taxes"))).toBeNull();
  expect(await run(files.restore(id))).toMatchObject({ path: "Taxes" });
});
