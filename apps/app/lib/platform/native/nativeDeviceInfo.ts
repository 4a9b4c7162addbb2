import { DeviceType, deviceType, modelName } from "expo-device";
import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";

import type { DeviceInfo } from "../deviceInfo";

export function createNativeDeviceInfo(): DeviceInfo {
  const isIos = Platform.OS === "ios";
  return {
    // Since iOS 16 the user's own name for the device needs an entitlement.
    name: modelName ?? (isIos ? "iOS" : "Android"),
    platform: isIos ? "ios" : "android",
    formFactor: deviceType === DeviceType.TABLET ? "tablet" : "phone",
    getPreferredLanguage: () => getLocales()[0].languageCode ?? "en",
    getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
  };
}
