import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, type Ref, useContext, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAction } from '@/hooks/useAction';
import { useReportToastInsets } from '@/hooks/useToastInsets';
import { createStyles, MAX_FONT_SCALES, MaxFontScaleContext, SPACING, usePalette } from '@/theme';

/** The `contentContainerStyle` of a list inside a screen with `isScrollable={false}`. */
export const SCREEN_CONTENT_STYLE = {
  paddingHorizontal: SPACING.xl,
  paddingBottom: SPACING.xl,
} as const;

interface ScreenProps {
  /** Pinned at the top: a `TabHeader` or a `NavigationHeader`. */
  header?: ReactNode;
  /** Pinned above the tab bar, the home indicator or the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** The room to keep below a focused field, such as for a submit button that is not pinned. */
  keyboardClearance?: number;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  keyboardClearance = SPACING.xxl,
  scrollRef,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const [refreshScreen, isRefreshing] = useAction(async () => onRefresh?.());
  const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;
  const bottomInset = tabBarHeight ?? insets.bottom;
  const footerHeight = footer ? measuredFooterHeight : 0;
  useReportToastInsets({ bottomInset, footerHeight });

  return (
    <View style={[styles.screen, { paddingTop: insets.top + SPACING.sm, paddingBottom }]}>
      {header && (
        <View style={styles.header}>
          <MaxFontScaleContext value={MAX_FONT_SCALES.pinned}>{header}</MaxFontScaleContext>
        </View>
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          tabIndex={0}
          bottomOffset={footerHeight + keyboardClearance}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={refreshScreen}
                tintColor={palette.text.tertiary}
              />
            )
          }
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={styles.footer}
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          >
            <MaxFontScaleContext value={MAX_FONT_SCALES.pinned}>{footer}</MaxFontScaleContext>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
  content: { ...SCREEN_CONTENT_STYLE, flexGrow: 1, gap: SPACING.md },
  body: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.background,
  },
}));
