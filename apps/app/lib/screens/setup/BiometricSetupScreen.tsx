import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../session/SessionProvider";
import { useBiometrics } from "../../session/useBiometrics";
import { OptionalStepScreen } from "./OptionalStepScreen";

export function BiometricSetupScreen(): ReactElement {
  const { t } = useTranslation("session");
  const session = useSession();
  const { kind, icon, prompt } = useBiometrics();

  return (
    <OptionalStepScreen
      step="biometricSetup"
      icon={icon}
      title={t("biometrics.title")}
      message={t(`biometrics.message.${kind ?? "fingerprint"}`)}
      acceptLabel={t("biometrics.enable")}
      onAccept={() => session.enableBiometrics(prompt)}
    />
  );
}
