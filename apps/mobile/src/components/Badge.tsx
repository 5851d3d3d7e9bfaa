import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, tones, useColors, type Tone } from '../design';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { ink, ground } = tones[tone];
  return (
    // The outer row keeps the pill as narrow as its words inside a column.
    <View style={styles.holder}>
      <View style={[styles.pill, { backgroundColor: colors[ground] }]}>
        {icon && <Icon glyph={icon} color={ink} size={14} />}
        <Text variant="caption" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1, fontWeight: '600' },
}));
