import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, tones, useColors, type ColorName, type Tone } from '../design';

/** An icon imported by itself, as from 'lucide-react-native/icons/house'. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** Icons only accompany words, so screen readers skip them. */
export function Icon({ glyph: Drawing, color = 'text', size = 20 }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
}

interface IconSquareProps {
  glyph: Glyph;
  tone?: Tone;
  large?: boolean;
}

export function IconSquare({ glyph, tone = 'primary', large }: IconSquareProps): ReactElement {
  const colors = useColors();
  const side = large ? size.iconSquare * 1.5 : size.iconSquare;
  return (
    <View
      style={{
        width: side,
        height: side,
        borderRadius: large ? radius.card : radius.control,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tones[tone].ground],
      }}
    >
      <Icon glyph={glyph} color={tones[tone].ink} size={side / 2} />
    </View>
  );
}
