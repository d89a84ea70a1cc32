import { describe, expect, test } from "vitest";
import { newPhone } from "../../test/phone";

async function synced(count, options?) {
  const phone = await newPhone();
  const ids = phone.photos.addMany(count, options);
  await phone.runOnce();
  return { phone, ids, library: phone.server.library, freeUp: phone.engine.freeUp };
}

const reasons = (proof) => proof.heldBack.map(({ assetId, reason }) => [assetId, reason]);

describe("Free up space", () => {
  test("of ten synced photos and one pending, only the ten are offered and removed", async () => {
    const { phone, ids, library, freeUp } = await synced(10);
    const pending = phone.photos.add();
    await phone.engine.backup.scan();
    const progress = [];
    const proof = await freeUp.check({ onProgress: (...step) => progress.push(step) });
    expect([proof.proven.length, reasons(proof), progress.at(-1)]).toEqual([
      10,
      [[pending, "not_backed_up"]],
      [10, 10],
    ]);
    expect([await freeUp.estimate(), phone.photos.prompts]).toEqual([{ count: 10, bytes: proof.bytes }, []]);

    const { removed, removedBytes } = await freeUp.remove();
    expect([removed.sort(), removedBytes, phone.photos.ids, library.paths.length]).toEqual([
      ids.sort(),
      proof.bytes,
      [pending],
      10,
    ]);
  });

  test("L1: a server copy altered behind the index holds its photo back, which is then sent again", async () => {
    const { phone, ids, library, freeUp } = await synced(10);
    library.rot(library.paths[0]);
    const proof = await freeUp.remove();
    expect([proof.removed.length, reasons(proof), phone.photos.ids]).toEqual([
      9,
      [[ids[0], "damaged"]],
      [ids[0]],
    ]);
    await phone.runOnce();
    expect((await freeUp.remove()).removed).toEqual([ids[0]]);
  });

  test("the confirm step's proof is not reused: damage after it still holds the photo back", async () => {
    const { phone, ids, library, freeUp } = await synced(1);
    expect((await freeUp.check()).proven).toHaveLength(1);
    library.rot(library.paths[0]);
    expect([(await freeUp.remove({ assetIds: ids })).removed, phone.photos.prompts]).toEqual([[], []]);
  });

  test("L2: a photo whose only copy is in the trash is not offered", async () => {
    const { ids, library, freeUp } = await synced(1);
    library.delete(library.paths[0]);
    expect(reasons(await freeUp.remove({ assetIds: ids }))).toEqual([[ids[0], "not_backed_up"]]);
  });

  test("L3: bytes that changed under the same version are caught by the fresh hash, and backed up", async () => {
    const { phone, ids, library, freeUp } = await synced(1);
    phone.photos.edit(ids[0], { bytes: "other" }, { keepVersion: true });
    expect(reasons(await freeUp.remove())).toEqual([[ids[0], "changed"]]);
    await phone.runOnce();
    expect(library.paths).toHaveLength(2);
  });

  test("a part that no scan has seen yet holds its asset back", async () => {
    const { phone, ids, freeUp } = await synced(1);
    phone.photos.edit(ids[0], { parts: [{ role: "edit", name: "e.jpg", bytes: "edit" }] });
    expect(reasons(await freeUp.remove())).toEqual([[ids[0], "changed"]]);
  });

  test("an edit here or a deletion there during the proof holds the photo back", async () => {
    const { phone, ids, library, freeUp } = await synced(3);
    const onProgress = (done) => {
      if (done === 0) return;
      phone.photos.edit(ids[0], { bytes: "edited" });
      library.delete(library.paths[1]);
    };
    expect((await freeUp.remove({ onProgress })).removed).toEqual([ids[2]]);
  });

  test("a copy with its GPS zeroed is backed up and never qualifies", async () => {
    const { phone, ids, freeUp } = await synced(1, { inexact: true });
    expect([phone.status().synced, (await freeUp.estimate()).count]).toEqual([1, 0]);
    expect(reasons(await freeUp.remove())).toEqual([[ids[0], "not_original"]]);
  });

  test("a declined prompt records nothing, and an unreachable computer shows no prompt", async () => {
    const { phone, freeUp } = await synced(2);
    phone.photos.declinesPrompt = true;
    expect([(await freeUp.remove()).removed, (await freeUp.estimate()).count]).toEqual([[], 2]);
    phone.server.offline = true;
    await expect(phone.call(freeUp.remove())).rejects.toMatchObject({ code: "unreachable" });
    expect(phone.photos.prompts).toHaveLength(1);
  });
});
