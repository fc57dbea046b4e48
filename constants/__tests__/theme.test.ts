import { darkTheme, lightTheme } from '../theme';

const WCAG_AA_CONTRAST = 4.5;

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colorPair) {
  const [darker, lighter] = colorPair.map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('text colors of the %s theme meet WCAG AA', (_name, { colors }) => {
  const textColors = [
    colors.heading,
    colors.text,
    colors.textSecondary,
    colors.primary,
    colors.tone.danger.foreground,
  ];
  const colorPairs = [
    ...[colors.page, colors.card, colors.inset].flatMap((surface) =>
      textColors.map((text) => [text, surface]),
    ),
    ...Object.values(colors.tone).map(({ foreground, background }) => [foreground, background]),
    ...Object.keys(colors.band).map((band) => [colors.onBand[band], colors.band[band]]),
    [colors.onPrimary, colors.primary],
    [colors.onDanger, colors.danger],
    [colors.danger, colors.card],
    [colors.menu.text, colors.menu.background],
    [colors.menu.signOut, colors.menu.background],
  ];
  expect(colorPairs.filter((pair) => computeContrast(pair) < WCAG_AA_CONTRAST)).toEqual([]);
});
