import { createFormatter } from "./formatter";

const timeZone = "Europe/Copenhagen";
const english = createFormatter({ language: "en", timeZone });
const danish = createFormatter({ language: "da", timeZone });
const NOW = "2027-01-10T09:41:00+01:00";

describe("list dates", () => {
  test.each([
    ["2027-01-10T00:05:00+01:00", "00:05"],
    ["2027-01-09T23:59:00+01:00", "9 Jan"],
    ["2026-01-10T08:12:00+01:00", "10 Jan"],
  ])("shows %s in a row as %s", (date, expected) => {
    expect(english.formatRowDate(date, NOW)).toBe(expected);
  });

  test.each([
    ["2027-01-11T00:01:00+01:00", "Today"],
    ["2027-01-10T00:00:00+01:00", "Today"],
    ["2027-01-09T00:00:00+01:00", "Yesterday"],
    ["2027-01-08T23:59:00+01:00", "Earlier this month"],
    ["2026-12-18T12:00:00+01:00", "December 2026"],
    ["2026-01-05T12:00:00+01:00", "January 2026"],
  ])("groups %s under %s", (date, expected) => {
    expect(english.formatDateGroup(date, NOW)).toBe(expected);
  });

  test("finds yesterday after a 23-hour day", () => {
    expect(
      english.formatDateGroup(
        "2027-03-28T12:00:00+02:00",
        "2027-03-29T00:30:00+02:00",
      ),
    ).toBe("Yesterday");
  });

  test("capitalises a Danish month as a group title", () => {
    expect(danish.formatDateGroup("2026-12-18T12:00:00Z", NOW)).toBe(
      "December 2026",
    );
  });
});

test("writes a full date and time in each language", () => {
  expect(english.formatDateTime(NOW)).toBe("10 Jan 2027, 09:41");
  expect(danish.formatDateTime(NOW)).toBe("10. jan. 2027 kl.\u00a009.41");
});

describe("deadlines and appointments", () => {
  const START = "2027-01-26T09:30:00Z";

  test.each([
    ["Europe/Copenhagen", "26 Jan, 10:30"],
    ["Europe/Berlin", "26 Jan, 10:30"],
    ["Pacific/Honolulu", "26 Jan, 10:30 Danish time"],
  ])("on a device in %s reads %s", (deviceTimeZone, expected) => {
    const formatter = createFormatter({
      language: "en",
      timeZone: deviceTimeZone,
    });

    expect(formatter.formatDanishDateTime(START, "dayMonth")).toBe(expected);
  });

  test.each([
    ["2027-01-26T10:15:00Z", "Tuesday, 10:30–11:15"],
    ["2027-01-27T10:15:00Z", "Tuesday, 10:30–27 Jan, 11:15"],
  ])("ending at %s reads %s", (end, expected) => {
    expect(english.formatDanishDateTime(START, "weekday", end)).toBe(expected);
  });
});

describe("file sizes", () => {
  test.each([
    [1, "1 kB"],
    [214 * 1024, "214 kB"],
    [1_048_575, "1 MB"],
    [10 * 1_048_576, "10 MB"],
    [10 * 1_048_576 + 1, "10.1 MB"],
  ])("shows %d bytes as %s", (byteCount, expected) => {
    expect(english.formatFileSize(byteCount)).toBe(expected);
  });

  test("uses a decimal comma in Danish", () => {
    expect(danish.formatFileSize(1.5 * 1_048_576)).toBe("1,5 MB");
  });
});
