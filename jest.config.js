// Expo's fetch needs its native module; this keeps Node's fetch for axios.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

// Packages that are published as ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "@native-html",
  "stringify-entities",
  "character-entities",
];

const HERMES_SETUP = "<rootDir>/apps/app/test/setupHermes.ts";

function createSharedConfig(platform) {
  // Without `engine`, Babel compiles to the ES5 that old Hermes needed.
  const caller = { name: "metro", bundler: "jest", engine: "hermes", platform };
  return {
    roots: ["<rootDir>/apps/app", "<rootDir>/dev"],
    transform: { "\\.[jt]sx?$": ["babel-jest", { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
      // Already CommonJS. Skipping them saves a third of a cold transform.
      "/node_modules/expo-router/build/",
      "/node_modules/.+/lib/commonjs/.+\\.js$",
    ],
  };
}

function createPlatformProject(platform) {
  return {
    ...createSharedConfig(platform),
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    // flows.test.tsx runs these, so that the app loads once.
    testPathIgnorePatterns: ["/node_modules/", "/test/flows/"],
    setupFiles: [HERMES_SETUP, "<rootDir>/apps/app/test/setupLibraries.ts"],
    // A global is slow to read in Jest's sandbox, and rendering reads these most.
    sandboxInjectedGlobals: [
      "Array",
      "Error",
      "JSON",
      "Map",
      "Math",
      "Number",
      "Object",
      "Reflect",
      "Set",
      "String",
      "WeakMap",
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: "100%",
  projects: [
    createPlatformProject("ios"),
    createPlatformProject("android"),
    {
      // Plain modules: run once, without React Native's runtime.
      ...createSharedConfig("ios"),
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["**/*.test.ts"],
      globals: { __DEV__: true },
      setupFiles: [HERMES_SETUP],
    },
  ],
};
