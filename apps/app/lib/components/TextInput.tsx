import type { ReactElement, Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { createStyles, layout, typography, useTheme } from "../theme";

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** The themed input without a label or frame. */
export function TextInput({
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A line height moves the text of a single-line input off centre on iOS.
  input: {
    minHeight: layout.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { ...typography.letter, textAlignVertical: "top" },
}));
