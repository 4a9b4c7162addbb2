import { isSignInLink } from "./signInLinks";

test.each([
  "kuvert://sign-in",
  "kuvert://sign-in/",
  "kuvert://sign-in?code=abc&state=def",
  "/sign-in?error=access_denied",
])("recognises %s as a return from sign-in", (url) => {
  expect(isSignInLink(url)).toBe(true);
});

test.each(["kuvert://message/1?from=sign-in", "kuvert://", "/settings"])(
  "leaves %s to the router",
  (url) => {
    expect(isSignInLink(url)).toBe(false);
  },
);
