import type { ReactNode, Ref } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Row } from '../Layout';
import { Text } from '../Text';

interface FrameProps {
  label: string;
  hint?: string;
  /** Appears at the end of the label's line. */
  accessory?: ReactNode;
  /** Shares the width of a `Row` with its siblings. */
  fill?: boolean;
}

/** The props of every field that is bound to a form. */
export interface FieldProps<Values extends FieldValues> extends FrameProps {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
}

/** Places the label above a control, and its error or hint below. */
export function FieldFrame({
  ref,
  label,
  hint,
  error,
  accessory,
  fill,
  children,
}: FrameProps & { ref?: Ref<View>; error?: string; children: ReactNode }): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View ref={ref} style={[styles.frame, fill && styles.fill]}>
      <Row wrap justify="space-between">
        <Text aria-hidden variant="label" color="secondary">
          {label}
        </Text>
        {accessory}
      </Row>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="tertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6, marginTop: 2 },
  fill: { flex: 1, alignSelf: 'flex-start' },
});
