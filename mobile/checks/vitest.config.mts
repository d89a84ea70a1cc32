import { defineConfig } from "vitest/config";

export default defineConfig({
  test: { root: import.meta.dirname, maxWorkers: 2, testTimeout: 900_000, hookTimeout: 900_000 },
});
