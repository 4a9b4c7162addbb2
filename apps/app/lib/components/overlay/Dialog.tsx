import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsNarrow, useIsPhoneLandscape } from "../../hooks";
import { createStyles, layout, radii, type Tone } from "../../theme";
import type { IconName } from "../Icon";
import { IconCircle } from "../illustrations/IconCircle";
import { Text } from "../Text";
import { DialogContent } from "./DialogContent";
import { ModalLayer } from "./ModalLayer";
import { ModalTitle } from "./ModalTitle";

export interface DialogProps {
  visible: boolean;
  /** Called for the backdrop, Android Back and the VoiceOver escape gesture. */
  onClose: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Buttons, with the main action first. They stay visible below a long text. */
  actions: ReactNode;
  /** Puts the buttons after content that the user must fill in or check first. */
  scrollsActions?: boolean;
  children?: ReactNode;
}

export function Dialog({
  visible,
  onClose,
  title,
  message,
  icon,
  tone,
  actions,
  scrollsActions = false,
  children,
}: DialogProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const isPhoneLandscape = useIsPhoneLandscape();
  const hasRoomForIcon = !isNarrow && !isPhoneLandscape;
  if (!visible) return null;

  return (
    <ModalLayer onClose={onClose} isBackdropAccessible={false}>
      <View
        style={[
          styles.frame,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[styles.dialog, isPhoneLandscape && styles.landscapeDialog]}
        >
          <DialogContent actions={actions} pinsActions={!scrollsActions}>
            {icon && hasRoomForIcon && (
              <IconCircle icon={icon} tone={tone} size={56} />
            )}
            <ModalTitle>{title}</ModalTitle>
            {!!message && <Text color="textSecondary">{message}</Text>}
            {children}
          </DialogContent>
        </View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: layout.screenMargin,
    pointerEvents: "box-none",
  },
  dialog: {
    flexShrink: 1,
    width: "100%",
    maxWidth: layout.maxDialogWidth,
    overflow: "hidden",
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  landscapeDialog: { maxWidth: layout.maxSheetWidth },
}));
