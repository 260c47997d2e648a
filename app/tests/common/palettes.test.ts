import { darkPalette, lightPalette } from "@/common/theme/palettes";

const MINIMUM_CONTRAST = 4.5;

/** WCAG 2 relative luminance of `#rrggbb`. */
function getLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors: string[]) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ["light", lightPalette],
  ["dark", darkPalette],
])("every text color of the %s palette is readable", (_name, palette) => {
  const tones = Object.values(palette.tones);
  const textColors = [
    palette.text,
    palette.mutedText,
    palette.primary,
    ...tones.map(({ text }) => text),
  ];
  const pairs = [
    [palette.onPrimary, palette.primary],
    ...tones.map(({ text, container }) => [text, container]),
    ...tones.map(({ text }) => [palette.onTone, text]),
    ...[palette.background, palette.surface, palette.inset].flatMap((surface) =>
      textColors.map((text) => [text, surface]),
    ),
  ];

  expect(pairs.filter((pair) => getContrast(pair) < MINIMUM_CONTRAST)).toEqual(
    [],
  );
});
