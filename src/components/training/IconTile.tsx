import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, type Tone, usePalette } from '@/theme';

import { Icon, type LucideIcon } from '../Icon';
import { Column } from '../Layout';

export const TILE_SIZE = 56;

/** Takes the position of the thumbnail in a row that has no exercise. */
export function IconTile({ icon, tone }: { icon: LucideIcon; tone: Tone }): ReactNode {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <Column align="center" justify="center" style={[styles.tile, { backgroundColor }]}>
      <Icon isFixedSize icon={icon} size={22} color={tone} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADII.control },
});
