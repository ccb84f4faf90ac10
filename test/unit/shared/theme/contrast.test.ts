import { DARK_THEME, LIGHT_THEME, type Tone } from '../../../../src/shared/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;

function parseColor(color) {
  const [red, green, blue, alpha = 1] = color.match(/\w\w/g).map(hex => parseInt(hex, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** Returns the channels of `layers` drawn in order, the first being opaque. */
function compositeLayers(layers) {
  return layers
    .map(parseColor)
    .reduce(
      (below, { channels, alpha }) =>
        channels.map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
      [0, 0, 0],
    );
}

/** Relative luminance as defined by WCAG 2. */
function computeLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor, ...backgroundLayers) {
  const luminances = [computeLuminance([textColor]), computeLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes a contrast of 21 for black on white', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('%s theme', (_name, { colors, tones, tints }) => {
  const toneNames = Object.keys(tones) as Tone[];

  it.each(toneNames)('keeps %s text legible on every surface', tone => {
    for (const surface of [colors.background, colors.surface, colors.surfaceElevated]) {
      expect(computeContrast(tones[tone], surface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
  });

  it.each(toneNames)('keeps the text of a %s badge or notice legible on its tint', tone => {
    for (const surface of [colors.background, colors.surface]) {
      for (const textColor of [tones[tone], colors.text]) {
        const contrast = computeContrast(textColor, surface, tints[tone]);

        expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      }
    }
  });

  it.each(['text', 'high'])('keeps the label of a button filled with %s legible', fill => {
    expect(computeContrast(colors.background, colors[fill])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
