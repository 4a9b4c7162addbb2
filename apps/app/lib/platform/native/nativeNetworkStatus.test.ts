import NetInfo from "@react-native-community/netinfo";

import { createNativeNetworkStatus } from "./nativeNetworkStatus";

let mockEmitState: (state: { isConnected: boolean | null }) => void;
jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: (listener: typeof mockEmitState) =>
    (mockEmitState = listener),
}));

test("treats an unknown connection as online", () => {
  const network = createNativeNetworkStatus();

  mockEmitState({ isConnected: null });

  expect(network.isOnline()).toBe(true);
});

test("notifies only when the connection is lost or regained", () => {
  const listener = jest.fn();
  createNativeNetworkStatus().subscribe(listener);

  for (const isConnected of [true, false, false, true]) {
    mockEmitState({ isConnected });
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("turns off the reachability requests to a third party", () => {
  createNativeNetworkStatus();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});
