import type { ReactNode, Ref } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type SpacingStep } from '@/theme';

interface LayoutProps extends ViewProps {
  ref?: Ref<View>;
  gap?: SpacingStep;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...viewProps
}: LayoutProps): ReactNode {
  return (
    <View
      style={[
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...layoutProps
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...layoutProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
