import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { PauseForm } from '@/components/wellbeing/PauseForm';
import { useRecordSnapshot } from '@/hooks/useRecordSnapshot';

export default function EditPauseScreen(): ReactNode {
  const { pauseId } = useLocalSearchParams<{ pauseId?: string }>();
  const pause = useRecordSnapshot('pauses', pauseId);
  return pauseId && !pause ? <MissingRecordScreen /> : <PauseForm pause={pause} />;
}
