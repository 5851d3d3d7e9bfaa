import type { ReactElement } from 'react';
import type { ColorName } from '../design';
import { Amount } from './Amount';
import { Inline } from './Stack';
import { Text } from './Text';

type FactProps = { label: string; color?: ColorName; total?: boolean } & (
  { cents: number } | { value: string }
);

const atEnd = { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' } as const;

/** A label and its value on one line, as on a receipt. */
export function Fact({ label, color, total, ...fact }: FactProps): ReactElement {
  return (
    <Inline spread accessible style={{ rowGap: 0 }}>
      <Text
        variant={total ? 'strong' : 'body'}
        color={total ? 'text' : 'muted'}
        style={{ flexShrink: 1 }}
      >
        {label}
      </Text>
      {'cents' in fact ? (
        <Amount
          cents={fact.cents}
          color={color}
          variant={total ? 'section' : 'strong'}
          style={atEnd}
        />
      ) : (
        <Text variant="strong" color={color} style={atEnd}>
          {fact.value}
        </Text>
      )}
    </Inline>
  );
}
