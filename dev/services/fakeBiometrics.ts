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
      getAvailableKind: async () => state.getState().kind,
      async enableUnlock() {
        const { kind, outcome } = state.getState();
        if (!kind) return "failed";
        if (outcome === "success") state.updateState({ isBound: true });
        return outcome;
      },
      async authenticateUser() {
        const { kind, isBound, outcome } = state.getState();
        return kind && isBound ? outcome : "changed";
      },
      disableUnlock: async () => state.updateState({ isBound: false }),
    },
    controls: {
      setAvailableKind: (kind) => state.updateState({ kind }),
      setOutcome: (outcome) => state.updateState({ outcome }),
      changeEnrolment: () => state.updateState({ isBound: false }),
      isBound: () => state.getState().isBound,
    },
  };
}
