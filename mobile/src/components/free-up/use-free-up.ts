import type { Proof, ProofOptions } from "@homeward/engine";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useEngine } from "@/hooks/use-engine";
import { useKeepAwakeWhile } from "@/hooks/use-keep-awake-while";
import { haptics } from "@/lib/haptics";
import { toast } from "@/stores/toast";

export type FreeUpStep =
  | { step: "estimate" }
  | { step: "checking" | "removing"; done: number; total: number }
  | { step: "confirm"; proof: Proof }
  | { step: "done"; count: number; bytes: number; heldBack: Proof["heldBack"] }
  | { step: "failed"; error: unknown };

/** With `assetIds` the check starts at once, for those alone. Leaving the screen stops it. */
export function useFreeUp(assetIds?: string[]) {
  const { t } = useTranslation("free-up");
  const { freeUp, pictures } = useEngine();
  const [state, setState] = useState<FreeUpStep>(
    assetIds ? { step: "checking", done: 0, total: 0 } : { step: "estimate" },
  );
  const running = useRef<AbortController>(null);
  useKeepAwakeWhile(state.step === "checking" || state.step === "removing", "free-up");

  async function advance(
    step: "checking" | "removing",
    work: (options: ProofOptions) => Promise<FreeUpStep>,
  ) {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const show = (next: FreeUpStep) => signal.aborted || setState(next);
    const onProgress = (done: number, total: number) => show({ step, done, total });
    onProgress(0, 0);
    show(await work({ signal, onProgress }).catch((error): FreeUpStep => ({ step: "failed", error })));
  }

  const check = () =>
    advance("checking", async (options) => ({
      step: "confirm",
      proof: await freeUp.check({ ...options, assetIds }),
    }));

  /** Only what the user saw offered: an item that was backed up since then stays. */
  const remove = (offered: Proof) =>
    advance("removing", async (options) => {
      const leaving = offered.proven.map(({ assetId }) => assetId);
      await pictures.stockThumbnails(leaving);
      const result = await freeUp.remove({ ...options, assetIds: leaving });
      const heldBack = [...offered.heldBack, ...result.heldBack];
      if (result.removed.length === 0) {
        toast.show(t("done.declined"));
        return { step: "confirm", proof: { ...result, heldBack } };
      }
      haptics.success();
      return { step: "done", count: result.removed.length, bytes: result.removedBytes, heldBack };
    });

  const begin = useEffectEvent(() => assetIds && check());
  useEffect(() => {
    void begin();
    return () => running.current?.abort();
  }, []);

  return { state, check, remove };
}
