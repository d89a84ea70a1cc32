import { type MediaFacts, mediaTypeOf } from "@homeward/protocol";
import { Thread } from "../../thread";

export function factsReader() {
  const thread = new Thread<string, MediaFacts>("facts.js");
  const loaded = new Set<string | undefined>();
  return {
    read: (path: string) => thread.ask(path),
    /** Reads the first file of each kind while it is being hashed, so that its parser is loaded in time. */
    expect(path: string): void {
      const kind = mediaTypeOf(path)?.kind;
      if (!loaded.has(kind)) thread.ask(path).catch(() => {});
      loaded.add(kind);
    },
  };
}
