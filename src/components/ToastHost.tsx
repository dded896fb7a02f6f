import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { ToastAction } from '@/lib/toast';
import { createStyles, RADII, SPACING } from '@/theme';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar and a pinned footer. */
const BOTTOM_OFFSET = 136;

function ToastMessage({ message, action }: { message?: string; action?: ToastAction }): ReactNode {
  const styles = useStyles();

  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Row style={styles.toast}>
      <Text variant="bodyMedium" color="inverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={runAction}>
          <Text variant="button" color="inverse">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, text1, props }) =>
    isVisible && <ToastMessage message={text1} action={props.action} />,
};

export function ToastHost(): ReactNode {
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStyles((palette) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: palette.text.primary,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
