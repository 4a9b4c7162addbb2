import * as Notifications from "expo-notifications";

import { createMemoryStorage } from "../../../../../dev/services/deviceStorage";
import { createNativePushService } from "./nativePushService";

const mockLibrary = {
  permission: { granted: false, canAskAgain: true },
  lastResponse: null as object | null,
  emitToken: jest.fn(),
};

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getPermissionsAsync: async () => mockLibrary.permission,
  requestPermissionsAsync: async () => mockLibrary.permission,
  getLastNotificationResponse: () => mockLibrary.lastResponse,
  clearLastNotificationResponse: () => (mockLibrary.lastResponse = null),
  addPushTokenListener: (listener: typeof mockLibrary.emitToken) =>
    (mockLibrary.emitToken = listener),
  async getDevicePushTokenAsync() {
    mockLibrary.emitToken({ data: "token" });
    return { data: "token" };
  },
}));

function createService() {
  return createNativePushService(createMemoryStorage().keyValues);
}

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("maps the permission %j to %s", async (permission, expected) => {
  mockLibrary.permission = permission;

  expect(await createService().getPermissionStatus()).toBe(expected);
});

test("reports a refusal as denied although Android can ask again", async () => {
  mockLibrary.permission = { granted: false, canAskAgain: true };
  const push = createService();

  await push.requestPermission();

  expect(await push.getPermissionStatus()).toBe("denied");
});

test("creates the channel and returns the token", async () => {
  expect(await createService().register("New post")).toBe("token");
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    "post",
    { name: "New post", importance: 6 },
  );
});

test("reports no token change for a repeated registration", async () => {
  const push = createService();
  await push.register("New post");
  const listener = jest.fn();
  push.onTokenChange(listener);

  await push.register("New post");
  mockLibrary.emitToken({ data: "new-token" });

  expect(listener.mock.calls).toEqual([["new-token"]]);
});

test.each([
  ["iOS", { title: "New post", body: "Mette Holm" }],
  // The intent's extras: the server's `data` and FCM's own keys, but no text.
  [
    "Android",
    {
      title: null,
      data: { mailboxName: "Mette Holm", "google.message_id": "0:1" },
    },
  ],
])(
  "delivers the tap that launched the app on %s once",
  (_platform, content) => {
    mockLibrary.lastResponse = { notification: { request: { content } } };
    const push = createService();
    const listener = jest.fn();

    push.onOpen(listener)();
    push.onOpen(listener);

    expect(listener.mock.calls).toEqual([
      [expect.objectContaining({ mailboxName: "Mette Holm" })],
    ]);
  },
);
