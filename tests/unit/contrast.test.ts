import {
  ACTIVITY_COLORS,
  AREA_COLORS,
  BUTTON_COLORS,
  COLORS,
  toTint,
} from '../../src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const SURFACES = ['background', 'sheet', 'surface', 'surfaceMuted'];

function combinePairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...combinePairs(['textPrimary', 'textSecondary', 'primary', 'danger'], SURFACES),
  ...combinePairs(['textPrimary', 'textSecondary', 'danger'], ['dangerSurface']),
  ...combinePairs(['onHero', 'onHeroSecondary'], ['heroStart', 'heroEnd']),
  ...combinePairs(['onInverseSurface', 'inverseAccent'], ['inverseSurface']),
  ...[...Object.values(BUTTON_COLORS), ...Object.values(ACTIVITY_COLORS)]
    .filter(({ background }) => background)
    .map(({ text, background }) => [text, background]),
];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

function computeLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. A translucent `background` is composited over `base`. */
function computeContrast(foreground, background, base = background) {
  const [red, green, blue, alpha = 1] = parseChannels(background);
  const composite = [red, green, blue].map(
    (value, index) => value * alpha + parseChannels(base)[index] * (1 - alpha),
  );
  const luminances = [parseChannels(foreground), composite].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const colors = COLORS[scheme];

  test.each(TEXT_PAIRS)('has readable %s on %s', (text, background) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(['background', 'sheet', 'surface'])('has a visible outline on %s', (background) => {
    expect(computeContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });

  describe.each(Object.entries(AREA_COLORS[scheme]))('for %s', (_area, color) => {
    test.each([
      ['on the screen', color, colors.background],
      ['on a card', color, colors.surface],
      ['on its badge', color, toTint(color)],
      ['on its selected chip', colors.onPrimary, color],
    ])('has readable text %s', (_name, text, background) => {
      expect(computeContrast(text, background, colors.surface)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });
  });
});
