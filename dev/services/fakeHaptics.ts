import type {
  HapticEffect,
  Haptics,
} from "../../apps/app/lib/platform/haptics";
import type { Fake } from "./fake";

export interface HapticControls {
  getPlayedEffects(): HapticEffect[];
}

export function createFakeHaptics(): Fake<Haptics, HapticControls> {
  const playedEffects: HapticEffect[] = [];
  return {
    service: { playEffect: (effect) => void playedEffects.push(effect) },
    controls: { getPlayedEffects: () => [...playedEffects] },
  };
}
