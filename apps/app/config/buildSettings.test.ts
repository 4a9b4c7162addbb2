import { readBuildSettings } from "./buildSettings";

const PRODUCTION = { APP_VARIANT: "production", FIREBASE_DIRECTORY: "config" };

test("defaults to a development build for the local server", () => {
  expect(readBuildSettings({})).toMatchObject({
    isProduction: false,
    apiUrl: "http://localhost:4000",
  });
});

test("drops white space and a trailing slash from API_URL", () => {
  const { apiUrl } = readBuildSettings({
    API_URL: " https://post.example/api/ ",
  });

  expect(apiUrl).toBe("https://post.example/api");
});

test.each([undefined, "", "http://post.example", "post.example"])(
  "refuses a production build with API_URL %j",
  (API_URL) => {
    expect(() => readBuildSettings({ ...PRODUCTION, API_URL })).toThrow(
      "API_URL must be a URL that starts with https:",
    );
  },
);

test("refuses a production build without the Firebase files", () => {
  expect(() =>
    readBuildSettings({ ...PRODUCTION, API_URL: "https://post.example" }),
  ).toThrow("GoogleService-Info.plist");
});

test("refuses an unknown variant", () => {
  expect(() => readBuildSettings({ APP_VARIANT: "prod" })).toThrow(
    "APP_VARIANT",
  );
});
