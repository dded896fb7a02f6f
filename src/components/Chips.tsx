import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { createStyles, SIZES, SPACING } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** Round for one line at any font size, and clear of the text when a label wraps. */
const CHIP_RADIUS = 28;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isCompact?: boolean;
  onPress: () => void;
}

function Chip({ label, role, isSelected, isCompact, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[styles.chip, isCompact && styles.compactChip, isSelected && styles.selectedChip]}
      >
        <Text variant="captionMedium" color={isSelected ? 'inverse' : 'primary'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value, Selection> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  onChange: (selection: Selection) => void;
  /** Fits seven short labels, such as weekdays, in one line, unless the screen is narrow. */
  isCompact?: boolean;
}

interface SingleChoiceChipsProps<Value> extends ChipGroupProps<Value, Value> {
  value: Value | null | undefined;
  /** Scrolls in one line to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
}

export function SingleChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  isCompact,
  isScrollable,
}: SingleChoiceChipsProps<Value>): ReactNode {
  const styles = useStyles();
  const fitsOneLine = !useIsNarrowScreen() && isCompact;
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        fitsOneLine && styles.compactGroup,
        isScrollable && styles.scrollingGroup,
      ]}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isCompact={fitsOneLine}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

export function MultiChoiceChips<Value>({
  label,
  options,
  values,
  onChange,
  isCompact,
}: ChipGroupProps<Value, Value[]> & { values: readonly Value[] }): ReactNode {
  const styles = useStyles();
  const fitsOneLine = !useIsNarrowScreen() && isCompact;

  function toggleValue(value: Value): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.group, fitsOneLine && styles.compactGroup]}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="checkbox"
          label={option.label}
          isCompact={fitsOneLine}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.xl },
  scrollingGroup: { flexWrap: 'nowrap', paddingHorizontal: SPACING.xl },
  target: { maxWidth: '100%' },
  chip: {
    alignItems: 'center',
    marginVertical: 3,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: CHIP_RADIUS,
    backgroundColor: palette.surface,
  },
  compactGroup: {
    columnGap: 0,
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    minWidth: 7 * SIZES.touchTarget,
  },
  compactChip: {
    marginHorizontal: 1,
    marginVertical: 1,
    paddingHorizontal: 2,
    paddingVertical: 11,
  },
  selectedChip: { borderColor: palette.text.primary, backgroundColor: palette.text.primary },
}));
