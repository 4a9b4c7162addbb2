import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import importSort from "eslint-plugin-simple-import-sort";
import { configs as typescriptConfigs } from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "apps/app/test/**", "e2e/**"];

const DEV_IMPORTS = {
  group: ["**/dev/**", "@kuvert/dev"],
  message: "Only tests may import from dev/.",
};

const NATIVE_MODULE_IMPORTS = {
  group: [
    "@react-native-community/netinfo",
    "@react-native-firebase/*",
    "expo-auth-session",
    "expo-calendar",
    "expo-constants",
    "expo-crypto",
    "expo-device",
    "expo-document-picker",
    "expo-file-system",
    "expo-haptics",
    "expo-image-manipulator",
    "expo-image-picker",
    "expo-linking",
    "expo-local-authentication",
    "expo-localization",
    "expo-notifications",
    "expo-secure-store",
    "expo-sharing",
    "expo-web-browser",
    "react-native-blob-util",
    "react-native-mmkv",
    "react-native-pdf",
  ],
  message: "Use the service from lib/platform instead of the native module.",
};

function restrictImports(...patterns) {
  return { "no-restricted-imports": ["error", { patterns }] };
}

export default defineConfig(
  // apps/server has its own configuration and packages.
  globalIgnores([
    "apps/server",
    "apps/app/{ios,android}",
    "**/{dist,generated,.expo,.cache}",
    "{screenshots,test-results,playwright-report}",
  ]),
  expoConfig,
  {
    plugins: { "simple-import-sort": importSort },
    rules: {
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
      curly: ["error", "multi-line"],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...typescriptConfigs.recommended.at(-1).rules,
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true },
      ],
      // The TypeScript compiler reports these, and much faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["apps/app/**"],
    ignores: TEST_FILES,
    rules: restrictImports(DEV_IMPORTS, NATIVE_MODULE_IMPORTS),
  },
  {
    files: ["apps/app/lib/platform/**"],
    ignores: TEST_FILES,
    rules: restrictImports(DEV_IMPORTS),
  },
);
