import { useEffect, useEffectEvent, useState } from "react";

import { AppError, toAppError, useErrorToast } from "../../errors";
import { useSession, useSessionState } from "../../session/SessionProvider";
import { useBiometrics } from "../../session/useBiometrics";
import type { IconKey } from "../pin/PinKeypad";

interface BiometricUnlock {
  /** Undefined if only the PIN unlocks. */
  biometricKey: IconKey | undefined;
  hasEnrolmentChanged: boolean;
}

/** Prompts once when the lock appears, and again at each press of the key. */
export function useBiometricUnlock(): BiometricUnlock {
  const session = useSession();
  const showError = useErrorToast();
  const isEnabled = useSessionState((state) => state.isBiometricsEnabled);
  const { kind, icon, label, prompt } = useBiometrics();
  const [hasEnrolmentChanged, setHasEnrolmentChanged] = useState(false);
  const isAvailable = isEnabled && kind !== null;

  function requestUnlock(): void {
    session
      .unlockWithBiometrics(prompt)
      .then((outcome) => {
        if (outcome === "failed") throw new AppError("biometrics_failed");
        if (outcome === "changed") setHasEnrolmentChanged(true);
      })
      .catch((error) =>
        showError(toAppError(error, "biometrics_failed"), requestUnlock),
      );
  }

  const handleAvailable = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (isAvailable) handleAvailable();
  }, [isAvailable]);

  return {
    biometricKey: isAvailable
      ? { icon, label, onPress: requestUnlock }
      : undefined,
    hasEnrolmentChanged,
  };
}
