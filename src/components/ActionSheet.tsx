import { type ReactNode, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { ListCard } from './Card';
import { Icon, type LucideIcon } from './Icon';
import { Row } from './Layout';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'isVisible' | 'onClose'> {
  actions: readonly SheetAction[];
}

/** Keep it mounted and toggle `isVisible`: the chosen action runs after the sheet has closed. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const chosenActionRef = useRef<SheetAction | null>(null);

  function runChosenAction(): void {
    chosenActionRef.current?.onPress();
    chosenActionRef.current = null;
  }

  function chooseAction(action: SheetAction): void {
    chosenActionRef.current = action;
    sheetProps.onClose();
    // iOS cannot present a picker or an alert until `onDismiss`, which Android never calls.
    if (Platform.OS !== 'ios') runChosenAction();
  }

  return (
    <Sheet {...sheetProps} onDismiss={runChosenAction}>
      <ListCard>
        {actions.map((action) => (
          <Touchable key={action.label} onPress={() => chooseAction(action)}>
            <Row style={styles.action}>
              <Icon icon={action.icon} color={action.isDestructive ? 'error' : 'primary'} />
              <Text variant="bodyMedium" color={action.isDestructive ? 'error' : 'primary'}>
                {action.label}
              </Text>
            </Row>
          </Touchable>
        ))}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { padding: SPACING.lg } });
