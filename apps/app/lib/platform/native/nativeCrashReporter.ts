import {
  getCrashlytics,
  recordError,
} from "@react-native-firebase/crashlytics";

import type { CrashReporter } from "../crashReporter";
import { redactError } from "./redactError";

const UNCAUGHT_ERROR_CODE = "uncaught_error";
const UNHANDLED_REJECTION_CODE = "unhandled_rejection";

/** React Native's types declare this global without its members. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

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

  // Crashlytics tracks the `promise` package, which Hermes does not use. A
  // debug build keeps React Native's tracker, which shows the rejection.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, reason) =>
        recordError(crashlytics, redactError(UNHANDLED_REJECTION_CODE, reason)),
    });
  }

  return {
    recordError: (code, error) =>
      recordError(crashlytics, redactError(code, error)),
  };
}
