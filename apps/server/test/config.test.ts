import { expect, test } from "vitest";

import { loadConfig } from "../src/config.js";
import { TEST_ENVIRONMENT } from "./support/environment.js";

const environment = {
  ...TEST_ENVIRONMENT,
  DATABASE_URL: "postgres://localhost/kuvert",
};

test.each([
  "DATABASE_URL",
  "ACCESS_TOKEN_KEY",
  "NATIONAL_ID_HMAC_KEY",
  "NATIONAL_ID_ENCRYPTION_KEY",
  "EID_CLIENT_SECRET",
])("has no default for %s", (name) => {
  expect(() => loadConfig({ ...environment, [name]: "" })).toThrow(
    `${name}: is required`,
  );
});

test("refuses a short key", () => {
  expect(() =>
    loadConfig({ ...environment, ACCESS_TOKEN_KEY: "c2hvcnQ=" }),
  ).toThrow("ACCESS_TOKEN_KEY: must be 32 bytes");
});

test("refuses http beyond loopback", () => {
  expect(() =>
    loadConfig({ ...environment, PUBLIC_URL: "http://post.example" }),
  ).toThrow("PUBLIC_URL: must be an https URL");
});

test("listens on loopback by default", () => {
  expect(loadConfig(environment).host).toBe("127.0.0.1");
});
