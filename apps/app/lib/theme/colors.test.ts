import { type ColorName, darkColors, lightColors } from "./colors";
import { tones } from "./tones";

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const offset = 1 + 2 * index;
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    const linear =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS: { foreground: ColorName; tint: ColorName }[] = [
  ...Object.values(tones),
  { foreground: "textSecondary", tint: "canvasBottom" },
  { foreground: "textSecondary", tint: "primaryTint" },
  { foreground: "onPrimary", tint: "primary" },
  { foreground: "onPrimary", tint: "danger" },
  { foreground: "onPrimary", tint: "flag" },
  { foreground: "inverseTextSecondary", tint: "inverseSurface" },
];

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s colours", (_scheme, colors) => {
  test.each(TEXT_PAIRS)(
    "$foreground on $tint meets WCAG AA",
    ({ foreground, tint }) => {
      expect(
        getContrast(colors[foreground], colors[tint]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test("an input's outline meets WCAG AA", () => {
    expect(getContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(
      3,
    );
  });
});
