import {
  type ApiServer,
  startApiServer,
} from "../../../dev/api-server/startApiServer";
import { createFakeServices } from "../../../dev/services/createFakeServices";
import type { DeviceStorage } from "../../../dev/services/deviceStorage";
import { createSession } from "../lib/session/session";

export const PIN = "2580";
export const OTHER_PIN = "1379";
export const SIGN_IN_OPTIONS = { method: "current", language: "en" } as const;

export async function waitUntil(condition: () => boolean) {
  const deadline = Date.now() + 10_000;
  while (!condition()) {
    if (Date.now() > deadline) throw new Error(`Timed out on ${condition}.`);
    await new Promise(setImmediate);
  }
}

/** Runs the session without React, against a fresh API stand-in per test. */
export function setUpTestSession() {
  let api: ApiServer;
  let stopSession = () => {};

  beforeEach(async () => {
    api = await startApiServer();
  });
  afterEach(async () => {
    stopSession();
    await api.close();
  });

  async function launchApp(storage?: DeviceStorage) {
    stopSession();
    const device = createFakeServices({ apiUrl: api.url, storage });
    const { appState, clock } = device.controls;
    const session = createSession(device.services);
    stopSession = session.watchLifecycle();
    await session.launchSession();

    return {
      ...device,
      session,
      getStatus: () => session.store.getState().status,
      getScope: () => session.store.getState().scope!,
      restart: () => launchApp(device.storage),
      leaveFor(milliseconds: number) {
        appState.setStatus("background");
        clock.advanceTime(milliseconds);
        appState.setStatus("active");
      },
    };
  }

  async function launchSignedIn() {
    const app = await launchApp();
    app.controls.push.setPermissionStatus("granted");
    await app.session.signIn(SIGN_IN_OPTIONS);
    await app.session.completePinSetup(PIN);
    return app;
  }

  function getRequestBodies(route: string) {
    return api.requests
      .filter((request) => request.route === route)
      .map(({ body }) => body);
  }

  return {
    get api() {
      return api;
    },
    launchApp,
    launchSignedIn,
    getRequestBodies,
    countRequests: (route: string) => getRequestBodies(route).length,
    blockDevice(deviceId: string) {
      api.state.devices.find(({ id }) => id === deviceId)!.blocked = true;
    },
  };
}
