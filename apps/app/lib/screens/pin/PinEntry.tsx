import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { BrandMark, Text, Title } from "../../components";
import { useErrorToast } from "../../errors";
import {
  useAnnouncement,
  useIsPhoneLandscape,
  useIsShortWindow,
} from "../../hooks";
import { useServices } from "../../platform/ServicesProvider";
import { spacing } from "../../theme";
import { PinDots } from "./PinDots";
import { type IconKey, PinKeypad } from "./PinKeypad";

const PIN_LENGTH = 4;

interface PinEntryProps {
  title: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  extraKey?: IconKey;
  hasBrandMark?: boolean;
  /** Called at the last digit. The keypad ignores presses until it settles. */
  onSubmit: (pin: string) => Promise<void>;
}

export function PinEntry({
  title,
  hint,
  error,
  extraKey,
  hasBrandMark,
  onSubmit,
}: PinEntryProps): ReactElement {
  const { haptics } = useServices();
  const showError = useErrorToast();
  const isShortWindow = useIsShortWindow();
  const isPhoneLandscape = useIsPhoneLandscape();
  const [digits, setDigits] = useState("");
  const isSubmitting = digits.length === PIN_LENGTH;
  useAnnouncement(error ?? title);

  useEffect(() => {
    if (error) haptics.playEffect("error");
  }, [error, haptics]);

  function addDigit(digit: string): void {
    if (isSubmitting) return;
    haptics.playEffect("selection");
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length < PIN_LENGTH) return;
    onSubmit(pin)
      .catch(showError)
      .finally(() => setDigits(""));
  }

  function deleteDigit(): void {
    if (!isSubmitting) setDigits(digits.slice(0, -1));
  }

  return (
    <View
      style={[styles.container, isPhoneLandscape && styles.landscapeContainer]}
    >
      <View style={styles.prompt}>
        {hasBrandMark && !isShortWindow && <BrandMark size={80} />}
        <Title role="heading" align="center">
          {title}
        </Title>
        <PinDots
          length={PIN_LENGTH}
          enteredCount={digits.length}
          error={error}
        />
        <Text
          variant="small"
          weight={error ? "medium" : "regular"}
          color={error ? "danger" : "textSecondary"}
          align="center"
          style={styles.message}
        >
          {error ?? hint}
        </Text>
      </View>
      <PinKeypad
        onDigit={addDigit}
        onDelete={deleteDigit}
        extraKey={extraKey}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
  },
  landscapeContainer: { flexDirection: "row", justifyContent: "space-evenly" },
  prompt: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 360,
    alignItems: "center",
    gap: spacing.lg,
  },
  // Two lines are reserved, so that a message does not move the keys.
  message: { minHeight: 40 },
});
