import { formatCents } from '@payday/rules';
import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';

interface AmountProps extends Omit<TextProps, 'children'> {
  cents: number;
}

export function Amount({ cents, variant = 'strong', style, ...rest }: AmountProps): ReactElement {
  return (
    <Text
      variant={variant}
      // Any larger, and the main amount would break between its digits.
      maxFontSizeMultiplier={variant === 'amount' ? 1.4 : undefined}
      style={[{ fontVariant: ['tabular-nums'] }, style]}
      {...rest}
    >
      {formatCents(cents)}
    </Text>
  );
}
