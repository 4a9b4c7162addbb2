import Constants from "expo-constants";
import { z } from "zod";

import type { AppSettings } from "../appSettings";

const appConfigSchema = z.object({
  version: z.string(),
  scheme: z.string(),
  extra: z.object({ apiUrl: z.string(), hasFirebase: z.boolean() }),
});

interface NativeAppSettings extends AppSettings {
  hasFirebase: boolean;
}

/** Reads what app.config.ts put into the build. */
export function createNativeAppSettings(): NativeAppSettings {
  const { version, scheme, extra } = appConfigSchema.parse(
    Constants.expoConfig,
  );
  return {
    ...extra,
    appVersion: version,
    signInRedirectUri: `${scheme}://sign-in`,
  };
}
