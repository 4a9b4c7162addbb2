import { DeviceType, deviceType, modelName } from "expo-device";
import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";

import { DANISH_TIME_ZONE } from "../../time/constants";
import type { DeviceInfo } from "../deviceInfo";

/**
 * Hermes throws a RangeError for a name outside the system's list, such as an
 * alias on iOS or "GMT+01:00" on Android, and every screen formats dates.
 */
function isTimeZoneSupported(timeZone: string): boolean {
  try {
    // On iOS this adds the device's own time zone to the list.
    new Intl.DateTimeFormat();
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function createNativeDeviceInfo(): DeviceInfo {
  const isIos = Platform.OS === "ios";
  // Each list row asks, and constructing a DateTimeFormat is slow.
  const supportByTimeZone = new Map<string, boolean>();

  function getTimeZone(): string {
    const { timeZone } = getCalendars()[0];
    if (!timeZone) return DANISH_TIME_ZONE;
    if (!supportByTimeZone.has(timeZone)) {
      supportByTimeZone.set(timeZone, isTimeZoneSupported(timeZone));
    }
    return supportByTimeZone.get(timeZone) ? timeZone : DANISH_TIME_ZONE;
  }

  return {
    // Since iOS 16 the user's own name for the device needs an entitlement.
    name: modelName ?? (isIos ? "iOS" : "Android"),
    platform: isIos ? "ios" : "android",
    formFactor: deviceType === DeviceType.TABLET ? "tablet" : "phone",
    getPreferredLanguage: () => getLocales()[0].languageCode ?? "en",
    getTimeZone,
  };
}
