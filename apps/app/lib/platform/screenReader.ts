import type { View } from "react-native";

export interface ScreenReader {
  /** Moves the focus of VoiceOver or TalkBack to `view`. */
  moveFocus(view: View): void;
  /** Speaks `message` after what is already being spoken. */
  announceMessage(message: string): void;
}
