import { fitsFewRows, getLayoutSize, isNarrow } from "./windowClasses";

test.each([
  [767, 1024, "phone"],
  [768, 1024, "twoPane"],
  [1023, 768, "twoPane"],
  [1024, 768, "threePane"],
  [932, 430, "phone"],
])(
  "a window of %i by %i points has the %s layout",
  (width, height, expected) => {
    expect(getLayoutSize({ width, height, fontScale: 1 })).toBe(expected);
  },
);

test("large text replaces the sidebar with the tab bar", () => {
  expect(getLayoutSize({ width: 1180, height: 820, fontScale: 2 })).toBe(
    "twoPane",
  );
});

test.each([
  [320, 1, true],
  [390, 1, false],
  [360, 1.25, false],
  [360, 1.3, true],
  [1180, 1, false],
  [1180, 2, true],
])(
  "at %i points and a text scale of %f, isNarrow is %s",
  (width, fontScale, expected) => {
    expect(isNarrow({ width, height: 820, fontScale })).toBe(expected);
  },
);

test.each([
  [390, 844, 1, false],
  [375, 667, 1, false],
  [360, 740, 1.25, true],
  [844, 390, 1, true],
])(
  "at %i by %i points and a text scale of %f, fitsFewRows is %s",
  (width, height, fontScale, expected) => {
    expect(fitsFewRows({ width, height, fontScale })).toBe(expected);
  },
);
