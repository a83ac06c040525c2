import { themes } from './theme';

const MIN_CONTRAST = 4.5;

const surfaces = [
  'page',
  'card',
  'mutedFill',
  'tint',
  'segmentTrack',
  'selectedSegment',
];

/** The fills that each text colour is drawn on. */
const fillsByText = {
  text: surfaces,
  textSecondary: [...surfaces, 'divider'],
  link: surfaces,
  success: surfaces,
  warning: surfaces,
  error: surfaces,
  onTint: ['tint', 'card'],
  onPrimary: ['primary', 'primaryPressed', 'header', 'danger', 'workplace'],
};

/** The relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(text, fill) {
  const luminances = [computeLuminance(text), computeLuminance(fill)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast of #767676 on white is the published 4.54', () => {
  expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.values(themes))(
  'the $scheme theme',
  ({ colors, tones, avatarColors }) => {
    const pairs = [
      ...Object.entries(fillsByText).flatMap(([text, fills]) =>
        fills.map(fill => ({
          name: `${text} on ${fill}`,
          text: colors[text],
          fill: colors[fill],
        })),
      ),
      ...Object.entries(tones).map(([tone, pair]) => ({
        name: `the ${tone} tone`,
        ...pair,
      })),
      ...avatarColors.map((pair, index) => ({
        name: `avatar ${index}`,
        ...pair,
      })),
    ];

    test.each(pairs)('$name has a contrast of 4.5', ({ text, fill }) => {
      expect(computeContrast(text, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  },
);
