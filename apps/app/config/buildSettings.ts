import { findFirebaseFiles, type FirebaseFiles } from "./firebaseFiles";

const DEVELOPMENT_API_URL = "http://localhost:4000";

export interface BuildSettings {
  isProduction: boolean;
  apiUrl: string;
  firebaseFiles: FirebaseFiles | null;
}

function parseApiUrl(value: string, protocols: string[]): string {
  const url = URL.canParse(value) ? new URL(value) : null;
  if (!url || !protocols.includes(url.protocol)) {
    throw new Error(
      `API_URL must be a URL that starts with ${protocols.join(" or ")}, but is "${value}".`,
    );
  }
  return (url.origin + url.pathname).replace(/\/+$/, "");
}

export function readBuildSettings(
  environment: Record<string, string | undefined>,
): BuildSettings {
  const { APP_VARIANT, API_URL, FIREBASE_DIRECTORY } = environment;
  const firebaseFiles = findFirebaseFiles(FIREBASE_DIRECTORY);

  if (!APP_VARIANT || APP_VARIANT === "development") {
    const apiUrl = parseApiUrl(API_URL || DEVELOPMENT_API_URL, [
      "http:",
      "https:",
    ]);
    return { isProduction: false, apiUrl, firebaseFiles };
  }
  if (APP_VARIANT !== "production") {
    throw new Error(
      `APP_VARIANT must be "development" or "production", but is "${APP_VARIANT}".`,
    );
  }
  const apiUrl = parseApiUrl(API_URL ?? "", ["https:"]);
  if (!firebaseFiles) {
    throw new Error(
      "A production build needs GoogleService-Info.plist and google-services.json in apps/app or in FIREBASE_DIRECTORY.",
    );
  }
  return { isProduction: true, apiUrl, firebaseFiles };
}
