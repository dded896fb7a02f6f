import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '@/theme';

import { IconAvatar } from './Avatar';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { LucideIcon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The one action that fills the screen. */
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = 'training',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconAvatar icon={icon} tone={tone} size={56} />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  text: { alignSelf: 'stretch' },
});
