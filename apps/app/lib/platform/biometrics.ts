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
  enable(prompt: BiometricPrompt): Promise<BiometricOutcome>;
  /** "changed" means that the enrolment is not the one bound by `enable`. */
  authenticate(prompt: BiometricPrompt): Promise<BiometricOutcome | "changed">;
  disable(): Promise<void>;
}
