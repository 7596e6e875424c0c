import { darkColors, lightColors, type ColorRole } from '../theme';

function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(first: string, second: string): number {
  const luminances = [first, second].map(
    (color) => computeLuminance(color) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

const REQUIREMENTS: [ColorRole, ColorRole[], number][] = [
  [
    'text',
    [
      'ground',
      'surface',
      'mutedSurface',
      'brandTint',
      'brandMid',
      'accentTint',
    ],
    4.5,
  ],
  ['softText', ['ground', 'surface', 'mutedSurface', 'brandTint'], 4.5],
  ['brand', ['ground', 'surface', 'brandTint', 'accentTint'], 4.5],
  ['onBrand', ['brand', 'danger'], 4.5],
  ['accent', ['surface', 'accentTint'], 4.5],
  ['danger', ['ground', 'surface'], 4.5],
  ['outline', ['ground', 'surface'], 3],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s', (_name, colors) => {
  test.each(REQUIREMENTS)(
    '%s on %j has a contrast of at least %d',
    (foreground, backgrounds, minimum) => {
      expect(
        backgrounds.filter(
          (background) =>
            computeContrast(colors[foreground], colors[background]) < minimum,
        ),
      ).toEqual([]);
    },
  );
});
