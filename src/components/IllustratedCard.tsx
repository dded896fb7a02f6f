import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTES, SPACING } from '@/theme';

import { Card } from './Card';
import { Illustration, type IllustrationName } from './Illustration';
import { Column } from './Layout';
import { Text } from './Text';

interface IllustratedCardProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** The empty state of a whole tab. */
export function IllustratedCard({
  illustration,
  title,
  message,
  children,
}: IllustratedCardProps): ReactNode {
  return (
    <Card isFlush>
      <View style={styles.picture}>
        <Illustration name={illustration} height={170} />
      </View>
      <Column style={styles.content}>
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
        </Column>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', backgroundColor: PALETTES.light.training.tint },
  content: { padding: SPACING.lg },
});
