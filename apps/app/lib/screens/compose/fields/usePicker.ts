import { useState } from "react";
import { Keyboard } from "react-native";

interface Picker {
  isOpen: boolean;
  open(): void;
  close(): void;
}

/** The state of a field's sheet, which the keyboard must not cover. */
export function usePicker(): Picker {
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    open() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}
