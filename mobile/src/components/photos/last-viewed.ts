import { createStore } from "zustand/vanilla";

/** The index of the item that the viewer was left on, until the grid has come back to it. */
export const lastViewed = createStore<{ index: number | null }>(() => ({ index: null }));
