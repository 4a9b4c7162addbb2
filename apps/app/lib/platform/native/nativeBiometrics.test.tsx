import { authenticateAsync } from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

import { createNativeBiometrics } from "./nativeBiometrics";

jest.mock("expo-secure-store", () => ({
  canUseBiometricAuthentication: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock("expo-local-authentication", () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  supportedAuthenticationTypesAsync: async () => [2],
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

const PROMPT = { message: "Unlock Kuvert", cancelLabel: "Cancel" };
const biometrics = createNativeBiometrics();
const secureStore = jest.mocked(SecureStore);

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, "face"],
  [false, null],
])(
  "with strong biometrics enrolled: %s, offers %s",
  async (isEnrolled, expected) => {
    secureStore.canUseBiometricAuthentication.mockReturnValue(isEnrolled);

    expect(await biometrics.getAvailableKind()).toBe(expected);
  },
);

test("binds a marker to the enrolled biometrics", async () => {
  expect(await biometrics.enableUnlock(PROMPT)).toBe("success");
  expect(secureStore.setItemAsync.mock.lastCall?.[2]).toMatchObject({
    requireAuthentication: true,
    keychainService: "biometrics",
  });
});

test("adds a prompt only on iOS, where the write shows none", async () => {
  await biometrics.enableUnlock(PROMPT);

  expect(authenticateAsync).toHaveBeenCalledTimes(
    Platform.OS === "ios" ? 1 : 0,
  );
});

test.each([
  ["enabled", "success"],
  [null, "changed"],
])("maps the marker %s to %s", async (marker, expected) => {
  secureStore.getItemAsync.mockResolvedValue(marker);

  expect(await biometrics.authenticateUser(PROMPT)).toBe(expected);
});

test.each([
  ["User canceled the operation.", "cancelled"],
  [
    "Could not Authenticate the user: User canceled the authentication.",
    "cancelled",
  ],
  ["Could not Authenticate the user: Unknown error (code: 5).", "cancelled"],
  ["Could not Authenticate the user: Lockout.", "failed"],
])("maps the error %j to %s", async (message, expected) => {
  secureStore.getItemAsync.mockRejectedValue(new Error(message));

  expect(await biometrics.authenticateUser(PROMPT)).toBe(expected);
});
