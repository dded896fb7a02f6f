import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, RADII, SPACING } from '@/theme';

import type { Option } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Wraps in even pairs, for labels that are too wide for one line. */
  hasTwoColumns?: boolean;
}

export function SegmentedTabs<Value>({
  options,
  value,
  onChange,
  hasTwoColumns,
}: SegmentedTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasTwoColumns && styles.halfWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                color={isSelected ? 'primary' : 'secondary'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control + 2,
    backgroundColor: palette.segment.track,
  },
  target: { flexGrow: 1, padding: 3 },
  halfWidth: { minWidth: '50%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.control,
  },
  selectedSegment: { backgroundColor: palette.segment.selected },
  label: { letterSpacing: 1 },
}));
