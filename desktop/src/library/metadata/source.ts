import type { MediaFacts } from "@homeward/protocol";

export interface MediaSource {
  size: number;
  read(start: number, end: number): Promise<Buffer>;
}

export type FoundFacts = { [Fact in keyof MediaFacts]?: MediaFacts[Fact] | null };
