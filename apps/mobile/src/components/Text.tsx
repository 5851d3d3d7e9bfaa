import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { cappedSize, typeScale, useColors, type ColorName, type TextVariant } from '../design';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  /** Makes this a heading of that level. A screen's title is the only level 1. */
  heading?: 1 | 2 | 3;
  /** The text's language, where it differs from the app's. */
  lang?: string;
}

export function Text({
  variant = 'body',
  color = 'text',
  center,
  heading,
  style,
  ...rest
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      accessibilityLanguage={rest.lang}
      {...rest}
      style={[
        typeScale[variant],
        rest.maxFontSizeMultiplier ? cappedSize(variant, rest.maxFontSizeMultiplier) : null,
        { color: colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="section" heading={2}>
      {children}
    </Text>
  );
}
