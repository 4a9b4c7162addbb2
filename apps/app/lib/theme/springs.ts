import type { WithSpringConfig } from "react-native-reanimated";

/** Reanimated skips these animations when the system requests reduced motion. */
export const springs = {
  gentle: { mass: 1, stiffness: 260, damping: 30, overshootClamping: true },
  snappy: { mass: 1, stiffness: 420, damping: 32 },
} satisfies Record<string, WithSpringConfig>;
