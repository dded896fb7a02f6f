import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { FONTS, RADII, SPACING, usePalette } from '@/theme';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  const palette = usePalette();
  const formatValue = (date?: Date): string | undefined =>
    date && dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
  return (
    <input
      required
      type={mode}
      aria-label={label}
      defaultValue={formatValue(value)}
      min={formatValue(minimumDate)}
      max={formatValue(maximumDate)}
      onChange={({ target }) => {
        if (target.validity.valid)
          onChange(
            new Date(mode === 'date' ? `${target.value}T12:00` : `2000-01-01T${target.value}`),
          );
      }}
      style={{
        alignSelf: 'stretch',
        padding: SPACING.lg,
        border: `1px solid ${palette.border}`,
        borderRadius: RADII.control,
        background: palette.surface,
        color: palette.text.primary,
        font: `16px ${FONTS.body}`,
      }}
    />
  );
}
