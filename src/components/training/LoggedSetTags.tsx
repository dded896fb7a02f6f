import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LoggedSet } from '@core/training/schemas';

import { useUnits } from '@/hooks/useAccount';
import { formatLoggedSet } from '@/lib/training/formatTraining';
import { SPACING } from '@/theme';

import { Row } from '../Layout';
import { Tag } from '../Tag';

interface LoggedSetTagsProps {
  sets: readonly LoggedSet[];
  /** Further tags after the sets. */
  children?: ReactNode;
}

export function LoggedSetTags({ sets, children }: LoggedSetTagsProps): ReactNode {
  const units = useUnits();
  return (
    <Row wrap gap="xs" style={styles.tags}>
      {sets.map((set, index) => (
        <Tag key={index} label={formatLoggedSet(set, units)} />
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ tags: { marginTop: SPACING.xs } });
