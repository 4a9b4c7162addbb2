import { parseHttpsUrl } from "./parseHttpsUrl";

test.each([
  "http://example.org",
  "javascript:run()",
  "kuvert://sign-in",
  "/relative",
  "",
])("refuses %j", (text) => {
  expect(parseHttpsUrl(text)).toBeNull();
});

test("gives the real host of a URL whose user name looks like one", () => {
  expect(parseHttpsUrl("https://borger.dk@example.org/").host).toBe(
    "example.org",
  );
});
