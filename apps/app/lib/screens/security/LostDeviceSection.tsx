import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, SectionHeader, Text } from "../../components";
import { useLinks } from "../../links/useLinks";
import { useServiceInfo } from "../../support/useServiceInfo";
import { createStyles, radii, spacing } from "../../theme";

const NO_BREAK_SPACE = "\u00a0";
const STEP_KEYS = [
  "security.lostStep1",
  "security.lostStep2",
  "security.lostStep3",
] as const;

export function LostDeviceSection(): ReactElement {
  const { t } = useTranslation("settings");
  const styles = useStyles();
  const { openUrl } = useLinks();
  const serviceInfo = useServiceInfo();

  return (
    <View>
      <SectionHeader title={t("security.lost")} />
      <Card padded>
        {STEP_KEYS.map((key, index) => (
          <View key={key} accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <Text variant="small" weight="semibold" color="primary">
                {index + 1}
              </Text>
            </View>
            <Text style={styles.stepText}>{t(key)}</Text>
          </View>
        ))}
        {serviceInfo && (
          <>
            <Text selectable weight="semibold" align="center">
              {serviceInfo.portalUrl}
            </Text>
            <Button
              variant="tonal"
              size="compact"
              icon="open-outline"
              role="link"
              label={t("security.openPortal")}
              onPress={() => openUrl(serviceInfo.portalUrl)}
            />
            <Text selectable variant="small" color="textSecondary">
              {t("security.lostEid", {
                phone: serviceInfo.supportPhone.replaceAll(" ", NO_BREAK_SPACE),
              })}
            </Text>
          </>
        )}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  stepNumber: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 24,
    minHeight: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  stepText: { flex: 1 },
}));
