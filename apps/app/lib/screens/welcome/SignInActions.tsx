import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components";
import { ErrorBanner } from "../../errors";
import { useSignIn } from "../../session/useSignIn";
import { useServiceInfo } from "../../support/useServiceInfo";
import { layout, spacing } from "../../theme";

/** The eID buttons, with the error of the last attempt above them. */
export function SignInActions({ label }: { label: string }): ReactElement {
  const { t } = useTranslation("session");
  const { pendingMethod, error, startSignIn, retrySignIn } = useSignIn();
  const serviceInfo = useServiceInfo();
  const hasLegacyEid = serviceInfo?.eidMethods.includes("legacy");

  return (
    <View style={styles.container}>
      {!!error && <ErrorBanner error={error} onRetry={retrySignIn} />}
      <View>
        <Button
          label={label}
          loading={pendingMethod === "current"}
          disabled={pendingMethod === "legacy"}
          onPress={() => startSignIn("current")}
        />
        {/* Keeps the main button from moving under a finger when the other appears. */}
        {!serviceInfo && <View style={styles.placeholder} />}
        {hasLegacyEid && (
          <Button
            variant="text"
            label={t("signInLegacy")}
            loading={pendingMethod === "legacy"}
            disabled={pendingMethod === "current"}
            onPress={() => startSignIn("legacy")}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  placeholder: { height: layout.buttonHeight },
});
