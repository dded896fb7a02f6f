import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';
import type { Tone } from '@/theme';

import { Button, type ButtonProps } from '../Button';
import { Column } from '../Layout';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { CelebrationHalo } from './CelebrationHalo';

export const CELEBRATION_EMBLEM_SIZE = 128;
const MAX_LARGE_TITLE_LENGTH = 26;

interface CelebrationScreenProps {
  tone: Tone;
  emblem: ReactNode;
  overline: string;
  title: string;
  message: string;
  secondaryAction?: ButtonProps;
}

export function CelebrationScreen({
  tone,
  emblem,
  overline,
  title,
  message,
  secondaryAction,
}: CelebrationScreenProps): ReactNode {
  return (
    <Screen
      footer={
        <>
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
          <Button label={t('common.done')} onPress={closeScreen} />
        </>
      }
    >
      <Column gap="xl" style={styles.content}>
        <CelebrationHalo tone={tone}>{emblem}</CelebrationHalo>
        <Column gap="sm">
          <Text variant="label" color={tone} align="center">
            {overline}
          </Text>
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'numberLarge'}
            align="center"
          >
            {title}
          </Text>
          <Text color="secondary" align="center">
            {message}
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
