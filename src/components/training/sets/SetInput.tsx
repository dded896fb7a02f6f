import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyles, FONTS, RADII, SIZES, usePalette } from '@/theme';

import { columnStyles, MAX_CELL_FONT_SCALE } from './tableLayout';

interface SetInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isTransparent: boolean;
  isInvalid: boolean;
}

/** A cell of the set table. Focus selects its text, so typing replaces the prefilled value. */
export function SetInput({ isTransparent, isInvalid, ...inputProps }: SetInputProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={columnStyles.field}>
      <TextInput
        selectTextOnFocus
        placeholder="–"
        placeholderTextColor={palette.text.tertiary}
        selectionColor={palette.training.fill}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          !isTransparent && styles.filled,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  input: {
    width: '100%',
    minHeight: SIZES.touchTarget,
    padding: 0,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.control,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlign: 'center',
    fontFamily: FONTS.number,
    fontSize: 17,
    color: palette.text.primary,
  },
  filled: { backgroundColor: palette.surfaceInset },
  focused: { borderColor: palette.text.primary, backgroundColor: palette.surface },
  invalid: { borderColor: palette.error.fill },
}));
