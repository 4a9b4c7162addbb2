import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAnnouncement, useIsNarrow } from "../hooks";
import { spacing, type Tone } from "../theme";
import type { IconName } from "./Icon";
import { IconCircle } from "./illustrations/IconCircle";
import { OpenEnvelope } from "./illustrations/OpenEnvelope";
import { Text } from "./Text";
import { Title } from "./Title";

const NARROW_ILLUSTRATION_SIZE = 72;

interface StatusViewProps {
  title: string;
  message?: string;
  /** Without an icon the illustration is the open envelope. */
  icon?: IconName;
  tone?: Tone;
  /** Marks an error, which is announced to screen readers. */
  supportCode?: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** An empty, error or explanatory state, centred in the available space. */
export function StatusView({
  title,
  message,
  icon,
  tone,
  supportCode,
  children,
}: StatusViewProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const size = isNarrow ? NARROW_ILLUSTRATION_SIZE : undefined;
  useAnnouncement(supportCode && [title, message].filter(Boolean).join(". "));

  return (
    <View style={[styles.container, isNarrow && styles.narrowContainer]}>
      {icon ? (
        <IconCircle icon={icon} tone={tone} size={size} />
      ) : (
        <OpenEnvelope size={size} />
      )}
      <View style={styles.texts}>
        <Title role="heading" align="center">
          {title}
        </Title>
        {!!message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
        {!!supportCode && (
          <Text
            selectable
            variant="caption"
            weight="medium"
            color="textSecondary"
            align="center"
          >
            {t("errorCode", { code: supportCode })}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  narrowContainer: {
    gap: spacing.md,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  texts: { width: "100%", maxWidth: 420, gap: spacing.md },
  actions: { minWidth: 200, maxWidth: "100%", gap: spacing.xs },
});
