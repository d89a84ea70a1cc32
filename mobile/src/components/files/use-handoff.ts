import type { Lease, RemoteFile } from "@homeward/engine";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { createStore } from "zustand/vanilla";
import { platform } from "@/core/platform";
import type { SharedFile } from "@/core/types";
import { useEngine } from "@/hooks/use-engine";
import { attempt, toast } from "@/stores/toast";
import { mimeOf, type OutgoingFile } from "./outgoing-file";

export interface Preparing {
  name: string;
  /** Counts from 0, of `files`. */
  file: number;
  files: number;
  bytesDone: number;
  sizeBytes: number;
}

/** Share, open in another app, and download. Show its progress with `HandoffProgress`. */
export function useHandoff() {
  const { t } = useTranslation("files");
  const { downloads, settings } = useEngine();
  const [preparing] = useState(() => createStore<Preparing | null>(() => null));
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  /** Resolves to whether the files were handed over. They stay on the phone until the other app has had its turn. */
  async function handOver(files: OutgoingFile[], give: (ready: SharedFile[]) => Promise<unknown>) {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const leases: Lease[] = [];
    const show = (progress: Preparing | null) => signal.aborted || preparing.setState(progress, true);
    try {
      for (const [file, { name, open }] of files.entries()) {
        const onProgress = (bytesDone: number, sizeBytes: number) =>
          show({ name, file, files: files.length, bytesDone, sizeBytes });
        onProgress(0, 0);
        leases.push(await open(downloads, { named: true, signal, onProgress }));
      }
      if (signal.aborted) return false;
      show(null);
      await give(leases.map(({ uri }) => ({ uri, mime: mimeOf(uri) })));
      return true;
    } catch (error) {
      if (!signal.aborted) toast.error(error);
      return false;
    } finally {
      show(null);
      for (const lease of leases) lease.release();
    }
  }

  return {
    preparing,
    cancel() {
      running.current?.abort();
      preparing.setState(null, true);
    },
    share: (files: OutgoingFile[]) => handOver(files, (ready) => platform.share(ready)),
    openInOtherApp: (file: OutgoingFile) =>
      handOver([file], (ready) => Promise.all(ready.map((one) => platform.openInOtherApp(one)))),
    download: (file: RemoteFile) =>
      attempt(async () => {
        await downloads.fetch([file]);
        toast.show(
          t(settings.state.getState().storageMode === "both" ? "download.toKept" : "download.toCache"),
        );
      }),
  };
}

export type Handoff = ReturnType<typeof useHandoff>;
