import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { titleSchema } from '@core/training/schemas';

import { MAX_FONT_SCALES, SIZES, TEXT_STYLES, usePalette } from '@/theme';

import { Text } from '../../Text';

const MAX_FONT_SCALE_BY_VARIANT = { title: 1.5, rowTitle: MAX_FONT_SCALES.content };

interface TitleInputProps {
  variant: 'title' | 'rowTitle';
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

/** A heading that is edited in place. A hidden copy of the text gives it its wrapped height. */
export function TitleInput({
  variant,
  label,
  value,
  autoFocus,
  onChangeText,
}: TitleInputProps): ReactNode {
  const palette = usePalette();
  const textStyle = TEXT_STYLES[variant];
  const padding = { paddingVertical: Math.ceil((SIZES.touchTarget - textStyle.lineHeight) / 2) };
  return (
    <View style={styles.container}>
      <Text
        aria-hidden
        variant={variant}
        maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
        style={[styles.hiddenCopy, padding]}
      >
        {value.trim() ? value : label}
      </Text>
      <TextInput
        multiline
        aria-label={label}
        placeholder={label}
        value={value}
        autoFocus={autoFocus}
        scrollEnabled={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        maxLength={titleSchema.maxLength ?? undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
        placeholderTextColor={palette.text.tertiary}
        selectionColor={palette.training.fill}
        onChangeText={(text) => onChangeText(text.replaceAll('\n', ' '))}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          textStyle,
          padding,
          { color: palette.text.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hiddenCopy: { opacity: 0 },
  input: {
    paddingHorizontal: 0,
    textAlignVertical: 'top',
    overflow: 'hidden',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
