import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useToastInsets } from '@/hooks/useToastInsets';
import type { ToastAction } from '@/lib/toast';
import { createStyles, DURATIONS_MS, RADII, SPACING } from '@/theme';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Also clears a message composer, which a screen renders as content. */
const MIN_FOOTER_HEIGHT = 68;
const ANIMATION_CONFIG = { type: 'timing', duration: DURATIONS_MS.normal } as const;

function ToastMessage({ message, action }: { message?: string; action?: ToastAction }): ReactNode {
  const styles = useStyles();
  const { bottomInset, footerHeight } = useToastInsets();
  // The library avoids the keyboard only on iOS, and there it covers the pinned footer.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const marginBottom =
    Math.max(keyboardHeight, bottomInset) + Math.max(footerHeight, MIN_FOOTER_HEIGHT) + SPACING.sm;

  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Row wrap justify="flex-end" style={[styles.toast, { marginBottom }]}>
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
    rowGap: 0,
    marginHorizontal: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: palette.text.primary,
  },
  // With large text, the minimum width moves a long action to its own line.
  message: { flex: 1, minWidth: '60%', paddingVertical: 14 },
}));
