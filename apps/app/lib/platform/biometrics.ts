export type BiometricKind = "face" | "fingerprint";

export interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

export type BiometricOutcome = "success" | "cancelled" | "failed";

export interface Biometrics {
  /** Null when the device has no sensor or nothing is enrolled. */
  getAvailableKind(): Promise<BiometricKind | null>;
  /** Prompts once and, on success, binds to the biometrics enrolled now. */
  enableUnlock(prompt: BiometricPrompt): Promise<BiometricOutcome>;
  /** "changed" means that the enrolment is not the one bound by `enableUnlock`. */
  authenticateUser(
    prompt: BiometricPrompt,
  ): Promise<BiometricOutcome | "changed">;
  disableUnlock(): Promise<void>;
}
