import {
  PIN,
  setUpTestSession,
  SIGN_IN_OPTIONS,
  waitUntil,
} from "../../test/testSession";
import { isTransientError } from "../errors/AppError";

const CONFIRMATION_ROUTE = "POST /devices/{id}/wipe-confirmation";
const harness = setUpTestSession();

describe("with a full disk", () => {
  async function launchWithUnsavedPost() {
    const app = await harness.launchSignedIn();
    const { queryClient, storage } = app.getScope();
    queryClient.setQueryData(["list"], "Post");
    jest.spyOn(storage, "setItem").mockImplementation(() => {
      throw new Error("Failed to set value");
    });
    return app;
  }

  test("the app still locks, and keeps the post in memory", async () => {
    const app = await launchWithUnsavedPost();

    app.leaveFor(5 * 60_000);

    expect(app.getStatus()).toBe("locked");
    expect(app.getScope().queryClient.getQueryData(["list"])).toBe("Post");
  });

  test("a sign-out still deletes the tokens", async () => {
    const { session, controls } = await launchWithUnsavedPost();

    await session.signOut();

    expect(controls.secureStorage.getEntries()).toEqual({});
  });
});

// iOS makes the keychain unavailable while the device is locked.
describe("with an unavailable keychain", () => {
  const KEYCHAIN_ERROR = new Error("User interaction is not allowed.");

  test("a failed renewal is transient, so a queued change is kept", async () => {
    const app = await (await harness.launchSignedIn()).restart();
    await app.session.unlockWithPin(PIN);
    jest
      .spyOn(app.services.secureStorage, "getItem")
      .mockRejectedValueOnce(KEYCHAIN_ERROR);

    const error = await app
      .getScope()
      .api.get("/me")
      .catch((reason) => reason);

    expect(isTransientError(error)).toBe(true);
  });

  async function failSignOut() {
    const app = await harness.launchSignedIn();
    const deleteItem = jest
      .spyOn(app.services.secureStorage, "deleteItem")
      .mockRejectedValue(KEYCHAIN_ERROR);
    await expect(app.session.signOut()).rejects.toThrow("storage_failed");
    deleteItem.mockRestore();
    return app;
  }

  test("a failed wipe does not revoke the next session", async () => {
    const { session, getScope } = await failSignOut();

    await session.signIn(SIGN_IN_OPTIONS);
    await session.completePinSetup(PIN);

    await waitUntil(() => harness.countRequests(CONFIRMATION_ROUTE) === 1);
    await expect(getScope().api.get("/me")).resolves.toHaveProperty("id");
  });

  test("a failed wipe finishes on the next resume", async () => {
    const app = await failSignOut();

    app.leaveFor(1000);

    const { getEntries } = app.controls.secureStorage;
    await waitUntil(() => Object.keys(getEntries()).length === 0);
    expect(harness.api.state.refreshTokens.size).toBe(0);
  });
});
