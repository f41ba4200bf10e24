import {darkColors, lightColors} from '../src/theme';

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceVariant'].flatMap(background => [
    ['text', background],
    ['textSecondary', background],
    ['dangerText', background],
  ]),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['accentText', 'accentBackground'],
  ['dangerText', 'dangerBackground'],
  ['successText', 'successBackground'],
  ['white', 'liveBackground'],
  ['white', 'toast'],
  ['accent', 'toast'],
  ['headerTextSecondary', 'header'],
  ['headerTextSecondary', 'headerControl'],
];

// The relative luminance of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)(
    'has a contrast of 4.5 for %s on %s',
    (text, background) => {
      expect(
        getContrastRatio(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
