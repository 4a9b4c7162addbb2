// Lets this file import other TypeScript files.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import {
  BLOCKED_PERMISSIONS,
  USED_PERMISSIONS,
} from "./config/androidPermissions";
import { readBuildSettings } from "./config/buildSettings";
import { ios as permissionTexts } from "./config/locales/en.json";
import { createPlugins } from "./config/plugins";
import { lightColors } from "./lib/theme/colors";
import { version } from "./package.json";

const settings = readBuildSettings(process.env);
const { isProduction, apiUrl, firebaseFiles } = settings;
const applicationId = isProduction ? "dk.kuvert.app" : "dk.kuvert.app.dev";

const config: ExpoConfig = {
  name: isProduction ? "Kuvert" : "Kuvert Dev",
  slug: "kuvert",
  scheme: "kuvert",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { da: "./config/locales/da.json", en: "./config/locales/en.json" },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    googleServicesFile: firebaseFiles?.ios,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Without it, "Save Image" in the share sheet terminates the app.
      NSPhotoLibraryAddUsageDescription:
        permissionTexts.NSPhotoLibraryAddUsageDescription,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isProduction,
      },
    },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    googleServicesFile: firebaseFiles?.android,
    permissions: USED_PERMISSIONS,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: lightColors.primaryTint,
    },
  },
  plugins: createPlugins(settings),
  extra: { apiUrl, hasFirebase: firebaseFiles !== null },
};

export default config;
