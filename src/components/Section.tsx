import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionProps {
  title: string;
  /** Quiet text at the end of the heading, such as a count. */
  detail?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <Row wrap style={styles.heading}>
        <Text role="heading" variant="label" color="secondary" style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="tertiary">
            {detail}
          </Text>
        ) : null}
        {action && <TextLink isSmall isInline {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.xs },
  heading: { rowGap: 0 },
  title: { flexGrow: 1 },
});
