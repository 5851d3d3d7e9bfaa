import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, space } from '../design';

interface CardProps extends ViewProps {
  /** A coloured outline, for the one card that a screen is about. */
  outline?: 'owed' | 'primary';
  /** No padding or gap, for rows that reach the edges. */
  flush?: boolean;
}

export function Card({ outline, flush, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[styles.card, flush ? styles.flush : styles.padded, outline && styles[outline], style]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
  owed: { borderColor: colors.owedOutline, borderWidth: 2 },
  primary: { borderColor: colors.primary, borderWidth: 2 },
}));
