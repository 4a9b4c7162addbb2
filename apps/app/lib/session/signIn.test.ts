import {
  OTHER_PIN,
  PIN,
  setUpTestSession,
  SIGN_IN_OPTIONS,
} from "../../test/testSession";

const harness = setUpTestSession();

describe("first sign-in", () => {
  test("leads through PIN, biometrics and notifications", async () => {
    const { session, controls, getStatus } = await harness.launchApp();
    controls.biometrics.setAvailableKind("face");
    const statuses = [getStatus()];

    await session.signIn(SIGN_IN_OPTIONS);
    statuses.push(getStatus());
    await session.completePinSetup(PIN);
    statuses.push(getStatus());
    await session.completeSetupStep("biometricSetup");
    statuses.push(getStatus());
    await session.completeSetupStep("notificationSetup");

    expect([...statuses, getStatus()]).toEqual([
      "signedOut",
      "pinSetup",
      "biometricSetup",
      "notificationSetup",
      "unlocked",
    ]);
  });

  test("stays put when the user cancels", async () => {
    const { session, controls, getStatus } = await harness.launchApp();
    controls.signInBrowser.queueResult({ status: "cancelled" });

    await session.signIn(SIGN_IN_OPTIONS);

    expect(getStatus()).toBe("signedOut");
  });

  test.each([
    ["national_id_missing", "national_id_missing"],
    ["state_mismatch", "sign_in_failed"],
  ])("reports the redirect error %s as %s", async (errorCode, code) => {
    const { session, controls } = await harness.launchApp();
    controls.signInBrowser.queueResult({ status: "error", errorCode });

    await expect(session.signIn(SIGN_IN_OPTIONS)).rejects.toMatchObject({
      code,
    });
  });

  test("a restart before the PIN is chosen needs eID again", async () => {
    const app = await harness.launchApp();
    await app.session.signIn(SIGN_IN_OPTIONS);

    expect((await app.restart()).getStatus()).toBe("signedOut");
  });

  test("5 minutes away before the PIN is chosen needs eID again", async () => {
    const app = await harness.launchApp();
    await app.session.signIn(SIGN_IN_OPTIONS);

    app.leaveFor(5 * 60_000);

    expect(app.getStatus()).toBe("signedOut");
  });
});

describe("after a refused renewal", () => {
  async function launchExpiredApp() {
    const app = await harness.launchSignedIn();
    app.getScope().storage.setItem("drafts/1", "My appeal");
    await app.session.expireSession();
    return app;
  }

  test("the same user keeps the PIN and the drafts", async () => {
    const app = await launchExpiredApp();

    await app.session.signIn(SIGN_IN_OPTIONS);

    expect(app.getStatus()).toBe("unlocked");
    expect(app.getScope().storage.getItem("drafts/1")).toBe("My appeal");
    expect(await app.session.checkPin(PIN)).toEqual({ outcome: "correct" });
  });

  test("the same user keeps the device", async () => {
    const app = await harness.launchSignedIn();
    const { deviceId } = app.getScope();
    await app.session.expireSession();

    await app.session.signIn(SIGN_IN_OPTIONS);

    expect(app.getScope().deviceId).toBe(deviceId);
  });

  test("another user gets neither the PIN nor the drafts", async () => {
    const app = await launchExpiredApp();
    harness.api.state.nextLogin = "minor";

    await app.session.signIn(SIGN_IN_OPTIONS);

    expect(app.getStatus()).toBe("pinSetup");
    expect(app.getScope().storage.getItem("drafts/1")).toBeNull();
  });
});

describe("Forgot your PIN?", () => {
  async function launchLockedApp() {
    const app = await harness.launchSignedIn();
    app.getScope().storage.setItem("drafts/1", "My appeal");
    return app.restart();
  }

  test("ends in a new PIN and keeps the drafts", async () => {
    const { session, getScope } = await launchLockedApp();

    await session.signIn(SIGN_IN_OPTIONS);
    await session.completePinSetup(OTHER_PIN);

    expect(await session.checkPin(PIN)).toMatchObject({ outcome: "wrong" });
    expect(await session.checkPin(OTHER_PIN)).toEqual({ outcome: "correct" });
    expect(getScope().storage.getItem("drafts/1")).toBe("My appeal");
  });

  test("stays locked when the user cancels", async () => {
    const { session, controls, getStatus } = await launchLockedApp();
    controls.signInBrowser.queueResult({ status: "cancelled" });

    await session.signIn(SIGN_IN_OPTIONS);

    expect(getStatus()).toBe("locked");
  });

  test("someone else's eID does not open the owner's data", async () => {
    const { session, getScope } = await launchLockedApp();
    harness.api.state.nextLogin = "minor";

    await session.signIn(SIGN_IN_OPTIONS);

    expect(getScope().storage.getItem("drafts/1")).toBeNull();
  });
});
