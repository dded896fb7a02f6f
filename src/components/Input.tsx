import { type ReactNode, type Ref, useContext, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import {
  createStyles,
  FONTS,
  MaxFontScaleContext,
  RADII,
  SIZES,
  SPACING,
  usePalette,
} from '@/theme';

import { Text } from './Text';

export interface InputProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A symbol after the text, such as "kg". */
  unit?: string;
}

/** A text box without a visible label. Forms use the fields in `forms/`. */
export function Input({
  isInvalid,
  leading,
  trailing,
  unit,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps): ReactNode {
  const styles = useInputStyles();
  const palette = usePalette();
  const maxFontScale = useContext(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      {leading}
      <TextInput
        placeholderTextColor={palette.text.tertiary}
        selectionColor={palette.training.fill}
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {unit ? (
        <Text aria-hidden color="tertiary">
          {unit}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

export const useInputStyles = createStyles((palette) => ({
  box: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.control,
    backgroundColor: palette.surface,
  },
  focusedBox: { borderColor: palette.text.primary },
  invalidBox: { borderColor: palette.error.fill },
  // The box's border shows focus, in place of an outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.body,
    fontSize: 16,
    color: palette.text.primary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  /** Aligns a trailing icon button with the edge of the box. */
  trailingButton: { marginRight: -SPACING.md },
}));
