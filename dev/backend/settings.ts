import path from "node:path";

import {
  type EidClient,
  getEidEnvironment,
} from "../eid-provider/brokerProfile";
import { SIGN_IN_COMPLETE_PATH } from "../services/browser/openSignInPopup";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

export const APP_REDIRECT_URI = "kuvert://sign-in";

// Kuvert uses no hosted Expo service, so the CLI needs no internet access.
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export interface BackendSettings {
  databaseUrl: string;
  ports: {
    server: number;
    eidProvider: number;
    pushGateway: number;
    preview: number;
  };
}

export const DEV_SETTINGS: BackendSettings = {
  databaseUrl:
    process.env.DATABASE_URL ??
    "postgres://postgres:postgres@localhost:5432/kuvert_dev",
  ports: { server: 4000, eidProvider: 4010, pushGateway: 4020, preview: 8082 },
};

export function getLocalUrl(port: number): string {
  return `http://localhost:${port}`;
}

export const DEV_SERVER_URL = getLocalUrl(DEV_SETTINGS.ports.server);

export function getEidClient({ ports }: BackendSettings): EidClient {
  return {
    id: "kuvert",
    secret: "dev-client-secret",
    redirectUri: `${getLocalUrl(ports.server)}/auth/callback`,
  };
}

// The keys are constant, because stored national IDs depend on them.
function createDevKey(pattern: string): string {
  return Buffer.alloc(32, pattern).toString("base64");
}

/** Returns the environment for the server, its CLI and the seed. */
export function getServerEnvironment(
  settings: BackendSettings,
): NodeJS.ProcessEnv {
  const { databaseUrl, ports } = settings;
  const previewRedirectUri = getLocalUrl(ports.preview) + SIGN_IN_COMPLETE_PATH;
  return {
    ...process.env,
    ...getEidEnvironment(
      getLocalUrl(ports.eidProvider),
      getEidClient(settings),
    ),
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    PORT: String(ports.server),
    PUBLIC_URL: getLocalUrl(ports.server),
    ACCESS_TOKEN_KEY: createDevKey("dev-access-token"),
    NATIONAL_ID_HMAC_KEY: createDevKey("dev-hmac"),
    NATIONAL_ID_ENCRYPTION_KEY: createDevKey("dev-encryption"),
    APP_REDIRECT_URIS: `${APP_REDIRECT_URI},${previewRedirectUri}`,
    PUSH_GATEWAY_URL: getLocalUrl(ports.pushGateway),
    PUSH_IOS_TOPIC: "dk.kuvert.app.dev",
    SUPPORT_PHONE: "+45 70 00 00 00",
  };
}
