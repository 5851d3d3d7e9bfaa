import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, size, space, useColors } from '../design';
import { Banners } from './Banners';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePullToRefresh } from './usePullToRefresh';

export interface FrameProps {
  title: string;
  children: ReactNode;
  /** Shows a back arrow that does this. */
  onBack?: () => void;
  /** Stays in view under the content and above the keyboard. Keep it to a button and a line. */
  footer?: ReactNode;
  /** False where the content is a list that scrolls by itself; it then gets no padding. */
  scroll?: boolean;
  /** Pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  /** A tab's screen: a large title, and the tab bar takes the bottom inset. */
  inTabs?: boolean;
}

/** The title bar, the banners and one centred column, clear of notches and the keyboard. */
export function Frame({
  title,
  children,
  onBack,
  footer,
  scroll = true,
  onRefresh,
  scrollRef,
  inTabs,
}: FrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottom = { paddingBottom: space.lg + (inTabs ? 0 : insets.bottom) };

  // A browser leaves the focus on the last screen's hidden button; phones move it themselves.
  const top = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web' || inTabs) return;
    if (!document.activeElement?.matches('input:focus-visible')) top.current?.focus();
  }, [inTabs]);

  return (
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS !== 'web'} style={styles.page}>
      <View role="banner" ref={top} tabIndex={-1}>
        <View style={[styles.bar, sides, { paddingTop: insets.top }]}>
          <View style={[styles.column, styles.barLine, onBack && styles.barWithBack]}>
            {onBack && (
              <Touchable aria-label={t('common.back')} onPress={onBack} style={styles.back}>
                <Icon glyph={ArrowLeft} color="onBar" size={24} />
              </Touchable>
            )}
            <Text
              variant={inTabs ? 'title' : 'section'}
              color="onBar"
              heading={1}
              maxFontSizeMultiplier={1.5}
              style={styles.fill}
            >
              {title}
            </Text>
          </View>
        </View>
        <Banners />
      </View>
      <View role="main" style={[styles.fill, sides]}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            // Lets a keyboard scroll a page that holds only text.
            {...(Platform.OS === 'web' && { tabIndex: 0 })}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content, !footer && bottom]}
            refreshControl={pull && <RefreshControl {...pull} tintColor={colors.primary} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <View style={[styles.column, styles.footerContent, bottom]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  bar: { backgroundColor: colors.bar },
  barLine: {
    minHeight: size.touch + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  barWithBack: { paddingLeft: space.xs },
  back: {
    width: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
  footer: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  footerContent: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm },
}));
