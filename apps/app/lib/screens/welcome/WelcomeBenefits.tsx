import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "../../components";
import { spacing } from "../../theme";

const BENEFITS = [
  { icon: "mail-open-outline", key: "welcome.read" },
  { icon: "shield-checkmark-outline", key: "welcome.authorities" },
  { icon: "people-outline", key: "welcome.others" },
] as const;

export function WelcomeBenefits(): ReactElement {
  const { t } = useTranslation("session");
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, key }) => (
        <View key={key} style={styles.benefit}>
          <Icon name={icon} color="primary" />
          <Text style={styles.text}>{t(key)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
