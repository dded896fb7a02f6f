import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { RADII } from '@/theme';

import { Button } from '../Button';
import { FieldFrame, type FieldProps } from '../forms/FieldFrame';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { ExpandableImage } from './ExpandableImage';
import { ImageSourceSheet } from './ImageSourceSheet';

/** Edits a nullable image path. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  ...frameProps
}: FieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const path: string | null = field.value ?? null;

  function openSourceSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      <Row>
        {path !== null && (
          <ExpandableImage path={path} label={frameProps.label} style={styles.preview} />
        )}
        <Button
          fill
          variant="secondary"
          icon={Camera}
          label={t(path === null ? 'media.addPhoto' : 'media.changePhoto')}
          onPress={openSourceSheet}
        />
        {path !== null && (
          <IconButton
            icon={Trash}
            label={t('media.removePhoto')}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
      <ImageSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPicked={field.onChange}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: { width: 72, height: 72, borderRadius: RADII.control },
});
