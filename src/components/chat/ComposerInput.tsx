import type { ReactNode } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';

import { t } from '@/i18n';
import { createStyles, MAX_FONT_SCALES, SIZES, SPACING, usePalette } from '@/theme';

import { useInputStyles } from '../Input';

const LINE_HEIGHT = 22;
const VERTICAL_INSET = SIZES.touchTarget - LINE_HEIGHT;
const MAX_LINE_COUNT = 5;

interface ComposerInputProps {
  'aria-label'?: string;
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

/** Grows with its text, and scrolls beyond `MAX_LINE_COUNT` lines. */
export function ComposerInput(inputProps: ComposerInputProps): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const palette = usePalette();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.pinned);
  // Keeps the empty input at one line, whatever the length of the placeholder.
  const emptyStyle = { height: LINE_HEIGHT * fontScale + VERTICAL_INSET };
  return (
    <TextInput
      multiline
      aria-label={t('chat.composer.label')}
      placeholderTextColor={palette.text.tertiary}
      selectionColor={palette.training.fill}
      maxFontSizeMultiplier={MAX_FONT_SCALES.pinned}
      style={[inputStyles.input, styles.input, inputProps.value === '' && emptyStyle]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles((palette) => ({
  input: {
    minHeight: SIZES.touchTarget,
    maxHeight: LINE_HEIGHT * MAX_LINE_COUNT + VERTICAL_INSET,
    paddingHorizontal: SPACING.lg,
    paddingVertical: VERTICAL_INSET / 2 - 1,
    lineHeight: LINE_HEIGHT,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: palette.surface,
  },
}));
