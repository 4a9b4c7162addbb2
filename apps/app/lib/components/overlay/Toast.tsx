import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsNarrow } from "../../hooks";
import { createStyles, layout, radii, spacing } from "../../theme";
import { Icon, type IconName } from "../Icon";
import type { LabelledAction } from "../labelledAction";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { useBottomBarHeight } from "./useToastClearance";

export interface ToastOptions {
  message: string;
  icon?: IconName;
  /** Marks an error, which changes the default icon and the haptic effect. */
  supportCode?: string;
  action?: LabelledAction;
}

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

export function Toast({
  message,
  icon,
  supportCode,
  action,
  onDismiss,
}: ToastProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const insets = useSafeAreaInsets();
  const bottomOffset = Math.max(useBottomBarHeight(), insets.bottom);
  const defaultIcon = supportCode
    ? "alert-circle-outline"
    : "checkmark-circle-outline";

  function handleAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: bottomOffset }}
      style={[styles.frame, { bottom: bottomOffset + spacing.lg }]}
    >
      <Animated.View entering={FadeInDown.duration(200)} style={styles.toast}>
        {!isNarrow && (
          <Icon name={icon ?? defaultIcon} size={20} color="inverseText" />
        )}
        <View style={styles.body}>
          <Text
            role="alert"
            variant="small"
            weight="medium"
            color="inverseText"
            style={styles.message}
          >
            {message}
            {!!supportCode && (
              <Text variant="caption" color="inverseTextSecondary">
                {`\n${t("errorCode", { code: supportCode })}`}
              </Text>
            )}
          </Text>
          {action && (
            <Touchable onPress={handleAction} style={styles.action}>
              <Text variant="small" weight="semibold" color="inverseText">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    position: "absolute",
    left: layout.screenMargin,
    right: layout.screenMargin,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    width: "100%",
    maxWidth: layout.maxSheetWidth,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.md,
  },
  message: { flexGrow: 1, flexBasis: 160, paddingVertical: layout.rowPadding },
  action: {
    paddingVertical: spacing.sm,
    alignItems: "flex-end",
    justifyContent: "center",
  },
}));
