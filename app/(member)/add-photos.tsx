import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { photoSetSchema } from '@core/media/progressPhotos';
import { PHOTO_POSES } from '@core/progress/schemas';

import { Card } from '@/components/Card';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FormScreen } from '@/components/forms/FormScreen';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { PosePicker } from '@/components/photos/PosePicker';
import { usePhotoActions } from '@/hooks/photos/usePhotoActions';
import { useToday } from '@/hooks/useClock';
import { useDateParam } from '@/hooks/useDateParam';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

export default function AddPhotosScreen(): ReactNode {
  const date = useDateParam();
  const today = useToday();
  const { addPhotos } = usePhotoActions();
  const form = useSchemaForm(photoSetSchema, {
    date,
    paths: { front: null, side: null, back: null },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'paths' });

  return (
    <FormScreen title={t('media.photos.add')} form={form} onSave={addPhotos}>
      <FieldFrame
        label={t('media.photos.title')}
        hint={t('media.photos.tip')}
        error={fieldState.error?.message}
      >
        <Card>
          <Row gap="sm" align="flex-start">
            {PHOTO_POSES.map((pose) => (
              <PosePicker
                key={pose}
                pose={pose}
                path={field.value[pose]}
                onChange={(path) => field.onChange({ ...form.getValues('paths'), [pose]: path })}
              />
            ))}
          </Row>
        </Card>
      </FieldFrame>
      <DateTimeField
        control={form.control}
        name="date"
        mode="date"
        maxDate={today}
        label={t('media.photos.date')}
      />
      <Notice icon={Lock} tone="body" message={t('media.photos.privacyNotice')} />
    </FormScreen>
  );
}
