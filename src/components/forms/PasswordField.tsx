import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { MIN_PASSWORD_LENGTH } from '@core/accounts/schemas';

import { t } from '@/i18n';

import { IconButton } from '../IconButton';
import { useInputStyles } from '../Input';
import { TextField, type TextFieldProps } from './TextField';

type PasswordFieldProps<Values extends FieldValues> = TextFieldProps<Values> & {
  autoComplete: 'current-password' | 'new-password';
};

export function PasswordField<Values extends FieldValues>(
  fieldProps: PasswordFieldProps<Values>,
): ReactNode {
  const styles = useInputStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const isNewPassword = fieldProps.autoComplete === 'new-password';
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      hint={isNewPassword ? t('accounts.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'accounts.hidePassword' : 'accounts.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.trailingButton}
        />
      }
      {...fieldProps}
    />
  );
}
