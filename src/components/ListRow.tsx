import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SIZES, SPACING } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleVariant?: 'rowTitle' | 'bodyMedium';
  /** A capital label above the title. */
  overline?: string;
  subtitle?: string;
  /** Short text before the chevron. Large text moves it below the title. */
  value?: string;
  leading?: ReactNode;
  /** An icon or a mark in place of the chevron. Must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  /** Like `trailing`, for a tag or a button with text. Large text moves it below the title. */
  accessory?: ReactNode;
  /** Appears below the subtitle, such as tags. */
  children?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
}

export function ListRow({
  title,
  titleVariant = 'rowTitle',
  overline,
  subtitle,
  value,
  leading,
  trailing,
  accessory,
  children,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const isStacked = useIsLargeText();
  const chevron = onPress && <Icon icon={ChevronRight} size={18} color="tertiary" />;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        {overline ? (
          <Text variant="label" color="tertiary">
            {overline}
          </Text>
        ) : null}
        <Text variant={titleVariant}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="tertiary">
            {subtitle}
          </Text>
        ) : null}
        {value && isStacked ? (
          <Text variant="caption" color="tertiary">
            {value}
          </Text>
        ) : null}
        {children}
        {accessory && isStacked ? <View style={styles.stackedAccessory}>{accessory}</View> : null}
      </View>
      {value && !isStacked ? (
        <Text variant="caption" color="tertiary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {accessory && !isStacked ? accessory : (trailing ?? chevron)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '50%' },
  stackedAccessory: { flexDirection: 'row', marginTop: SPACING.xs },
});
