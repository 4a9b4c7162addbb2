import type { View } from "react-native";

// React Native cannot report which view has the screen reader's focus, so an
// overlay returns the focus to the control that was pressed before it opened.
let focusOrigin: { current: View | null } = { current: null };

export function setFocusOrigin(controlRef: typeof focusOrigin): void {
  focusOrigin = controlRef;
}

export function getFocusOrigin(): typeof focusOrigin {
  return focusOrigin;
}
