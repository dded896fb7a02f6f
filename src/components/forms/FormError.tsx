import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Notice } from '../Notice';
import type { FieldProps } from './FieldFrame';

/** Shows a failed submission that concerns no single field. */
export function FormError<Values extends FieldValues>({
  control,
}: Pick<FieldProps<Values>, 'control'>): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  useAnnouncement(message);
  return message ? <Notice tone="error" icon={CircleAlert} message={message} /> : null;
}
