import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionBar, IconButton, Text } from "../../components";
import { MAX_PDF_SCALE } from "../../platform/pdfView";
import { useServices } from "../../platform/ServicesProvider";
import { spacing } from "../../theme";

export const MIN_SCALE = 1;
export const MAX_SCALE = MAX_PDF_SCALE;
const SCALE_STEP = 0.5;

interface ZoomBarProps {
  scale: number;
  onScaleChange: (scale: number) => void;
  pageLabel?: string;
}

/** The zoom controls that need no gesture. */
export function ZoomBar({
  scale,
  onScaleChange,
  pageLabel,
}: ZoomBarProps): ReactElement {
  const { t } = useTranslation("attachments");
  const { screenReader } = useServices();

  function formatScale(value: number): string {
    return t("zoomLevel", { percentage: Math.round(value * 100) });
  }

  function changeScale(step: number): void {
    const nextScale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale + step));
    onScaleChange(nextScale);
    screenReader.announceMessage(formatScale(nextScale));
  }

  const controls = (
    <View style={styles.row}>
      {!!pageLabel && (
        <Text variant="small" weight="medium" style={styles.pageLabel}>
          {pageLabel}
        </Text>
      )}
      <View style={styles.zoom}>
        <IconButton
          variant="plain"
          color="primary"
          icon="remove"
          label={t("zoomOut")}
          disabled={scale <= MIN_SCALE}
          onPress={() => changeScale(-SCALE_STEP)}
        />
        <Text
          variant="small"
          weight="medium"
          color="textSecondary"
          align="center"
          style={styles.percentage}
        >
          {formatScale(scale)}
        </Text>
        <IconButton
          variant="plain"
          color="primary"
          icon="add"
          label={t("zoomIn")}
          disabled={scale >= MAX_SCALE}
          onPress={() => changeScale(SCALE_STEP)}
        />
      </View>
    </View>
  );

  return <ActionBar primaryAction={controls} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.md,
  },
  pageLabel: { flexGrow: 1 },
  zoom: { flexDirection: "row", alignItems: "center" },
  percentage: { minWidth: 52 },
});
