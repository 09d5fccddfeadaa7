import { tones } from '../../src/components/ui/tones';
import { colors, mapColors } from '../../src/theme';

// The thresholds and formulas of WCAG 2.2, level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('calculates the reference contrast of #767676 on white', () => {
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

it.each([
  ['textPrimary', 'surface'],
  ['textPrimary', 'surfaceMuted'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'accentSurface'],
  ['textMuted', 'surface'],
  ['textDisabled', 'border'],
  ['accent', 'surface'],
  ['accent', 'surfaceMuted'],
  ['danger', 'surface'],
  ['danger', 'surfaceMuted'],
  ['success', 'surface'],
  ['success', 'surfaceMuted'],
  ['textInverse', 'surfaceInverse'],
  ['textInverse', 'accent'],
  ['textInverse', 'danger'],
  ['textInverse', 'dangerStrong'],
  ['textInverse', 'success'],
  ['textInverseMuted', 'surfaceInverse'],
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
])('%s text on %s meets AA', (foreground, background) => {
  const contrast = calculateContrast(colors[foreground], colors[background]);

  expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it('a map label on land meets AA', () => {
  const contrast = calculateContrast(mapColors.label, mapColors.land);

  expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it('the border of a field on surface meets AA', () => {
  const contrast = calculateContrast(colors.borderInput, colors.surface);

  expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
});
