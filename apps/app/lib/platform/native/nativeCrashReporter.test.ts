import { recordError } from "@react-native-firebase/crashlytics";

import { createNativeCrashReporter } from "./nativeCrashReporter";

const mockCrashlyticsHandler = jest.fn();
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => (mockGlobalHandler = mockCrashlyticsHandler),
  recordError: jest.fn(),
}));

const FRAME = "    at openMessage (address at index.android.bundle:1:2048)";
const defaultHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();
let mockGlobalHandler: (error: unknown, isFatal: boolean) => void;

function createHermesError(message: string) {
  return Object.assign(new Error(message), {
    stack: `Error: ${message}\n${FRAME}`,
    nationalId: "2211771212",
  });
}

function getReportedError() {
  return jest.mocked(recordError).mock.calls[0]![1];
}

beforeEach(() => {
  jest.clearAllMocks();
  mockGlobalHandler = defaultHandler;
  Object.assign(globalThis, {
    __DEV__: false,
    HermesInternal: { enablePromiseRejectionTracker },
    ErrorUtils: {
      getGlobalHandler: () => mockGlobalHandler,
      setGlobalHandler: (handler: typeof mockGlobalHandler) =>
        (mockGlobalHandler = handler),
    },
  });
});

test.each([
  ["a subject", "Cannot open Afgørelse om førtidspension"],
  ["a national ID", "No mailbox for 2211771212"],
  ["a line that resembles a frame", "Failed:\n    at Mette (2211771212:1:1)"],
])("reports only the code and frames of an error with %s", (_name, message) => {
  createNativeCrashReporter().recordError("APP-01", createHermesError(message));

  const error = getReportedError();
  expect({ ...error, message: error.message, stack: error.stack }).toEqual({
    message: "APP-01",
    stack: `Error: APP-01\n${FRAME}`,
  });
});

test("reports nothing of a thrown string", () => {
  createNativeCrashReporter().recordError("APP-01", "2211771212");

  expect(getReportedError().stack).not.toContain("2211771212");
});

test("redacts an uncaught error and bypasses Crashlytics' own handler", () => {
  createNativeCrashReporter();

  mockGlobalHandler(createHermesError("2211771212"), true);

  expect(getReportedError().stack).toBe(`Error: uncaught_error\n${FRAME}`);
  expect(mockCrashlyticsHandler).not.toHaveBeenCalled();
});

test("passes the redacted error on to the native crash", () => {
  createNativeCrashReporter();

  mockGlobalHandler(createHermesError("2211771212"), true);

  expect(defaultHandler).toHaveBeenCalledWith(
    new Error("uncaught_error"),
    true,
  );
});

test("redacts an unhandled rejection", () => {
  createNativeCrashReporter();
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, createHermesError("2211771212"));

  expect(getReportedError().stack).toBe(`Error: unhandled_rejection\n${FRAME}`);
});

test("leaves rejections to React Native's tracker in a debug build", () => {
  Object.assign(globalThis, { __DEV__: true });

  createNativeCrashReporter();

  expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
});
