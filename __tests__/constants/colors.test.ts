import { type ColorName, DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';

type ColorPairs = [foreground: ColorName, backgrounds: ColorName[]][];

const ROW_BACKGROUNDS: ColorName[] = [
  'background',
  'surface',
  'accentBackground',
  'overdueBackground',
  'dueTodayBackground',
];

const TEXT_PAIRS: ColorPairs = [
  ['text', ROW_BACKGROUNDS],
  ['secondaryText', ROW_BACKGROUNDS],
  ['accentText', [...ROW_BACKGROUNDS, 'noteBackground']],
  ['overdueText', ROW_BACKGROUNDS],
  ['dueTodayText', ROW_BACKGROUNDS],
  ['accentForeground', ['accent', 'overdueText']],
  ['noteText', ['noteBackground']],
  ['noteSecondaryText', ['noteBackground']],
  ['noteBadgeText', ['noteBadge']],
  ['inverseText', ['inverseSurface']],
  ['inverseAccent', ['inverseSurface']],
];

const CONTROL_PAIRS: ColorPairs = [
  ['outline', ['surface']],
  ['accent', ['background', 'surface']],
];

/** The relative luminance of WCAG 2, for a colour written as #RRGGBB. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: [string, string]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_, colors) => {
  function listPairsBelow(minRatio: number, pairs: ColorPairs): string[] {
    return pairs.flatMap(([foreground, backgrounds]) =>
      backgrounds
        .filter((background) => getContrastRatio(colors[foreground], colors[background]) < minRatio)
        .map((background) => `${foreground} on ${background}`),
    );
  }

  test('gives text a contrast of 4.5', () => {
    expect(listPairsBelow(4.5, TEXT_PAIRS)).toEqual([]);
  });

  test('gives controls a contrast of 3', () => {
    expect(listPairsBelow(3, CONTROL_PAIRS)).toEqual([]);
  });
});
