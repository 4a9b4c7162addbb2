import type { ErrorBoundaryProps } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Button, Screen, StatusView } from "../../components";
import { describeError } from "../../errors";
import { useServices } from "../../platform/ServicesProvider";
import { layout } from "../../theme";

/** Replaces the root layout, so it can use none of that layout's providers. */
export function CrashScreen({
  error,
  retry,
}: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter, splashScreen } = useServices();
  const { title, message, supportCode, icon } = describeError(error);

  useEffect(() => {
    crashReporter.recordError(supportCode, error);
    splashScreen.hideScreen();
  }, [crashReporter, splashScreen, supportCode, error]);

  return (
    <Screen edges={["top", "right", "bottom", "left"]}>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusView
          title={title}
          message={message}
          supportCode={supportCode}
          icon={icon}
          tone="danger"
        >
          <Button label={t("tryAgain")} onPress={() => void retry()} />
        </StatusView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: layout.screenMargin },
});
