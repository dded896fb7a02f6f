import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { IsoDate } from '@core/common/dates';

import { useScrollToInvalidField } from '@/hooks/useScrollToInvalidField';
import { t } from '@/i18n';
import { getToday } from '@/lib/clock';
import { formatDate, formatTime } from '@/lib/formatDate';
import { SPACING } from '@/theme';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useInputStyles } from '../Input';
import { Row } from '../Layout';
import { PickerDialog } from '../PickerDialog';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

const MODES = {
  date: {
    icon: Calendar,
    placeholderKey: 'common.chooseDate',
    formatValue: formatDate,
    getDefaultValue: getToday,
  },
  time: {
    icon: Clock,
    placeholderKey: 'common.chooseTime',
    formatValue: formatTime,
    getDefaultValue: () => '08:00',
  },
} as const;

interface DateTimeFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  mode: keyof typeof MODES;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  /** Where the picker opens while the field is empty. */
  suggestedValue?: string;
  /** Offers a button that sets the value to null. */
  isClearable?: boolean;
}

/** Edits a `YYYY-MM-DD` or `HH:mm` value with the system's picker. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  mode,
  minDate,
  maxDate,
  suggestedValue,
  isClearable,
  ...frameProps
}: DateTimeFieldProps<Values>): ReactNode {
  const inputStyles = useInputStyles();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const frameRef = useScrollToInvalidField(ref);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { icon, placeholderKey, formatValue, getDefaultValue } = MODES[mode];
  const { label } = frameProps;
  const valueText = value ? formatValue(value) : t(placeholderKey);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <FieldFrame {...frameProps} ref={frameRef} error={fieldState.error?.message}>
      <View style={[inputStyles.box, fieldState.invalid && inputStyles.invalidBox]}>
        <Touchable aria-label={`${label}, ${valueText}`} onPress={openPicker} style={styles.target}>
          <Row gap="sm">
            <Icon icon={icon} size={18} color="tertiary" />
            <Text color={value ? 'primary' : 'tertiary'}>{valueText}</Text>
          </Row>
        </Touchable>
        {isClearable && value ? (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.clearField', { label })}
            onPress={() => onChange(null)}
            style={inputStyles.trailingButton}
          />
        ) : null}
      </View>
      {isPickerOpen && (
        <PickerDialog
          mode={mode}
          title={label}
          initialValue={value ?? suggestedValue ?? getDefaultValue()}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ target: { flex: 1, paddingVertical: SPACING.sm } });
