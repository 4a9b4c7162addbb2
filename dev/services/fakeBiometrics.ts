import type {
  BiometricKind,
  BiometricOutcome,
  Biometrics,
} from "../../apps/app/lib/platform/biometrics";
import { createSystemState, type DeviceStorage } from "./deviceStorage";
import type { Fake } from "./fake";

interface BiometricsState {
  kind: BiometricKind | null;
  outcome: BiometricOutcome;
  isBound: boolean;
}

export interface BiometricsControls {
  /** The default is null: a device without biometrics. */
  setAvailableKind(kind: BiometricKind | null): void;
  /** How every prompt ends from now on. The default is "success". */
  setOutcome(outcome: BiometricOutcome): void;
  /** The user adds a fingerprint or face in the system settings. */
  changeEnrolment(): void;
  isBound(): boolean;
}

export function createFakeBiometrics(
  storage: DeviceStorage,
): Fake<Biometrics, BiometricsControls> {
  const state = createSystemState<BiometricsState>(storage, "biometrics", {
    kind: null,
    outcome: "success",
    isBound: false,
  });
  return {
    service: {
      getAvailableKind: async () => state.get().kind,
      async enable() {
        const { kind, outcome } = state.get();
        if (!kind) return "failed";
        if (outcome === "success") state.update({ isBound: true });
        return outcome;
      },
      async authenticate() {
        const { kind, isBound, outcome } = state.get();
        return kind && isBound ? outcome : "changed";
      },
      disable: async () => state.update({ isBound: false }),
    },
    controls: {
      setAvailableKind: (kind) => state.update({ kind }),
      setOutcome: (outcome) => state.update({ outcome }),
      changeEnrolment: () => state.update({ isBound: false }),
      isBound: () => state.get().isBound,
    },
  };
}
