import { Platform, type TextStyle } from 'react-native';

const light = {
  page: '#FBFAF6',
  card: '#FFFFFF',
  /** Tracks, pressed rows and disabled controls. */
  sunken: '#EDF2EC',
  bar: '#006C4C',
  onBar: '#FFFFFF',
  primary: '#006C4C',
  primaryTint: '#D7F6E4',
  onPrimary: '#FFFFFF',
  owed: '#A84700',
  owedOutline: '#F36C00',
  owedTint: '#FFF0E2',
  text: '#1B1C1A',
  muted: '#626862',
  hairline: '#DDE3DC',
  /** The edge of an input, which needs a contrast of 3 where a hairline needs none. */
  outline: '#858C85',
  error: '#BA1A1A',
  errorTint: '#FFEDEA',
  scrim: 'rgba(15, 21, 18, 0.55)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: '#0F1512',
  card: '#161D19',
  sunken: '#222E28',
  bar: '#064E38',
  onBar: '#FFFFFF',
  primary: '#73DDA9',
  primaryTint: '#064E38',
  onPrimary: '#003824',
  owed: '#FFB77C',
  owedOutline: '#FFB77C',
  owedTint: '#5D2B00',
  text: '#E2E8E2',
  muted: '#9AA49C',
  hairline: '#38433C',
  outline: '#6F7B73',
  error: '#FFB4AB',
  errorTint: '#4A1512',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };

/** A text colour and the ground that it is readable on. */
export const tones = {
  neutral: { ink: 'muted', ground: 'sunken' },
  primary: { ink: 'primary', ground: 'primaryTint' },
  owed: { ink: 'owed', ground: 'owedTint' },
  error: { ink: 'error', ground: 'errorTint' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 16, pill: 999 } as const;
export const size = { touch: 48, row: 68, iconSquare: 40, column: 560 } as const;

/** Phones scale points by the reader's text size; a browser scales only rem. */
function scalable(points: number): number {
  return Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;
}

function font(points: number, line: number, fontWeight: TextStyle['fontWeight']): TextStyle {
  return { fontSize: scalable(points), lineHeight: scalable(line), fontWeight };
}

export const typeScale = {
  amount: font(32, 38, '700'),
  title: font(28, 34, '700'),
  section: font(20, 26, '700'),
  strong: font(16, 22, '600'),
  body: font(16, 22, '400'),
  label: font(14, 20, '600'),
  caption: font(13, 18, '400'),
  /** Tab labels share one row, so they keep their size. */
  tab: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

/** What `maxFontSizeMultiplier` does on a phone, for a browser. */
export function cappedSize(variant: TextVariant, multiplier: number): TextStyle {
  const cap = (length: unknown): number =>
    (typeof length === 'string'
      ? `min(${length}, ${parseFloat(length) * 16 * multiplier}px)`
      : length) as number;
  const { fontSize, lineHeight } = typeScale[variant];
  return { fontSize: cap(fontSize), lineHeight: cap(lineHeight) };
}

/** The font that react-native-web gives text, for the browser's own controls. */
export const WEB_FONT =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
