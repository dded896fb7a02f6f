import { Alert, Appearance, Linking } from 'react-native';

export type AppearancePreference = 'system' | 'light' | 'dark';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface SystemUi {
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  openAppSettings: () => Promise<void>;
  /** Applies the preference to system surfaces such as the keyboard, pickers and alerts. */
  setAppearance: (appearance: AppearancePreference) => void;
}

export const nativeSystemUi: SystemUi = {
  confirmAction: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  openAppSettings: () => Linking.openSettings(),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
