const UNTRANSFORMED = "react-native|@react-native|expo|@expo|@noble|@formatjs|@inthepocket|kysely|nativewind";

const project = (platform, root) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: [`<rootDir>/${root}`],
  testMatch: ["**/*.test.ts?(x)", `**/*.test.${platform}.ts?(x)`],
  setupFilesAfterEnv: ["<rootDir>/src/core/test/setup.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!\\.pnpm|${UNTRANSFORMED})`,
    "/node_modules/@react-native/babel-preset/",
  ],
});

// The adapters run once as each system, unless a suite's name ends in one of them.
module.exports = { projects: [project("ios", "src"), project("android", "src/core")], testTimeout: 120_000 };
