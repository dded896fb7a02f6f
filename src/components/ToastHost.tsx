import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { ToastAction } from '@/lib/toast';
import { createStyles, DURATIONS_MS, RADII, SPACING } from '@/theme';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TAB_BAR_CLEARANCE = 58;
const FOOTER_CLEARANCE = 78;
const ANIMATION_CONFIG = { type: 'timing', duration: DURATIONS_MS.normal } as const;

function ToastMessage({ message, action }: { message?: string; action?: ToastAction }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and there it covers the pinned footer.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const marginBottom =
    Math.max(keyboardHeight, insets.bottom + TAB_BAR_CLEARANCE) + FOOTER_CLEARANCE;

  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Row style={[styles.toast, { marginBottom }]}>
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
      bottomOffset={0}
      animationConfig={ANIMATION_CONFIG}
      avoidKeyboard={false}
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
