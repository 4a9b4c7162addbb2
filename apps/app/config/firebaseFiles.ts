import { existsSync } from "node:fs";
import path from "node:path";

export interface FirebaseFiles {
  ios: string;
  android: string;
}

/** Null unless both files are in `directory`, which defaults to apps/app. */
export function findFirebaseFiles(directory = "."): FirebaseFiles | null {
  const absoluteDirectory = path.resolve(__dirname, "..", directory);
  const files = {
    ios: path.join(absoluteDirectory, "GoogleService-Info.plist"),
    android: path.join(absoluteDirectory, "google-services.json"),
  };
  return Object.values(files).every(existsSync) ? files : null;
}
