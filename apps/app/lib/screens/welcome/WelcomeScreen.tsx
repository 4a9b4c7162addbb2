import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsNarrow, useIsPhoneLandscape } from "../../hooks";
import type { SignedOutReason } from "../../session/sessionState";
import { spacing } from "../../theme";
import { EntryScreen } from "../setup/EntryScreen";
import { SignedOutNotice } from "./SignedOutNotice";
import { SignInActions } from "./SignInActions";
import { WelcomeBenefits } from "./WelcomeBenefits";
import { WelcomeHeader } from "./WelcomeHeader";
import { WelcomeIntroduction } from "./WelcomeIntroduction";

interface WelcomeScreenProps {
  signedOutReason: SignedOutReason | null;
}

export function WelcomeScreen({
  signedOutReason,
}: WelcomeScreenProps): ReactElement {
  const { t } = useTranslation("session");
  const isNarrow = useIsNarrow();
  const isPhoneLandscape = useIsPhoneLandscape();

  return (
    <EntryScreen header={<WelcomeHeader />}>
      {signedOutReason && <SignedOutNotice reason={signedOutReason} />}
      <View style={isPhoneLandscape ? styles.row : styles.column}>
        <View style={isPhoneLandscape ? styles.half : styles.column}>
          <WelcomeIntroduction isBelowNotice={signedOutReason !== null} />
        </View>
        <View style={isPhoneLandscape && styles.half}>
          <SignInActions label={t("signIn")} />
        </View>
      </View>
      {/* With large text they would push the buttons off screen. */}
      {isNarrow && <WelcomeBenefits />}
    </EntryScreen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: spacing.md },
  row: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxl,
  },
  half: { flex: 1 },
});
