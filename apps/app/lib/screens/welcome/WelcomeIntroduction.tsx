import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BrandMark, ScreenTitle } from "../../components";
import {
  useIsNarrow,
  useIsPhoneLandscape,
  useIsShortWindow,
} from "../../hooks";
import { spacing } from "../../theme";
import { WelcomeBenefits } from "./WelcomeBenefits";

export function WelcomeIntroduction({
  isBelowNotice,
}: {
  isBelowNotice: boolean;
}): ReactElement {
  const { t } = useTranslation("session");
  const isShortWindow = useIsShortWindow();
  const isPhoneLandscape = useIsPhoneLandscape();
  const isNarrow = useIsNarrow();
  const hasRoomForBenefits = !isNarrow && !(isShortWindow && isBelowNotice);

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
        {hasRoomForBenefits && <WelcomeBenefits />}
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
});
