import { PIN, setUpTestSession, waitUntil } from "../../test/testSession";
import { i18n } from "../i18n/i18n";
import { createNotificationManager } from "./notificationManager";

const harness = setUpTestSession();
let stopManager = () => {};

afterEach(async () => {
  stopManager();
  await i18n.changeLanguage("en");
});

async function startManager() {
  const app = await harness.launchSignedIn();
  const manager = createNotificationManager(app.getScope(), app.services);
  stopManager = manager.startRegistration();
  await manager.registerDevice();
  return { ...app, manager };
}

function getRegistrations() {
  return harness.getRequestBodies("POST /devices");
}

async function waitForSecondRegistration() {
  await waitUntil(() => getRegistrations().length === 2);
  return getRegistrations()[1];
}

test("sends the token, language and settings once", async () => {
  const { controls } = await startManager();

  expect(getRegistrations()).toEqual([
    {
      pushToken: controls.push.getToken(),
      language: "en",
      notificationsEnabled: true,
      remindersEnabled: true,
      mutedMailboxIds: [],
    },
  ]);
});

test("sends the token again when it changes", async () => {
  const { controls } = await startManager();

  controls.push.changeToken("new-token");

  expect(await waitForSecondRegistration()).toMatchObject({
    pushToken: "new-token",
  });
});

test("sends a new language", async () => {
  await startManager();

  await i18n.changeLanguage("da");

  expect(await waitForSecondRegistration()).toMatchObject({ language: "da" });
});

test("removes the token when the permission was withdrawn", async () => {
  const { controls, leaveFor } = await startManager();
  controls.push.setPermissionStatus("denied");

  leaveFor(1000);

  expect(await waitForSecondRegistration()).toMatchObject({ pushToken: null });
});

test("sends a change that was made offline on reconnect", async () => {
  const { manager, controls } = await startManager();
  controls.network.setOnline(false);
  manager.updateSettings({ remindersEnabled: false });
  await manager.registerDevice();

  controls.network.setOnline(true);

  expect(await waitForSecondRegistration()).toMatchObject({
    remindersEnabled: false,
  });
});

test("rapid toggles end in the last state", async () => {
  const { manager } = await startManager();
  const releaseResponse = harness.api.holdNextResponse("POST /devices");
  manager.updateSettings({ notificationsEnabled: false });
  await waitForSecondRegistration();

  manager.updateSettings({ notificationsEnabled: true });
  releaseResponse();
  await manager.registerDevice();

  expect(getRegistrations()).toMatchObject(
    [true, false, true].map((value) => ({ notificationsEnabled: value })),
  );
});

test("keeps the server's token when the system gives none", async () => {
  const { manager, services } = await startManager();
  jest.spyOn(services.push, "register").mockRejectedValue(new Error());

  await manager.registerDevice();

  expect(getRegistrations()).toHaveLength(1);
  expect(manager.store.getState().registrationError).toMatchObject({
    code: "push_failed",
  });
});

test("the settings survive a restart", async () => {
  const { manager, restart } = await startManager();
  manager.updateSettings({ remindersEnabled: false });

  const { session, services, getScope } = await restart();
  await session.unlockWithPin(PIN);

  const { store } = createNotificationManager(getScope(), services);
  expect(store.getState().settings.remindersEnabled).toBe(false);
});
