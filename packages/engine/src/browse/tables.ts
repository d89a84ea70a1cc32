export type BrowseTables = Record<never, never>;

export const BROWSE_SCHEMA: string[] = [];
