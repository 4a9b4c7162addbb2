import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BrandMark, Icon, ScreenTitle, Text } from "../../components";
import type { SignedOutReason } from "../../session/sessionState";
import { spacing } from "../../theme";
import { EntryScreen } from "../setup/EntryScreen";
import { useIsShortWindow } from "../setup/useIsShortWindow";
import { SignedOutNotice } from "./SignedOutNotice";
import { SignInActions } from "./SignInActions";
import { WelcomeHeader } from "./WelcomeHeader";

const BENEFITS = [
  { icon: "mail-open-outline", key: "welcome.read" },
  { icon: "shield-checkmark-outline", key: "welcome.authorities" },
  { icon: "people-outline", key: "welcome.others" },
] as const;

interface WelcomeScreenProps {
  signedOutReason: SignedOutReason | null;
}

export function WelcomeScreen({
  signedOutReason,
}: WelcomeScreenProps): ReactElement {
  const { t } = useTranslation("session");
  const isShortWindow = useIsShortWindow();
  const hasRoomForBenefits = !(isShortWindow && signedOutReason);

  return (
    <EntryScreen header={<WelcomeHeader />}>
      {signedOutReason && <SignedOutNotice reason={signedOutReason} />}
      <View style={[styles.introduction, isShortWindow && styles.compact]}>
        <View style={styles.mark}>
          <BrandMark size={isShortWindow || signedOutReason ? 96 : 192} />
        </View>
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
      <SignInActions label={t("signIn")} />
    </EntryScreen>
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
