import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MAX_FONT_SCALES, MaxFontScaleContext, SPACING } from '@/theme';

import { Screen } from '../Screen';

interface ComposerScreenProps {
  header: ReactNode;
  /** A list, followed by a `ComposerFooter`. */
  children: ReactNode;
}

/**
 * A screen that the keyboard shortens. Must be the root of its route: `KeyboardAvoidingView` takes
 * its own frame as window coordinates, and pads by the part of it that the keyboard covers.
 */
export function ComposerScreen({ header, children }: ComposerScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Outside the tabs, `Screen` already pads by the bottom inset, which the keyboard covers.
      keyboardVerticalOffset={isInTabs ? 0 : -insets.bottom}
      style={styles.container}
    >
      <Screen header={header} isScrollable={false}>
        {children}
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function ComposerFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().footer}>
      <MaxFontScaleContext value={MAX_FONT_SCALES.pinned}>{children}</MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  container: { flex: 1, backgroundColor: palette.background },
  footer: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
