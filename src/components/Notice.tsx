import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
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
  const isStacked = useIsLargeText();
  const button = action && <Button variant="plain" isCompact {...action} />;
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint, borderColor: `${fill}40` }]}
    >
      <Row>
        <Icon icon={icon} size={18} color={tone} />
        <Text
          variant="caption"
          style={[styles.message, (isStacked || !action) && styles.fullWidthMessage]}
        >
          {message}
        </Text>
        {!isStacked && button}
      </Row>
      {isStacked && button && <View style={styles.stackedAction}>{button}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: 14, paddingRight: SPACING.sm, borderWidth: 1, borderRadius: RADII.card },
  message: { flex: 1, paddingVertical: SPACING.md },
  fullWidthMessage: { paddingRight: 6 },
  stackedAction: { alignItems: 'flex-end', marginTop: -SPACING.md },
});
