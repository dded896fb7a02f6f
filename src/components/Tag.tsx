import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone, usePalette } from '@/theme';

import { Icon, type LucideIcon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.tag, { backgroundColor: usePalette()[tone].tint }]}>
        {icon && <Icon icon={icon} size={13} color={tone} />}
        <Text variant="tag" color={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

/** An unread count. Renders nothing for zero. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const palette = usePalette();
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: palette.text.primary }]}>
      <Text variant="tag" color="inverse" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  tag: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm + 1,
    paddingVertical: 3,
    borderRadius: RADII.card,
  },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.round,
  },
});
