import { type ReactNode, useContext } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  MaxFontScaleContext,
  TEXT_STYLES,
  type TextColor,
  type TextVariant,
  useTextColor,
} from '@/theme';

/** Display text follows the system's font size only up to this size. */
const MAX_SCALED_FONT_SIZE = 44;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for columns and timers. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const textStyle = TEXT_STYLES[variant];
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_SCALED_FONT_SIZE / textStyle.fontSize,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, maxFontScale)}
      style={[
        styles.text,
        textStyle,
        { color: useTextColor(color), textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
