import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { PinCheck } from "../../session/checkPin";
import { PinEntry } from "./PinEntry";
import type { IconKey } from "./PinKeypad";

interface CurrentPinEntryProps {
  title: string;
  hint?: string;
  extraKey?: IconKey;
  hasBrandMark?: boolean;
  checkPin: (pin: string) => Promise<PinCheck>;
  onCorrect?: () => void;
}

/** Takes the existing PIN, and says how many attempts remain. */
export function CurrentPinEntry({
  checkPin,
  onCorrect,
  ...entryProps
}: CurrentPinEntryProps): ReactElement {
  const { t } = useTranslation("session");
  const [remainingCount, setRemainingCount] = useState<number | null>(null);

  async function submitPin(pin: string): Promise<void> {
    const check = await checkPin(pin);
    if (check.outcome === "correct") onCorrect?.();
    if (check.outcome === "wrong") {
      setRemainingCount(check.remainingAttemptCount);
    }
  }

  const error =
    remainingCount === null
      ? undefined
      : t("pin.wrong", { count: remainingCount });
  return <PinEntry {...entryProps} error={error} onSubmit={submitPin} />;
}
