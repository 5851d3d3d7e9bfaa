import type { ReactElement, ReactNode } from 'react';
import { space, type Tone } from '../design';
import { Card } from './Card';
import { IconSquare, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  message: string;
  /** What to do next: a button or two. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card>
      <Stack gap="sm" style={{ alignItems: 'center', paddingVertical: space.md }}>
        <IconSquare glyph={icon} tone={tone} large />
        <Text variant="section" heading={2} center style={{ marginTop: space.xs }}>
          {title}
        </Text>
        <Text color="muted" center>
          {message}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
