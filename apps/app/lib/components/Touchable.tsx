import { type ReactElement, useRef } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { createStyles, layout } from "../theme";
import { setFocusOrigin } from "./overlay/focusOrigin";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  /** "dim" suits buttons; "highlight" suits rows on a surface. */
  feedback?: "dim" | "highlight";
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, 44 points and pressed feedback. */
export function Touchable({
  feedback = "dim",
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const controlRef = useRef<View>(null);

  function handlePress(event: GestureResponderEvent): void {
    setFocusOrigin(controlRef);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      ref={controlRef}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
      ]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minWidth: layout.touchTarget, minHeight: layout.touchTarget },
  dim: { opacity: 0.7 },
  highlight: { backgroundColor: colors.surfaceMuted },
}));
