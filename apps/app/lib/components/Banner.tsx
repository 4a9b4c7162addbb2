import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsNarrow } from "../hooks";
import { radii, spacing, type Tone, tones, useTheme } from "../theme";
import { FirstLineIcon } from "./FirstLineIcon";
import { Icon, type IconName } from "./Icon";
import type { LabelledAction } from "./labelledAction";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface BannerProps {
  tone: Tone;
  /** A narrow banner omits it. */
  icon: IconName;
  /** Emphasised, on the same line as `message`. */
  title?: string;
  message?: string;
  supportCode?: string;
  action?: LabelledAction;
  /** Makes the whole banner a button. Do not combine it with `action`. */
  onPress?: () => void;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  supportCode,
  action,
  onPress,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[tint] }];
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  const content = (
    <View style={styles.content}>
      {!isNarrow && (
        <View style={styles.icon}>
          <FirstLineIcon
            textVariant="small"
            name={icon}
            size={18}
            color={foreground}
          />
        </View>
      )}
      <View style={styles.body}>
        <View style={[styles.text, action && styles.textAboveAction]}>
          <Text variant="small" color={foreground}>
            {!!title && (
              <Text variant="small" weight="semibold" color={foreground}>
                {title}
              </Text>
            )}
            {title && message ? ` ${message}` : message}
          </Text>
          {!!supportCode && (
            <Text variant="caption" weight="medium" color={foreground}>
              {t("errorCode", { code: supportCode })}
            </Text>
          )}
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text
              variant="small"
              weight="semibold"
              color={foreground}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );

  if (!onPress) return <View style={bannerStyle}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={bannerStyle}>
      {content}
      <Icon name="chevron-forward" size={16} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  content: { flex: 1, flexDirection: "row", gap: 10 },
  icon: { paddingTop: 10 },
  body: { flex: 1 },
  text: { paddingVertical: 10 },
  textAboveAction: { paddingBottom: 0 },
  action: {
    alignSelf: "flex-start",
    justifyContent: "center",
    maxWidth: "100%",
    paddingVertical: spacing.sm,
  },
  actionLabel: { textDecorationLine: "underline" },
});
