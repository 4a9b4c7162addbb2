import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";

import { createStyles, layout, spacing } from "../theme";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { useFloatingClearance } from "./overlay/useToastClearance";

const BUTTON_HEIGHT = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingActionButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Positions itself in the bottom right corner of its parent. */
export function FloatingActionButton(
  props: FloatingActionButtonProps,
): ReactElement {
  const styles = useStyles();
  useFloatingClearance(
    useIsFocused() ? BUTTON_HEIGHT + layout.screenMargin : 0,
  );
  return <Button {...props} size="pill" style={styles.button} />;
}

const useStyles = createStyles(({ shadows }) => ({
  button: {
    position: "absolute",
    right: layout.screenMargin,
    bottom: layout.screenMargin,
    minHeight: BUTTON_HEIGHT,
    paddingLeft: spacing.lg + spacing.xxs,
    paddingRight: spacing.xl,
    boxShadow: shadows.floating,
  },
}));
