import { type ReactNode, useState } from 'react';

import { formatTime } from '@/lib/formatDate';

import { ListRow } from '../ListRow';
import { PickerDialog } from '../PickerDialog';

interface TimeRowProps {
  title: string;
  time: string;
  valueText?: string;
  onChange: (time: string) => void;
}

export function TimeRow({
  title,
  time,
  valueText = formatTime(time),
  onChange,
}: TimeRowProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        titleVariant="bodyMedium"
        title={title}
        value={valueText}
        aria-label={`${title}, ${valueText}`}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerDialog
          mode="time"
          title={title}
          initialValue={time}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
