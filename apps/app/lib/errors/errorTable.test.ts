import { readFileSync } from "node:fs";
import { join } from "node:path";

import { AppError } from "./AppError";
import { describeError } from "./describeError";
import { ERROR_TABLE } from "./errorTable";
import { reportError } from "./reportError";

const NEXT_STEP_LABELS = {
  retry: "Try again",
  signIn: "Sign in again",
  contactSupport: "Contact support",
};

function readDocumentedErrors() {
  const path = join(__dirname, "../../../../docs/error-codes.md");
  return readFileSync(path, "utf8")
    .split("\n")
    .filter((line) => /^\| [A-Z]+-\d+ /.test(line))
    .map((line) => line.split("|").map((cell) => cell.trim()))
    .map(([, supportCode, code, , nextStep]) => [supportCode, code, nextStep]);
}

test("docs/error-codes.md lists every error with its next step", () => {
  const expectedRows = Object.entries(ERROR_TABLE).map(([code, entry]) => [
    entry.supportCode,
    `\`${code}\``,
    NEXT_STEP_LABELS[entry.nextStep],
  ]);

  expect(readDocumentedErrors()).toEqual(expectedRows);
});

test("gives each error its own support code", () => {
  const supportCodes = Object.values(ERROR_TABLE).map(
    ({ supportCode }) => supportCode,
  );

  expect(new Set(supportCodes).size).toBe(supportCodes.length);
});

test("describes an error with a sentence, a code and a next step", () => {
  expect(describeError(new AppError("no_connection"))).toMatchObject({
    title: "No connection",
    supportCode: "NET-01",
    nextStep: "retry",
  });
});

test("never shows the message of an unknown error", () => {
  const description = describeError(new Error("Afgørelse 2211771212"));

  expect(description.supportCode).toBe("APP-01");
  expect(JSON.stringify(description)).not.toContain("2211771212");
});

test("reports a defect under its support code", () => {
  const recordError = jest.fn();
  const cause = new TypeError();

  reportError({ recordError }, new AppError("storage_failed", { cause }));

  expect(recordError).toHaveBeenCalledWith("DEVICE-03", cause);
});

test("does not report a bad connection", () => {
  const recordError = jest.fn();

  reportError({ recordError }, new AppError("no_connection"));

  expect(recordError).not.toHaveBeenCalled();
});
