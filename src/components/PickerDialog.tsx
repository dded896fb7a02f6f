import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import type { IsoDate } from '@core/common/dates';

import { useServices } from '@/hooks/useRuntime';
import { t } from '@/i18n';

import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

interface PickerDialogProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:mm`, like the confirmed value. */
  initialValue: string;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  onConfirm: (value: string) => void;
  /** Called after confirming and after cancelling. */
  onClose: () => void;
}

/** A picker shows the nearest allowed date without reporting a change. */
function clampDate(date: IsoDate, minDate: IsoDate, maxDate: IsoDate | undefined): IsoDate {
  if (date < minDate) return minDate;
  return maxDate !== undefined && date > maxDate ? maxDate : date;
}

/** The system's date or time picker. It is open while it is mounted. */
export function PickerDialog({
  mode,
  title,
  initialValue,
  minDate = '1900-01-01',
  maxDate,
  onConfirm,
  onClose,
}: PickerDialogProps): ReactNode {
  const { DateTimePicker } = useServices();
  const [value, setValue] = useState(() =>
    dayjs(
      mode === 'date'
        ? `${clampDate(initialValue, minDate, maxDate)}T12:00`
        : `2000-01-01T${initialValue}`,
    ).toDate(),
  );
  const dateLimits = {
    minimumDate: dayjs(minDate).toDate(),
    maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
  };
  const pickerProps = {
    mode,
    label: title,
    value,
    onDismiss: onClose,
    ...(mode === 'date' && dateLimits),
  };

  function confirmValue(pickedValue: Date): void {
    onClose();
    onConfirm(dayjs(pickedValue).format(FORMATS[mode]));
  }

  // Created once, because new props reopen Android's dialog and reset her selection.
  const [androidDialog] = useState(() => (
    <DateTimePicker {...pickerProps} onChange={confirmValue} />
  ));
  if (Platform.OS === 'android') return androidDialog;

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <Column align="center">
        <DateTimePicker {...pickerProps} onChange={setValue} />
      </Column>
      <Button label={t('common.done')} onPress={() => confirmValue(value)} />
    </Sheet>
  );
}
