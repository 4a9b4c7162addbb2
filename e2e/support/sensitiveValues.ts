import { appendFileSync, readFileSync } from "node:fs";

import type { Request } from "@playwright/test";

import { getServerLogPath } from "./settings";

// A file, because each worker is a process of its own.
export function getSensitiveValuesPath(): string {
  return `${getServerLogPath()}.sensitive`;
}

/** Records values that the server's log must never contain. */
export function recordSensitiveValues(
  ...values: (string | null | undefined)[]
): void {
  const lines = values.filter(Boolean).map((value) => `${value}\n`);
  appendFileSync(getSensitiveValuesPath(), lines.join(""));
}

export function recordSensitiveRequestValues(request: Request): void {
  const { searchParams } = new URL(request.url());
  const headers = request.headers();
  const body =
    headers["content-type"] === "application/json"
      ? request.postDataJSON()
      : null;
  recordSensitiveValues(
    searchParams.get("q"),
    searchParams.get("code"),
    headers.authorization?.replace("Bearer ", ""),
    headers["x-device-secret"],
    body?.refreshToken,
    body?.pushToken,
    body?.subject,
  );
}

/** Returns the recorded values that `text` contains, plain or percent-encoded. */
export function findSensitiveValues(text: string): string[] {
  const lines = readFileSync(getSensitiveValuesPath(), "utf8").split("\n");
  return [...new Set(lines)].filter(
    (value) =>
      value !== "" &&
      (text.includes(value) || text.includes(encodeURIComponent(value))),
  );
}
