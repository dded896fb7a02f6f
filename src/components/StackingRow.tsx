import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { SpacingStep } from '@/theme';

import { Column, Row } from './Layout';

/** Places `fill` children side by side in equal columns, or one below the other with large text. */
export function StackingRow({
  gap,
  children,
}: {
  gap?: SpacingStep;
  children: ReactNode;
}): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <Column gap={gap} style={!isStacked && styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <Row key={child.key} align="stretch" fill={!isStacked}>
            {child}
          </Row>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
