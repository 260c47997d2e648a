const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1" };

// These packages are published as ES modules or as untranspiled source.
const transformedPackages = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@exodus/bytes",
  "@formatjs",
  "@noble",
  "@shopify/flash-list",
  "color",
  "dom(elementtype|handler|utils|-serializer)",
  "entities",
  "fast-check",
  "htmlparser2",
  "pure-rand",
  "standard-navigation",
  "uuid",
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${transformedPackages.join("|")}))`,
  "/node_modules/react-native-reanimated/plugin/",
  "/node_modules/@react-native/babel-preset/",
];

const createNativeProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/**/*.test.tsx"],
  resolver: "react-native-reanimated/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: [
    "<rootDir>/tests/support/setupNative.ts",
    "<rootDir>/tests/support/setupNativeMedia.ts",
  ],
  moduleNameMapper,
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: "100%",
  workerIdleMemoryLimit: "2GB",
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/tests/**/*.test.ts"],
      transform: { "\\.[jt]sx?$": "babel-jest" },
      moduleNameMapper,
      transformIgnorePatterns,
    },
    createNativeProject("ios"),
    createNativeProject("android"),
  ],
};
