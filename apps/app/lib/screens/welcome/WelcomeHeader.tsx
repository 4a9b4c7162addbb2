import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip, Column, Title } from "../../components";
import { useIsNarrow } from "../../hooks";
import { LANGUAGE_NAMES, useLanguage } from "../../i18n";
import { useServices } from "../../platform/ServicesProvider";
import { selectLanguage } from "../../preferences/language";
import { spacing } from "../../theme";

export function WelcomeHeader(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const isNarrow = useIsNarrow();
  const otherLanguage = useLanguage() === "da" ? "en" : "da";

  return (
    <Column style={styles.header}>
      <Title>{t("appName")}</Title>
      <Chip
        icon={isNarrow ? undefined : "globe-outline"}
        label={LANGUAGE_NAMES[otherLanguage]}
        accessibilityLanguage={otherLanguage}
        onPress={() => selectLanguage(services, otherLanguage)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: spacing.sm,
  },
});
