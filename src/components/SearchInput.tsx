import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, useInputStyles } from './Input';

interface SearchInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({ label, ...inputProps }: SearchInputProps): ReactNode {
  const styles = useInputStyles();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
      leading={<Icon icon={Search} size={18} color="tertiary" />}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.clear')}
            onPress={() => inputProps.onChangeText('')}
            style={styles.trailingButton}
          />
        )
      }
      {...inputProps}
    />
  );
}
