import type { ReactElement } from "react";

import { Icon, Sheet, SheetRow } from "../../../components";

interface ChoiceSheetProps {
  visible: boolean;
  title: string;
  choices: { value: string; label: string }[];
  selectedValue: string | null;
  onSelect: (value: string) => void;
  onClose: () => void;
}

export function ChoiceSheet({
  choices,
  selectedValue,
  onSelect,
  ...sheetProps
}: ChoiceSheetProps): ReactElement {
  function handleSelect(value: string): void {
    sheetProps.onClose();
    if (value !== selectedValue) onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      {choices.map(({ value, label }) => (
        <SheetRow
          key={value}
          title={label}
          selected={value === selectedValue}
          trailing={
            value === selectedValue && <Icon name="checkmark" color="primary" />
          }
          onPress={() => handleSelect(value)}
        />
      ))}
    </Sheet>
  );
}
