import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BrandMark, Icon, ScreenTitle, Text } from "../../components";
import { useIsPhoneLandscape } from "../../hooks";
import { spacing } from "../../theme";
import { useIsShortWindow } from "../setup/useIsShortWindow";

const BENEFITS = [
  { icon: "mail-open-outline", key: "welcome.read" },
  { icon: "shield-checkmark-outline", key: "welcome.authorities" },
  { icon: "people-outline", key: "welcome.others" },
] as const;

export function WelcomeIntroduction({
  isBelowNotice,
}: {
  isBelowNotice: boolean;
}): ReactElement {
  const { t } = useTranslation("session");
  const isShortWindow = useIsShortWindow();
  const isPhoneLandscape = useIsPhoneLandscape();
  const hasRoomForBenefits = !(isShortWindow && isBelowNotice);

  return (
    <View style={[styles.introduction, isShortWindow && styles.compact]}>
      {!isPhoneLandscape && (
        <View style={styles.mark}>
          <BrandMark size={isShortWindow || isBelowNotice ? 96 : 192} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.title}>
          <ScreenTitle>{t("welcome.title")}</ScreenTitle>
        </View>
        {hasRoomForBenefits &&
          BENEFITS.map(({ icon, key }) => (
            <View key={key} style={styles.benefit}>
              <Icon name={icon} color="primary" />
              <Text style={styles.benefitText}>{t(key)}</Text>
            </View>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  compact: { gap: spacing.md, paddingVertical: 0 },
  mark: { alignItems: "center" },
  title: { maxWidth: 300 },
  texts: { gap: 14 },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  benefitText: { flex: 1 },
});
