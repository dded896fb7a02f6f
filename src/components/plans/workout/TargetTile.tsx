import { type ReactNode, useState } from 'react';
import {
  type KeyboardTypeOptions,
  Platform,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';

import { getUnitSymbol } from '@core/common/quantities';
import type { TargetField } from '@core/plans/draft';
import { TARGET_QUANTITIES } from '@core/plans/targets';

import { useUnits } from '@/hooks/useAccount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';
import { createStyles, FONTS, MAX_FONT_SCALES, RADII, SPACING, usePalette } from '@/theme';

import { Text } from '../../Text';

const KEYBOARD_TYPES: Record<TargetField, KeyboardTypeOptions> = {
  sets: 'number-pad',
  // A rep range needs a hyphen, which the number pad lacks.
  reps: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad',
  duration: 'number-pad',
  load: 'decimal-pad',
  rest: 'number-pad',
};

interface TargetTileProps {
  field: TargetField;
  value: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export function TargetTile({
  field,
  isInvalid,
  onBlur,
  ...inputProps
}: TargetTileProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const symbol = getUnitSymbol(TARGET_QUANTITIES[field], useUnits());
  const isLargeText = useIsLargeText();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.content);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.tile,
        isLargeText && styles.halfWidthTile,
        isFocused && styles.focusedTile,
        isInvalid && styles.invalidTile,
      ]}
    >
      <Text
        aria-hidden
        variant="label"
        color="tertiary"
        align="center"
        numberOfLines={1}
        style={styles.caption}
      >
        {t(`plans.targets.${field}.caption`, { symbol })}
      </Text>
      <TextInput
        selectTextOnFocus
        aria-label={t(`plans.targets.${field}.label`, { symbol })}
        placeholder="–"
        keyboardType={KEYBOARD_TYPES[field]}
        returnKeyType="done"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALES.content}
        placeholderTextColor={palette.text.tertiary}
        selectionColor={palette.training.fill}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[styles.input, { paddingTop: SPACING.xl * fontScale }]}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    borderWidth: 1,
    borderColor: palette.surfaceInset,
    borderRadius: RADII.control,
    backgroundColor: palette.surfaceInset,
  },
  halfWidthTile: { flexBasis: '45%' },
  focusedTile: { borderColor: palette.text.primary },
  invalidTile: { borderColor: palette.error.fill },
  // The input fills the tile, so a tap on the caption focuses it.
  caption: {
    position: 'absolute',
    top: SPACING.sm,
    width: '100%',
    letterSpacing: 0.8,
    pointerEvents: 'none',
  },
  input: {
    width: '100%',
    minHeight: 54,
    paddingHorizontal: 0,
    paddingBottom: SPACING.xs,
    fontFamily: FONTS.number,
    fontSize: 17,
    textAlign: 'center',
    color: palette.text.primary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
