import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { createStyles, fontFamilies, layout, radii, spacing } from "../theme";
import { FieldError } from "./FieldError";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Shown below the input while there is no `error`. */
  hint?: string;
  /** "outlined" has a frame; "row" is a frameless row of a card. */
  variant?: "outlined" | "row";
}

export function TextField({
  label,
  error,
  hint,
  variant = "outlined",
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isRow = variant === "row";
  const inputStyle = isRow
    ? styles.rowInput
    : [
        styles.outlinedInput,
        isFocused && styles.focused,
        !!error && styles.invalid,
      ];

  return (
    <View style={isRow ? styles.rowField : styles.field}>
      <Text
        aria-hidden
        variant={isRow ? "caption" : "small"}
        weight={isRow ? "regular" : "medium"}
        color={isFocused ? "primary" : "textSecondary"}
      >
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[inputStyle, style]}
      />
      <FieldError message={error} />
      {!!hint && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  rowField: {
    paddingHorizontal: layout.rowPadding,
    paddingVertical: spacing.sm,
  },
  // The touch target extends over the label, which keeps the row compact.
  rowInput: {
    marginTop: -spacing.lg,
    paddingTop: spacing.lg,
    fontFamily: fontFamilies.medium,
  },
  outlinedInput: {
    minHeight: layout.buttonHeight,
    paddingHorizontal: layout.rowPadding,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
