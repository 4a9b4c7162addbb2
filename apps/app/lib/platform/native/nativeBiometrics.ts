import * as LocalAuthentication from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

import type {
  BiometricKind,
  BiometricOutcome,
  BiometricPrompt,
  Biometrics,
} from "../biometrics";

// The system releases this value only after a biometric match, and makes it
// unreadable when the enrolment changes. A plain prompt cannot detect that.
const MARKER_KEY = "biometricMarker";
const MARKER_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainService: "biometrics",
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

/** Code 5 is Android's ERROR_CANCELED: the screen locked, or a call came in. */
const CANCELLED_PROMPT = /User canceled|\(code: 5\)/;

/** expo-secure-store has one error code for every failed prompt. */
function mapPromptError(error: unknown): BiometricOutcome {
  return CANCELLED_PROMPT.test(String(error)) ? "cancelled" : "failed";
}

async function getAvailableKind(): Promise<BiometricKind | null> {
  // False also for Android's weak face unlock, which cannot guard a key.
  if (!SecureStore.canUseBiometricAuthentication()) return null;
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  return types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT)
    ? "fingerprint"
    : "face";
}

function disableUnlock(): Promise<void> {
  return SecureStore.deleteItemAsync(MARKER_KEY, MARKER_OPTIONS);
}

async function enableUnlock(
  prompt: BiometricPrompt,
): Promise<BiometricOutcome> {
  // Android prompts for the write below; iOS does not.
  if (Platform.OS === "ios") {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: prompt.message,
      cancelLabel: prompt.cancelLabel,
      disableDeviceFallback: true,
      fallbackLabel: "",
    });
    if (!result.success) {
      return result.error.endsWith("_cancel") ? "cancelled" : "failed";
    }
  }
  try {
    await disableUnlock();
    await SecureStore.setItemAsync(MARKER_KEY, "enabled", {
      ...MARKER_OPTIONS,
      authenticationPrompt: prompt.message,
    });
    return "success";
  } catch (error) {
    return mapPromptError(error);
  }
}

async function authenticateUser(
  prompt: BiometricPrompt,
): Promise<BiometricOutcome | "changed"> {
  try {
    const marker = await SecureStore.getItemAsync(MARKER_KEY, {
      ...MARKER_OPTIONS,
      authenticationPrompt: prompt.message,
    });
    return marker === null ? "changed" : "success";
  } catch (error) {
    return mapPromptError(error);
  }
}

export function createNativeBiometrics(): Biometrics {
  return { getAvailableKind, enableUnlock, authenticateUser, disableUnlock };
}
