export type HapticEffect = "selection" | "impact" | "success" | "error";

export interface Haptics {
  /** Never throws: a device without a haptic engine does nothing. */
  playEffect(effect: HapticEffect): void;
}
