import { create } from "zustand";

/** What "Remove from phone" was asked for: too many ids for a route's parameters. */
export const useChosenAssets = create<{ assetIds: string[] }>(() => ({ assetIds: [] }));
