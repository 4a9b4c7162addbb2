import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { useBackHandler } from "../../hooks";
import { createStyles } from "../../theme";
import { Portal } from "./Portal";

interface ModalLayerProps {
  onClose: () => void;
  /** True if the content has no button of its own that closes it. */
  isBackdropAccessible: boolean;
  children: ReactNode;
}

/** The backdrop, dismissal and keyboard avoidance of a dialog or sheet. */
export function ModalLayer({
  onClose,
  isBackdropAccessible,
  children,
}: ModalLayerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useBackHandler(true, onClose);
  // Runs before the portal's content mounts, so `autoFocus` there still works.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.layer}
      >
        <Pressable
          role="button"
          aria-label={t("close")}
          aria-hidden={!isBackdropAccessible}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={styles.layer}
        >
          {children}
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layer: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
}));
