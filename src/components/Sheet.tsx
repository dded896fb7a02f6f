import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { createStyles, MAX_FONT_SCALES, MaxFontScaleContext, RADII, SPACING } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** Called on iOS once the sheet has left the screen. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A bottom sheet for a short choice. A form that can fail to save belongs on a `FormScreen`. */
export function Sheet({ title, isVisible, onClose, onDismiss, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text
              role="heading"
              variant="subheading"
              maxFontSizeMultiplier={MAX_FONT_SCALES.pinned}
            >
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {/* A sheet that a pinned bar renders would inherit that bar's limit. */}
            <MaxFontScaleContext value={MAX_FONT_SCALES.content}>{children}</MaxFontScaleContext>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.background,
  },
  header: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
}));
