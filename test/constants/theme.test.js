import { createTheme, LEVEL_TONES } from "../../src/constants/theme";

// WCAG 2.2 level AA, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9a-f]{2}/gi).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTonePairs(groupName, tones) {
  return Object.entries(tones).map(([name, { text, fill }]) => [
    `${groupName} ${name}`,
    text,
    fill,
  ]);
}

it("computes the published contrast of #767676 on white", () => {
  expect(getContrast("#767676", "#ffffff")).toBeCloseTo(4.54, 2);
});

describe.each([
  ["light", false],
  ["dark", true],
])("the %s theme", (themeName, isDark) => {
  const { colors, tones, pointTones, acuityColors } = createTheme({ isDark, isRightToLeft: false });

  function listSurfacePairs(colorNames) {
    return colorNames.flatMap((colorName) =>
      ["background", "surface"].map((surfaceName) => [
        `${colorName} on ${surfaceName}`,
        colors[colorName],
        colors[surfaceName],
      ]),
    );
  }

  it.each([
    ...listSurfacePairs(["text", "secondaryText", "primary", "error"]),
    ["onPrimary on primary", colors.onPrimary, colors.primary],
    ["onHeader on header", colors.onHeader, colors.header],
    ["text on the info fill", colors.text, tones.info.fill],
    ["secondaryText on the info fill", colors.secondaryText, tones.info.fill],
    ...listTonePairs("tone", tones),
    ...listTonePairs("points", pointTones),
    ...listTonePairs("level", LEVEL_TONES),
  ])("has text contrast for %s", (pairName, foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each([
    ...listSurfacePairs(["outline"]),
    ...Object.entries(acuityColors).map(([name, color]) => [
      `acuity ${name}`,
      color,
      colors.surface,
    ]),
  ])("has graphic contrast for %s", (pairName, foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
