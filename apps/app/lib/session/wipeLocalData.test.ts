import {
  setUpTestSession,
  SIGN_IN_OPTIONS,
  waitUntil,
} from "../../test/testSession";

const CONFIRMATION_ROUTE = "POST /devices/{id}/wipe-confirmation";
const harness = setUpTestSession();

type App = Awaited<ReturnType<typeof harness.launchSignedIn>>;

async function pickFile({ services, controls }: App) {
  const content = new Uint8Array([1]);
  controls.pickers.queueFiles([{ name: "a.pdf", mimeType: null, content }]);
  const result = await services.pickers.pickFiles();
  if (result.status !== "picked") throw new Error("No file was picked.");
  return result.files[0]!;
}

/** A signed-in device with something in every store and directory. */
async function launchUsedApp() {
  const app = await harness.launchSignedIn();
  const { session, services, controls } = app;
  const scope = app.getScope();
  scope.queryClient.setQueryData(["list"], "Cached post");
  scope.flushCache();
  scope.storage.setItem("drafts/1", "My appeal");
  await services.files.importFile(await pickFile(app), "drafts/1/a.pdf");
  await pickFile(app);
  controls.biometrics.setAvailableKind("face");
  await session.enableBiometrics({ message: "", cancelLabel: "" });
  controls.push.emitNotification({ title: "New post", mailboxName: "Mette" });
  await services.push.setBadgeCount(3);
  return app;
}

function inspectDevice({ controls }: App) {
  return {
    secureStore: controls.secureStorage.getEntries(),
    encryptedStore: controls.cacheStorage.getEncryptedEntries(),
    plainKeys: Object.keys(controls.cacheStorage.getPlainEntries()).sort(),
    files: controls.files.listPaths(),
    hasBiometricKey: controls.biometrics.isBound(),
    notifications: controls.push.getPresentedNotifications(),
    badgeCount: controls.push.getBadgeCount(),
  };
}

const EMPTY_DEVICE = {
  secureStore: {},
  encryptedStore: {},
  plainKeys: ["isInstalled", "signedOutReason"],
  files: [],
  hasBiometricKey: false,
  notifications: [],
  badgeCount: 0,
};

function waitUntilConfirmed({ controls }: App) {
  return waitUntil(
    () => Object.keys(controls.secureStorage.getEntries()).length === 0,
  );
}

describe("a blocked device", () => {
  test("is wiped at launch, without a PIN, and confirms it", async () => {
    const app = await launchUsedApp();
    harness.blockDevice(app.getScope().deviceId);

    const restartedApp = await app.restart();

    expect(inspectDevice(restartedApp)).toEqual(EMPTY_DEVICE);
    expect(harness.countRequests(CONFIRMATION_ROUTE)).toBe(1);
  });

  test("is wiped on resume", async () => {
    const app = await launchUsedApp();
    harness.blockDevice(app.getScope().deviceId);

    app.leaveFor(1000);
    await waitUntilConfirmed(app);

    expect(inspectDevice(app)).toEqual(EMPTY_DEVICE);
  });

  test("is wiped when a request is refused", async () => {
    const app = await launchUsedApp();
    harness.blockDevice(app.getScope().deviceId);

    await expect(app.getScope().api.get("/me")).rejects.toThrow();
    await waitUntilConfirmed(app);

    expect(inspectDevice(app)).toEqual(EMPTY_DEVICE);
  });

  test("is wiped when it gets a network again", async () => {
    const app = await launchUsedApp();
    app.controls.network.setOnline(false);
    harness.blockDevice(app.getScope().deviceId);
    const offlineApp = await app.restart();

    offlineApp.controls.network.setOnline(true);
    await waitUntilConfirmed(offlineApp);

    expect(inspectDevice(offlineApp)).toEqual(EMPTY_DEVICE);
  });

  test("still explains the block after another restart", async () => {
    const app = await harness.launchSignedIn();
    harness.blockDevice(app.getScope().deviceId);

    const { session } = await (await app.restart()).restart();

    expect(session.store.getState().signedOutReason).toBe("device_blocked");
  });

  test("signs in again as a new device", async () => {
    const app = await harness.launchSignedIn();
    const { deviceId } = app.getScope();
    harness.blockDevice(deviceId);
    const { session, getScope } = await app.restart();

    await session.signIn(SIGN_IN_OPTIONS);

    expect(getScope().deviceId).not.toBe(deviceId);
    expect(session.store.getState().signedOutReason).toBeNull();
  });
});

