import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, tones, useColors } from '../design';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const kinds = {
  info: { glyph: Info, tone: tones.neutral, role: undefined },
  warning: { glyph: TriangleAlert, tone: tones.owed, role: 'status' },
  error: { glyph: CircleAlert, tone: tones.error, role: 'alert' },
  success: { glyph: CircleCheck, tone: tones.primary, role: 'status' },
} as const;

interface NoticeProps {
  kind?: keyof typeof kinds;
  title?: string;
  message: string;
  /** Buttons that act on the notice. */
  children?: ReactNode;
  testID?: string;
}

/** A message in a tinted box. All kinds but `info` are announced to screen readers. */
export function Notice({
  kind = 'info',
  title,
  message,
  children,
  testID,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { glyph, tone, role } = kinds[kind];
  useAnnouncement(role && [title, message].filter(Boolean).join('\n'));
  return (
    <View testID={testID} style={[styles.box, { backgroundColor: colors[tone.ground] }]}>
      <View style={styles.line}>
        <Icon glyph={glyph} color={tone.ink} size={22} />
        <View role={role} accessible style={styles.words}>
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text>{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  box: { padding: space.md, gap: space.sm, borderRadius: radius.control },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: 2 },
}));
