const iosPreset = require("jest-expo/ios/jest-preset");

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

const sharedConfig = {
  roots: ["<rootDir>/apps/app", "<rootDir>/dev"],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

const HERMES_SETUP = "<rootDir>/apps/app/test/setupHermes.ts";

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    setupFiles: [HERMES_SETUP, "<rootDir>/apps/app/test/setupLibraries.ts"],
  };
}

module.exports = {
  // The first test of a file that renders the app transforms every route.
  testTimeout: 60_000,
  projects: [
    createPlatformProject("ios"),
    createPlatformProject("android"),
    {
      // Plain modules: run once, without React Native's runtime.
      ...sharedConfig,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["**/*.test.ts"],
      transform: iosPreset.transform,
      globals: { __DEV__: true },
      setupFiles: [HERMES_SETUP],
    },
  ],
};
