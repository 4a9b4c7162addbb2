import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "../components";
import { reportError } from "../errors/reportError";
import type { BiometricKind, BiometricPrompt } from "../platform/biometrics";
import { useServices } from "../platform/ServicesProvider";
import { useAppStatus } from "../platform/useAppStatus";

interface BiometricsDescription {
  /** Null while loading, and if the device has none enrolled. */
  kind: BiometricKind | null;
  icon: IconName;
  label: string;
  prompt: BiometricPrompt;
}

export function useBiometrics(): BiometricsDescription {
  const { t } = useTranslation("session");
  const { biometrics, crashReporter } = useServices();
  const [kind, setKind] = useState<BiometricKind | null>(null);
  // The user can change the enrolment while the app is in the background.
  const isActive = useAppStatus() === "active";

  useEffect(() => {
    if (!isActive) return;
    biometrics
      .getAvailableKind()
      .then(setKind, (error) => reportError(crashReporter, error));
  }, [isActive, biometrics, crashReporter]);

  return {
    kind,
    icon: kind === "face" ? "scan-outline" : "finger-print-outline",
    label: t(`biometrics.unlock.${kind ?? "fingerprint"}`),
    prompt: {
      message: t("biometrics.prompt"),
      cancelLabel: t("biometrics.usePin"),
    },
  };
}
