import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, type Tone, usePalette } from '@/theme';

import { Button } from './Button';
import { Icon, type LucideIcon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Notice({ icon, message, tone = 'habit', action }: NoticeProps): ReactNode {
  const { fill, tint } = usePalette()[tone];
  return (
    <Row
      wrap
      justify="flex-end"
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint, borderColor: `${fill}40` }]}
    >
      <Icon icon={icon} size={18} color={tone} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" isCompact {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    rowGap: 0,
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  // With large text, the minimum width moves the action to its own line.
  message: { flex: 1, minWidth: '40%', paddingVertical: SPACING.md },
});
