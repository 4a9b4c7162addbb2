import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, RowSection, ToggleRow } from "../../components";
import { useErrorToast } from "../../errors";
import { useSession, useSessionState } from "../../session/SessionProvider";
import { useBiometrics } from "../../session/useBiometrics";

export function LockSection(): ReactElement {
  const { t } = useTranslation("settings");
  const session = useSession();
  const showError = useErrorToast();
  const { kind, icon, label, prompt } = useBiometrics();
  const isEnabled = useSessionState((state) => state.isBiometricsEnabled);

  function setBiometricsEnabled(shouldEnable: boolean): void {
    const change = shouldEnable
      ? session.enableBiometrics(prompt)
      : session.disableBiometrics();
    change.catch((error) =>
      showError(error, () => setBiometricsEnabled(shouldEnable)),
    );
  }

  return (
    <RowSection leading="icon" title={t("sections.security")}>
      {kind && (
        <ToggleRow
          icon={icon}
          title={label}
          value={isEnabled}
          onValueChange={setBiometricsEnabled}
        />
      )}
      <ListRow
        chevron
        icon="keypad-outline"
        title={t("pin.change")}
        onPress={() => router.push("/settings/pin")}
      />
      <ListRow
        chevron
        icon="shield-checkmark-outline"
        title={t("security.title")}
        subtitle={t("security.hint")}
        onPress={() => router.push("/settings/security")}
      />
    </RowSection>
  );
}
