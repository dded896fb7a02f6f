import type { ReactNode } from 'react';

import { createStyles, RADII, SIZES } from '@/theme';

import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface NumberScaleProps {
  /** The accessible name of the group. */
  label: string;
  options: readonly number[];
  value: number | null | undefined;
  getOptionLabel: (option: number) => string;
  accessibilityHint?: string;
  onSelect: (option: number) => void;
}

/** A single choice among numbers, five in a row. */
export function NumberScale({
  label,
  options,
  value,
  getOptionLabel,
  accessibilityHint,
  onSelect,
}: NumberScaleProps): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} wrap gap="sm">
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={getOptionLabel(option)}
          aria-checked={option === value}
          accessibilityHint={accessibilityHint}
          onPress={() => onSelect(option)}
          style={[styles.option, option === value && styles.selectedOption]}
        >
          <Text variant="rowTitle" color={option === value ? 'inverse' : 'primary'} align="center">
            {option}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  option: {
    flexGrow: 1,
    flexBasis: '17%',
    minHeight: SIZES.control,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.control,
    backgroundColor: palette.surface,
  },
  selectedOption: { borderColor: palette.text.primary, backgroundColor: palette.text.primary },
}));
