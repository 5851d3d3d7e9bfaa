import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, space, useColors, type ColorName } from '../design';
import { useOffline } from '../state/connection';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** One `filled` button a screen; `tonal` for an action inside a card; `text` for the rest. */
  variant?: 'filled' | 'tonal' | 'text';
  danger?: boolean;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
  /** For a button that leads to a write: it is disabled while offline. */
  needsConnection?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

type Look = { ink: ColorName; ground?: ColorName };

const looks = {
  filled: {
    normal: { ink: 'onPrimary', ground: 'primary' },
    danger: { ink: 'card', ground: 'error' },
    off: { ink: 'muted', ground: 'sunken' },
  },
  tonal: {
    normal: { ink: 'primary', ground: 'primaryTint' },
    danger: { ink: 'error', ground: 'errorTint' },
    off: { ink: 'muted', ground: 'sunken' },
  },
  text: { normal: { ink: 'primary' }, danger: { ink: 'error' }, off: { ink: 'muted' } },
} satisfies Record<string, Record<string, Look>>;

export function Button({
  label,
  onPress,
  variant = 'filled',
  danger,
  icon,
  busy,
  disabled,
  needsConnection,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const offline = useOffline();
  const off = Boolean(disabled || (needsConnection && offline));
  const { ink, ground }: Look = looks[variant][off ? 'off' : danger ? 'danger' : 'normal'];
  return (
    <Touchable
      {...rest}
      disabled={off}
      aria-busy={busy}
      onPress={() => {
        if (!busy) onPress();
      }}
      style={[styles.button, ground && { backgroundColor: colors[ground] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(() => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
}));
