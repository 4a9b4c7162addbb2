import {
  getCrashlytics,
  recordError,
} from "@react-native-firebase/crashlytics";

import type { CrashReporter } from "../crashReporter";
import { redactError } from "./redactError";

const UNCAUGHT_ERROR_CODE = "uncaught_error";

export function createNativeCrashReporter(): CrashReporter {
  // getCrashlytics installs a global handler that reports error messages.
  // Ours replaces it, and calls the handler that was there before.
  const defaultHandler = ErrorUtils.getGlobalHandler();
  const crashlytics = getCrashlytics();

  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const redactedError = redactError(UNCAUGHT_ERROR_CODE, error);
    recordError(crashlytics, redactedError);
    // In a release build the default handler puts the message into a native
    // crash, which Crashlytics also reports. A debug build reports nothing.
    defaultHandler(__DEV__ ? error : redactedError, isFatal);
  });

  return {
    recordError: (code, error) =>
      recordError(crashlytics, redactError(code, error)),
  };
}
