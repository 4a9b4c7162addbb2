import type { ExpoConfig } from "expo/config";

import { darkColors, lightColors } from "../lib/theme/colors";
import type { BuildSettings } from "./buildSettings";
import { ios as permissionTexts } from "./locales/en.json";

const FIREBASE_PLUGINS = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
];

export function createPlugins({
  isProduction,
  firebaseFiles,
}: BuildSettings): ExpoConfig["plugins"] {
  const faceIDPermission = permissionTexts.NSFaceIDUsageDescription;
  return [
    // The generated /_sitemap route would be outside the root layout.
    ["expo-router", { sitemap: false }],
    "expo-font",
    "expo-web-browser",
    "@config-plugins/react-native-pdf",
    ["expo-dev-client", { addGeneratedScheme: !isProduction }],
    ["expo-localization", { supportedLocales: ["da", "en"] }],
    ["expo-secure-store", { faceIDPermission }],
    ["expo-local-authentication", { faceIDPermission }],
    [
      "expo-calendar",
      {
        calendarPermission: permissionTexts.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: lightColors.primary,
        defaultChannel: "post",
        mode: isProduction ? "production" : "development",
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: lightColors.canvasTop,
        dark: { backgroundColor: darkColors.canvasTop },
      },
    ],
    [
      "expo-build-properties",
      {
        // Below Android 10 the camera would need the storage permission.
        android: { minSdkVersion: 29, usesCleartextTraffic: !isProduction },
        ios: {
          // An app built with Xcode 27 is terminated at launch without scenes.
          enableSceneSupport: true,
          ...(firebaseFiles && { useFrameworks: "dynamic" }),
        },
      },
    ],
    "./config/withIosBackupExclusion.ts",
    "./config/withAndroidRecentsCover.ts",
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
  ];
}
