import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName, Text, Touchable } from "../../components";
import { useIsPhoneLandscape, useIsShortWindow } from "../../hooks";
import { createStyles, radii, spacing } from "../../theme";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

export interface IconKey {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface PinKeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** The key to the left of 0. */
  extraKey?: IconKey;
}

export function PinKeypad({
  onDigit,
  onDelete,
  extraKey,
}: PinKeypadProps): ReactElement {
  const { t } = useTranslation("session");
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const isPhoneLandscape = useIsPhoneLandscape();
  const keyStyle = [
    styles.key,
    isShortWindow && styles.compactKey,
    isPhoneLandscape && styles.landscapeKey,
  ];

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        feedback="highlight"
        aria-label={digit}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <Text weight="medium" style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  function renderIconKey({ icon, label, onPress }: IconKey): ReactElement {
    return (
      <Touchable aria-label={label} onPress={onPress} style={keyStyle}>
        <Icon name={icon} size={30} color="primary" />
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, isShortWindow && styles.compactKeypad]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? renderIconKey(extraKey) : <View style={keyStyle} />}
        {renderDigitKey("0")}
        {renderIconKey({
          icon: "backspace-outline",
          label: t("pin.deleteDigit"),
          onPress: onDelete,
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  keypad: { gap: spacing.lg },
  compactKeypad: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.xl },
  key: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 76,
    minHeight: 76,
    borderRadius: radii.pill,
  },
  compactKey: { minWidth: 64, minHeight: 64 },
  landscapeKey: { minWidth: 56, minHeight: 56 },
  digitKey: { backgroundColor: colors.surface, boxShadow: shadows.card },
  digit: { fontSize: 28, lineHeight: 34 },
}));
