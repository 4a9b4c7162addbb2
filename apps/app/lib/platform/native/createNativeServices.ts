import { openSettings, openURL } from "expo-linking";
import * as SplashScreen from "expo-splash-screen";
import { AccessibilityInfo } from "react-native";

import type { CrashReporter } from "../crashReporter";
import type { Services } from "../services";
import { createNativeAppSettings } from "./nativeAppSettings";
import { createNativeAppState } from "./nativeAppState";
import { createNativeBiometrics } from "./nativeBiometrics";
import { createNativeCacheStorage } from "./nativeCacheStorage";
import { createNativeCalendar } from "./nativeCalendar";
import { createNativeCrypto } from "./nativeCrypto";
import { createNativeDeviceInfo } from "./nativeDeviceInfo";
import { createNativeFileStorage } from "./nativeFileStorage";
import { createNativeFileTransfer } from "./nativeFileTransfer";
import { createNativeHaptics } from "./nativeHaptics";
import { createNativeNetworkStatus } from "./nativeNetworkStatus";
import { NativePdfView } from "./NativePdfView";
import { createNativePickers } from "./nativePickers";
import { createNativePushService } from "./nativePushService";
import { createNativeSecureStorage } from "./nativeSecureStorage";
import { createNativeSharing } from "./nativeSharing";
import { createNativeSignInBrowser } from "./nativeSignInBrowser";

/** A development build without the Firebase files does not link Firebase. */
function createCrashReporter(hasFirebase: boolean): CrashReporter {
  if (!hasFirebase) return { recordError: console.warn };
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading Firebase needs its native module.
  const adapter: typeof import("./nativeCrashReporter") = require("./nativeCrashReporter");
  return adapter.createNativeCrashReporter();
}

export function createNativeServices(): Services {
  const { hasFirebase, ...settings } = createNativeAppSettings();
  const crashReporter = createCrashReporter(hasFirebase);
  const cacheStorage = createNativeCacheStorage();
  return {
    settings,
    crashReporter,
    cacheStorage,
    device: createNativeDeviceInfo(),
    secureStorage: createNativeSecureStorage(),
    crypto: createNativeCrypto(),
    biometrics: createNativeBiometrics(),
    signInBrowser: createNativeSignInBrowser(settings.signInRedirectUri),
    network: createNativeNetworkStatus(),
    appState: createNativeAppState(),
    clock: { getWallTime: Date.now, getMonotonicTime: () => performance.now() },
    push: createNativePushService(cacheStorage.plainStore),
    calendar: createNativeCalendar(),
    pickers: createNativePickers(),
    files: createNativeFileStorage(),
    fileTransfer: createNativeFileTransfer(),
    sharing: createNativeSharing(),
    haptics: createNativeHaptics(),
    links: {
      openUrl: async (url) => void (await openURL(url)),
      openSystemSettings: openSettings,
    },
    screenReader: {
      moveFocus: (view) =>
        AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
      announceMessage: (message) =>
        AccessibilityInfo.announceForAccessibilityWithOptions(message, {
          queue: true,
        }),
    },
    splashScreen: {
      preventAutoHide: () => void SplashScreen.preventAutoHideAsync(),
      hideScreen: SplashScreen.hide,
    },
    PdfView: NativePdfView,
  };
}
