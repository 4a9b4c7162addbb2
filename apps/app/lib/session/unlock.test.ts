import { OTHER_PIN, PIN, setUpTestSession } from "../../test/testSession";

const FIVE_MINUTES_MS = 5 * 60_000;
const PROMPT = { message: "Unlock", cancelLabel: "Cancel" };
const harness = setUpTestSession();

async function launchLockedApp() {
  return (await harness.launchSignedIn()).restart();
}

describe("locking", () => {
  test("a cold start reads neither refresh token nor cache key", async () => {
    const { controls, getStatus } = await launchLockedApp();

    expect(getStatus()).toBe("locked");
    expect(controls.secureStorage.getReadKeys()).not.toContain("refreshToken");
    expect(controls.secureStorage.getReadKeys()).not.toContain("cacheKey");
  });

  test.each([
    [FIVE_MINUTES_MS - 5000, "unlocked"],
    [FIVE_MINUTES_MS, "locked"],
  ])("after %i ms in the background the app is %s", async (ms, expected) => {
    const app = await harness.launchSignedIn();

    app.leaveFor(ms);

    expect(app.getStatus()).toBe(expected);
  });

  test("time in the foreground does not count", async () => {
    const app = await harness.launchSignedIn();
    app.leaveFor(1000);
    app.controls.clock.advanceTime(FIVE_MINUTES_MS);

    app.leaveFor(1000);

    expect(app.getStatus()).toBe("unlocked");
  });

  test("locks when the clock was set back in the background", async () => {
    const { controls, getStatus } = await harness.launchSignedIn();

    controls.appState.setStatus("background");
    controls.clock.setWallTime(Date.now() - 3_600_000);
    controls.appState.setStatus("active");

    expect(getStatus()).toBe("locked");
  });

  test("a request and its renewal wait for the unlock", async () => {
    const app = await harness.launchSignedIn();
    app.leaveFor(20 * 60_000);

    const response = app.getScope().api.get("/me");
    await app.session.unlockWithPin(OTHER_PIN);
    const keysReadWhileLocked = app.controls.secureStorage.getReadKeys();
    await app.session.unlockWithPin(PIN);

    expect(keysReadWhileLocked).not.toContain("refreshToken");
    await expect(response).resolves.toMatchObject({ name: "Mette Holm" });
  });
});

describe("the PIN", () => {
  test("unlocks without a network", async () => {
    const app = await harness.launchSignedIn();
    app.controls.network.setOnline(false);
    const { session, getStatus } = await app.restart();

    await session.unlockWithPin(PIN);

    expect(getStatus()).toBe("unlocked");
  });

  test("is stored as a verifier with a new salt each time", async () => {
    const { session, controls } = await harness.launchSignedIn();
    const getVerifier = () => controls.secureStorage.getEntries().pinVerifier;
    const firstVerifier = getVerifier();

    await session.changePin(PIN);

    expect(getVerifier()).toMatch(/^[\da-f-]{36}:[\da-f]{64}$/);
    expect(getVerifier()?.slice(-64)).not.toBe(firstVerifier?.slice(-64));
  });

  test("4 wrong PINs, a restart and 1 more clear the session", async () => {
    const app = await launchLockedApp();
    for (let count = 0; count < 4; count += 1) {
      await app.session.unlockWithPin(OTHER_PIN);
    }
    const { session, controls } = await app.restart();

    await session.unlockWithPin(OTHER_PIN);

    expect(session.store.getState()).toMatchObject({
      status: "signedOut",
      signedOutReason: "pin_attempts_exceeded",
    });
    expect(controls.cacheStorage.getEncryptedEntries()).toEqual({});
  });

  test("the right PIN at the fifth attempt resets the count", async () => {
    const { session } = await launchLockedApp();
    for (let count = 0; count < 4; count += 1) {
      await session.unlockWithPin(OTHER_PIN);
    }

    await session.unlockWithPin(PIN);

    expect(await session.checkPin(OTHER_PIN)).toEqual({
      outcome: "wrong",
      remainingAttemptCount: 4,
    });
  });

  test("an attempt counts even if the check never finishes", async () => {
    const app = await launchLockedApp();
    jest.spyOn(app.services.crypto, "computeSha256").mockRejectedValue(null);
    await expect(app.session.unlockWithPin(OTHER_PIN)).rejects.toThrow();

    const { session } = await app.restart();

    expect(await session.unlockWithPin(OTHER_PIN)).toMatchObject({
      remainingAttemptCount: 3,
    });
  });

  test("concurrent attempts all count", async () => {
    const { session, getStatus } = await launchLockedApp();
    const pins = [...Array(5).fill(OTHER_PIN), PIN];

    await Promise.all(pins.map(session.unlockWithPin));

    expect(getStatus()).toBe("signedOut");
  });

  test("wrong attempts while changing it count too", async () => {
    const { session, getStatus } = await harness.launchSignedIn();

    await Promise.all(Array(5).fill(OTHER_PIN).map(session.checkPin));

    expect(getStatus()).toBe("signedOut");
  });
});

describe("biometrics", () => {
  async function launchWithBiometrics() {
    const app = await harness.launchSignedIn();
    app.controls.biometrics.setAvailableKind("fingerprint");
    await app.session.enableBiometrics(PROMPT);
    return app.restart();
  }

  test.each([
    ["success", "unlocked"],
    ["cancelled", "locked"],
    ["failed", "locked"],
  ] as const)("the outcome %s leaves the app %s", async (outcome, expected) => {
    const { session, controls, getStatus } = await launchWithBiometrics();
    controls.biometrics.setOutcome(outcome);

    await session.unlockWithBiometrics(PROMPT);

    expect(getStatus()).toBe(expected);
  });

  test("a changed enrolment leaves only the PIN", async () => {
    const { session, controls } = await launchWithBiometrics();
    controls.biometrics.changeEnrolment();

    await session.unlockWithBiometrics(PROMPT);

    expect(session.store.getState()).toMatchObject({
      status: "locked",
      isBiometricsEnabled: false,
    });
  });
});