describe("sign-out", () => {
  test("leaves no post, token or key", async () => {
    const app = await launchUsedApp();

    await app.session.signOut();

    expect(inspectDevice(app)).toEqual(EMPTY_DEVICE);
  });

  test("revokes the session on the server", async () => {
    const { session, controls } = await harness.launchSignedIn();
    const { refreshToken, deviceCredentials } =
      controls.secureStorage.getEntries();
    const body = { refreshToken, ...JSON.parse(deviceCredentials!) };

    await session.signOut();

    await expect(
      session.transport.publicApi.post("/auth/refresh", { body }),
    ).rejects.toMatchObject({ code: "session_revoked" });
  });

  test("works offline, and keeps only what the confirmation needs", async () => {
    const app = await launchUsedApp();
    app.controls.network.setOnline(false);

    await app.session.signOut();

    expect(inspectDevice(app)).toEqual({
      ...EMPTY_DEVICE,
      secureStore: { unconfirmedWipes: expect.any(String) },
    });
  });

  test("the next sign-in sends a confirmation that failed", async () => {
    const { session, controls } = await harness.launchSignedIn();
    harness.api.refuseNext(CONFIRMATION_ROUTE, "internal_error");
    await session.signOut();

    await session.signIn(SIGN_IN_OPTIONS);

    expect(harness.countRequests(CONFIRMATION_ROUTE)).toBe(2);
    expect(
      controls.secureStorage.getEntries().unconfirmedWipes,
    ).toBeUndefined();
  });

  test("a late write does not reach the next user", async () => {
    const app = await harness.launchSignedIn();
    const previousScope = app.getScope();
    await app.session.signOut();
    harness.api.state.nextLogin = "minor";
    await app.session.signIn(SIGN_IN_OPTIONS);

    previousScope.storage.setItem("drafts/1", "My appeal");
    previousScope.queryClient.setQueryData(["list"], "Cached post");
    previousScope.flushCache();

    const entries = app.controls.cacheStorage.getEncryptedEntries();
    expect(JSON.stringify(entries)).not.toMatch(/My appeal|Cached post/);
  });
});

describe("an interrupted wipe", () => {
  async function interruptWipe() {
    const app = await launchUsedApp();
    jest.spyOn(app.services.files, "deleteAll").mockRejectedValue(new Error());
    await expect(app.session.signOut()).rejects.toThrow("storage_failed");
    return app;
  }

  test("is not confirmed", async () => {
    const { session } = await interruptWipe();

    await session.launchSession();

    expect(harness.countRequests(CONFIRMATION_ROUTE)).toBe(0);
  });

  test("finishes on the next launch", async () => {
    const app = await interruptWipe();

    expect(inspectDevice(await app.restart())).toEqual(EMPTY_DEVICE);
  });
});

test("unreadable device credentials do not stop the wipe", async () => {
  const { session, services, controls } = await harness.launchSignedIn();
  jest.spyOn(services.secureStorage, "getItem").mockRejectedValue(new Error());

  await expect(session.signOut()).rejects.toThrow("storage_failed");

  expect(controls.secureStorage.getEntries()).toEqual({});
});

test("a reinstall wipes what the keychain kept", async () => {
  const app = await launchUsedApp();
  const { plainStore } = app.services.cacheStorage;
  plainStore.getAllKeys().forEach(plainStore.deleteItem);

  const reinstalledApp = await app.restart();

  expect(reinstalledApp.getStatus()).toBe("signedOut");
  expect(inspectDevice(reinstalledApp)).toEqual(EMPTY_DEVICE);
});
