import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTES, RADII } from '@/theme';

const { nutrition, text } = PALETTES.light;

/** Round, because an achieved goal is not a badge. It keeps its light colours in both schemes. */
export function GoalEmblem({ size }: { size: number }): ReactNode {
  return (
    <View style={[styles.outerDisc, { width: size, height: size }]}>
      <View style={styles.innerDisc}>
        <Check size={size * 0.45} color={text.inverse} strokeWidth={2.4} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outerDisc: { padding: 11, borderRadius: RADII.round, backgroundColor: nutrition.fill },
  innerDisc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: `${text.inverse}8C`,
    borderRadius: RADII.round,
    backgroundColor: nutrition.text,
  },
});
