import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from '../design';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

/** Children one under another. */
export function Stack({ gap = 'md', style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[{ gap: space[gap] }, style]} />;
}

/** Children side by side, wrapping when large text or Spanish needs the room. */
export function Inline({
  gap = 'sm',
  spread,
  style,
  ...rest
}: StackProps & { spread?: boolean }): ReactElement {
  return (
    <View
      {...rest}
      style={[
        { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space[gap] },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
