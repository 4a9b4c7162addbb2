import type { View } from "react-native";

export interface ScreenReader {
  /** Moves the focus of VoiceOver or TalkBack to `view`. */
  moveFocus(view: View): void;
}
