import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TEXT_STYLES } from '@/theme';

import { Input } from '../../Input';

interface NoteInputProps {
  label: string;
  value: string | null;
  maxLength: number | undefined;
  onChange: (note: string | null) => void;
}

/** Takes the focus when it mounts empty, which happens only after a tap on Add note. */
export function NoteInput({ label, value, maxLength, onChange }: NoteInputProps): ReactNode {
  return (
    <Input
      multiline
      aria-label={label}
      placeholder={label}
      autoFocus={value === null}
      value={value ?? ''}
      maxLength={maxLength}
      onChangeText={(text) => onChange(text || null)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { ...TEXT_STYLES.body, minHeight: 66 } });
