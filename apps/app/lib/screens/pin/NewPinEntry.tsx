import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useBackHandler } from "../../hooks";
import { PinEntry } from "./PinEntry";

interface NewPinEntryProps {
  title: string;
  hasBrandMark?: boolean;
  onConfirm: (pin: string) => Promise<void>;
}

/** Takes a PIN twice, and starts over if the two differ. */
export function NewPinEntry({
  title,
  hasBrandMark,
  onConfirm,
}: NewPinEntryProps): ReactElement {
  const { t } = useTranslation("session");
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function startOver(isMismatch: boolean): void {
    setFirstPin(null);
    setHasMismatch(isMismatch);
  }

  useBackHandler(firstPin !== null, () => startOver(false));

  if (firstPin === null) {
    return (
      <PinEntry
        key="first"
        hasBrandMark={hasBrandMark}
        title={title}
        hint={t("pin.chooseHint")}
        error={hasMismatch ? t("pin.mismatch") : undefined}
        onSubmit={async (pin) => setFirstPin(pin)}
      />
    );
  }
  return (
    <PinEntry
      key="repeat"
      hasBrandMark={hasBrandMark}
      title={t("pin.repeat")}
      hint={t("pin.repeatHint")}
      extraKey={{
        icon: "arrow-undo-outline",
        label: t("pin.startOver"),
        onPress: () => startOver(false),
      }}
      onSubmit={async (pin) =>
        pin === firstPin ? onConfirm(pin) : startOver(true)
      }
    />
  );
}
