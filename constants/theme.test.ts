import { darkColors, lightColors, tones } from './theme';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_TOKENS = ['onSurface', 'onSurfaceVariant', 'onSurfaceSubtle', 'accent', 'error'];
const SURFACE_TOKENS = ['background', 'surface', 'surfaceVariant'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => SURFACE_TOKENS.map((surface) => [text, surface])),
  ...Object.values(tones).map(({ foreground, container }) => [foreground, container]),
  ...['primary', 'positiveFill', 'negativeFill', 'neutralFill'].map((fill) => ['onPrimary', fill]),
  ['onPrimarySubtle', 'primary'],
];

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text meets the WCAG AA contrast ratio in the %s theme', (_name, colors) => {
  const failingPairs = TOKEN_PAIRS.filter(
    (pair) => getContrastRatio(pair.map((token) => colors[token])) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
