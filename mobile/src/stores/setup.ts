import { create } from "zustand";

/** Every pairing ends in Album Selection, also when albums were chosen for an earlier computer. */
export const useSetup = create<{ albumsDue: boolean }>(() => ({ albumsDue: false }));
